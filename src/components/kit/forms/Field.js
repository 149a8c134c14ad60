// What all fields share: their link to the form, their box, and the label above with the error below.
import {useLayoutEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {getIn} from 'formik';
import {useLook} from '~theme';
import {Stack} from '../layout';
import {Text} from '../Text';
import {samePath, useForm} from './Form';

// Says how to speak of a field, and how to join its values, when someone else changes it too.
export const useSharedField = (name, sharing) => {
  const {sharedFields} = useForm();
  useLayoutEffect(() => {
    const registered = sharedFields.current;
    registered.set(name, sharing);
    return () => registered.delete(name);
  });
};

// Errors wait for the first try at saving: one that appeared on blur would move the control being tapped.
export const useFormField = (name, onChange, sharing) => {
  const {values, problems, controls, setFieldValue} = useForm();
  const path = samePath(name);
  const ref = useRef(null);
  useSharedField(name, sharing);

  useLayoutEffect(() => {
    const registered = controls.current;
    registered.set(path, ref);
    return () => registered.delete(path);
  }, [controls, path]);

  // Only a text input has `isFocused`. Any other control needs the keyboard out of its way.
  const moveOn = () => {
    const refs = [...controls.current.values()];
    const next = refs[refs.indexOf(ref) + 1]?.current;
    return next?.isFocused ? next.focus() : Keyboard.dismiss();
  };

  return {
    ref,
    moveOn,
    value: getIn(values, name),
    error: problems.get(path),
    setValue: value => {
      setFieldValue(name, value);
      onChange?.(value);
    },
  };
};

export const useInputStyles = error => {
  const {colors, type} = useLook();
  return {
    boxStyle: {
      minHeight: 48,
      paddingLeft: 12,
      paddingRight: 12,
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: 10,
      borderColor: error ? colors.danger : colors.outline,
      backgroundColor: colors.card,
    },
    textStyle: {
      fontFamily: type.input.fontFamily,
      fontSize: type.input.fontSize,
      color: colors.text,
    },
  };
};

export const Field = ({label, hint, error, grow, children}) => (
  <Stack gap={4} grow={grow}>
    {!!label && (
      <Text aria-hidden variant="label">
        {label}
      </Text>
    )}
    {children}
    {!!error && (
      <Text role="alert" variant="small" color="danger">
        {error}
      </Text>
    )}
    {!error && !!hint && (
      <Text variant="small" color="muted">
        {hint}
      </Text>
    )}
  </Stack>
);
