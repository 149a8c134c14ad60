// The browser's date or time picker. Values are 'YYYY-MM-DD' and 'HH:mm', with no time zone.
const RESET = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  borderStyle: 'solid',
  lineHeight: 'normal',
};

export const DateTimeInput = ({
  mode,
  value,
  onChange,
  label,
  boxStyle,
  textStyle,
  ref,
}) => (
  <input
    ref={ref}
    type={mode}
    aria-label={label}
    value={value ?? ''}
    max={mode === 'date' ? '9999-12-31' : undefined}
    onChange={event => onChange(event.target.value)}
    style={{...boxStyle, ...textStyle, ...RESET}}
  />
);
