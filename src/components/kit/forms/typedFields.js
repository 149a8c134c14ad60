// Fields that are typed into.
import {memo, useState} from 'react';
import {View} from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {readTypedDecimal} from '~domain/money/typedNumbers';
import {useSteady} from '~hooks/useSteady';
import {FieldInput, SIGNED_KEYPAD} from '~native/typing';
import {useLook} from '~theme';
import {IconButton} from '../Button';
import {Field, useFormField, useInputStyles} from './Field';
import {useForm} from './Form';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};
const KINDS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email'},
  phone: {inputMode: 'tel'},
  integer: {inputMode: 'numeric'},
  url: {...VERBATIM, inputMode: 'url'},
  password: {...VERBATIM, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, autoComplete: 'new-password'},
};

// A browser knows only the older `blurOnSubmit`.
const onEnter = moveOn => ({
  enterKeyHint: 'next',
  blurOnSubmit: false,
  onSubmitEditing: moveOn,
});

const InputBox = memo(
  ({label, hint, error, grow, accessory, style, ...input}) => {
    const {colors} = useLook();
    const {boxStyle, textStyle} = useInputStyles(error);
    const box = (
      <FieldInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[
          boxStyle,
          textStyle,
          input.multiline && TALL,
          accessory && BESIDE_ACCESSORY,
          style,
        ]}
        {...input}
      />
    );
    return (
      <Field {...{label, hint, error, grow}}>
        {accessory ? (
          <View>
            {box}
            {accessory}
          </View>
        ) : (
          box
        )}
      </Field>
    );
  },
);

// A key in one field leaves the form's others alone, since new handlers do not draw them again.
const Input = ({onChangeText, onSubmitEditing, onFocus, onBlur, ...rest}) => {
  const submit = useSteady(onSubmitEditing);
  return (
    <InputBox
      {...rest}
      onChangeText={useSteady(onChangeText)}
      onSubmitEditing={onSubmitEditing && submit}
      onFocus={useSteady(onFocus)}
      onBlur={useSteady(onBlur)}
    />
  );
};

export const TextField = ({
  name,
  kind = 'text',
  onChange,
  submitOnEnter,
  isSameAs,
  ...rest
}) => {
  const {ref, value, error, setValue, moveOn} = useFormField(name, onChange, {
    label: rest.label,
    textOf: String,
    isSameAs,
  });
  const {submit} = useForm();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      error={error}
      onChangeText={setValue}
      secureTextEntry={secret && !revealed}
      {...(submitOnEnter
        ? {enterKeyHint: 'go', onSubmitEditing: () => submit()}
        : !rest.multiline && onEnter(moveOn))}
      accessory={
        secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide typing' : 'Show typing'}
            onPress={() => setRevealed(!revealed)}
            style={ACCESSORY}
          />
        )
      }
      {...KINDS[kind]}
      {...rest}
    />
  );
};

const DECIMAL_MARK = new Intl.NumberFormat().format(1.5).includes(',')
  ? ','
  : '.';
const AS_SHOWN = new RegExp(`^-?\\d*[${DECIMAL_MARK}]?\\d*$`);

// Pads to `places` and never rounds, so that the field shows exactly what will be saved.
const showDecimal = (value, places) => {
  const [, whole, fraction = ''] = /^(-?\d+)(?:\.(\d+))?$/.exec(value) ?? [];
  return whole
    ? [whole, fraction.padEnd(places, '0')].filter(Boolean).join(DECIMAL_MARK)
    : value;
};

// The form holds the canonical decimal, or the raw text when it is unreadable, so that the schema names the fault.
export const DecimalField = ({
  name,
  places = 0,
  signed,
  percent,
  hint,
  onChange,
  ...rest
}) => {
  const {ref, value, error, setValue, moveOn} = useFormField(name, onChange, {
    label: rest.label,
    textOf: String,
  });
  const [lastTyped, setLastTyped] = useState(null);
  const stored = String(value ?? '');
  const typed = lastTyped?.stored === stored ? lastTyped : null;
  const understood = showDecimal(stored, places);

  const type = text => {
    // A percentage has no thousands, so either mark starts its decimals.
    const read = readTypedDecimal(text, percent ? '.,' : DECIMAL_MARK);
    const next = read ?? text.trim();
    setLastTyped({
      text,
      stored: next,
      editing: true,
      reworded: read && !AS_SHOWN.test(text),
    });
    setValue(next);
  };

  return (
    <Input
      ref={ref}
      value={typed?.editing ? typed.text : understood}
      error={error}
      selectTextOnFocus
      hint={typed?.reworded ? `Read as ${understood}` : hint}
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      onChangeText={type}
      {...onEnter(moveOn)}
      onBlur={() => setLastTyped(typed && {...typed, editing: false})}
      {...rest}
    />
  );
};

const TALL = {
  minHeight: 96,
  paddingTop: 12,
  paddingBottom: 12,
  textAlignVertical: 'top',
};
const BESIDE_ACCESSORY = {paddingRight: 48};
const ACCESSORY = {position: 'absolute', top: 2, right: 2};
