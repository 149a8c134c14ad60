// Fields whose value is chosen, not typed.
import {memo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import styled from 'styled-components/native';
import {formatDay} from '~domain/calendar/calendar';
import {mergeSets} from '~domain/edits/merges';
import {useSteady} from '~hooks/useSteady';
import {DateTimeInput} from '~native/DateTimeInput';
import {useLook} from '~theme';
import {Button} from '../Button';
import {Chips} from '../filters';
import {Touch} from '../layout';
import {PickerPanel} from '../PickerPanel';
import {ListRow} from '../rows';
import {Icon, Text} from '../Text';
import {Field, useFormField, useInputStyles} from './Field';

const namesOf = (options, chosen) =>
  options
    .filter(option => [chosen].flat().includes(option.value))
    .map(option => option.label)
    .join(', ');

export const ChoiceField = ({name, options, onChange, ...frame}) => {
  const {ref, value, error, setValue} = useFormField(name, onChange, {
    label: frame.label,
    textOf: chosen => namesOf(options, chosen),
  });
  return (
    <Field error={error} {...frame}>
      <Chips
        wrap
        ref={ref}
        label={frame.label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
};

export const PickerField = ({
  name,
  options,
  multiple,
  merge = multiple && mergeSets,
  addNew,
  placeholder = 'Choose…',
  disabled,
  onChange,
  ...frame
}) => {
  const {ref, value, error, setValue} = useFormField(name, onChange, {
    label: frame.label,
    textOf: chosen => namesOf(options, chosen),
    merge,
  });
  const {boxStyle} = useInputStyles(error);
  const [open, setOpen] = useState(false);
  const text = namesOf(options, value);

  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };

  return (
    <Field error={error} {...frame}>
      <Opener
        ref={ref}
        label={`${frame.label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={show}
        style={boxStyle}>
        <Text
          grow
          variant="input"
          color={text ? 'text' : 'muted'}
          numberOfLines={2}>
          {text || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Opener>
      {open && (
        <PickerPanel
          title={frame.label}
          {...{options, value, multiple, addNew}}
          onChange={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
};

// A date or time outside a form.
export const WhenInput = ({mode = 'date', error, ...rest}) => (
  <DateTimeInput mode={mode} {...useInputStyles(error)} {...rest} />
);

const WhenField = ({name, mode, clearable, onChange, ...frame}) => {
  const {ref, value, error, setValue} = useFormField(name, onChange, {
    label: frame.label,
    textOf: when => (when && mode === 'date' ? formatDay(when) : when),
  });
  return (
    <Field error={error} {...frame}>
      <WhenInput
        {...{ref, mode, value, error}}
        label={frame.label}
        onChange={setValue}
      />
      {clearable && !!value && (
        <Button
          variant="link"
          label={`Clear ${mode}`}
          onPress={() => setValue('')}
          style={AT_START}
        />
      )}
    </Field>
  );
};

export const DateField = props => <WhenField mode="date" {...props} />;
export const TimeField = props => <WhenField mode="time" {...props} />;

// The whole row is the switch, so that it is one large target.
export const SwitchRow = ({label, hint, value, onChange, ...rest}) => {
  const {colors} = useLook();
  const track = {
    alignItems: value ? 'flex-end' : 'flex-start',
    backgroundColor: value ? colors.primary : colors.outline,
  };
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      right={
        <View style={[TRACK, track]}>
          <View style={[THUMB, {backgroundColor: colors.card}]} />
        </View>
      }
      {...rest}
    />
  );
};

const SwitchBox = memo(({error, ...row}) => (
  <Field error={error}>
    <SwitchRow {...row} />
  </Field>
));

export const SwitchField = ({name, label, hint, onChange}) => {
  const {value, error, setValue} = useFormField(name, onChange, {
    label,
    textOf: on => (on ? 'Yes' : 'No'),
  });
  return (
    <SwitchBox
      {...{label, hint, value, error}}
      onChange={useSteady(setValue)}
    />
  );
};

const AT_START = {alignSelf: 'flex-start'};
const TRACK = {width: 48, padding: 3, borderRadius: 14};
const THUMB = {width: 22, height: 22, borderRadius: 11};

const Opener = styled(Touch)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;
