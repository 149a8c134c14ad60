// The system's date or time picker. Values are 'YYYY-MM-DD' and 'HH:mm', with no time zone.
import {useCallback, useMemo, useRef, useState} from 'react';
import {Keyboard, Platform, Pressable, Text} from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {PickerDialog} from './PickerDialog';

const MODES = {
  date: {
    stored: 'YYYY-MM-DD',
    prompt: 'Choose a date',
    display: 'inline',
    shown: {weekday: 'short', year: 'numeric', month: 'short', day: 'numeric'},
  },
  time: {
    stored: 'HH:mm',
    prompt: 'Choose a time',
    display: 'spinner',
    shown: {hour: 'numeric', minute: '2-digit'},
  },
};

// A time sits on a day when no clocks change, so that every time exists.
const toDate = (mode, value) =>
  value
    ? moment(mode === 'time' ? `2001-01-10T${value}` : value).toDate()
    : new Date();

// Android's dialog goes back to its first value whenever one of these props is new.
const Picker = ({mode, value, display, onChoose, setOpen}) => {
  const latest = useRef(onChoose);
  latest.current = onChoose;
  return (
    <DateTimePicker
      mode={mode}
      display={display}
      value={useMemo(() => toDate(mode, value), [mode, value])}
      onValueChange={useCallback((_, chosen) => latest.current(chosen), [])}
      onDismiss={useCallback(() => setOpen(false), [setOpen])}
    />
  );
};

export const DateTimeInput = ({
  mode,
  value,
  onChange,
  label,
  boxStyle,
  textStyle,
  ref,
}) => {
  const [open, setOpen] = useState(false);
  const {stored, prompt, display, shown} = MODES[mode];
  const onIos = Platform.OS === 'ios';
  const date = toDate(mode, value);
  const text = value
    ? new Intl.DateTimeFormat(undefined, shown).format(date)
    : prompt;

  const toggle = () => {
    Keyboard.dismiss();
    // iOS reports only changes, so the value that it opens on has to count as chosen.
    if (onIos && !open && !value) {
      onChange(moment(date).format(stored));
    }
    setOpen(!open);
  };

  const choose = chosen => {
    // iOS reports each turn of a wheel, the month's too. Only a tap changes the day alone.
    setOpen(
      onIos && (mode === 'time' || !moment(chosen).isSame(date, 'month')),
    );
    onChange(moment(chosen).format(stored));
  };

  const picker = (
    <Picker
      {...{mode, value, setOpen}}
      display={onIos ? display : 'default'}
      onChoose={choose}
    />
  );

  return (
    <>
      <Pressable
        ref={ref}
        role="button"
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={open}
        onPress={toggle}
        style={({pressed}) => [boxStyle, pressed && PRESSED]}>
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {open &&
        (onIos ? (
          <PickerDialog onClose={() => setOpen(false)}>{picker}</PickerDialog>
        ) : (
          picker
        ))}
    </>
  );
};

const PRESSED = {opacity: 0.65};
