// The period that the Reports screen shows: `{unit, from, to}`.
import {formatDay} from '~domain/calendar/calendar';
import {
  monthAround,
  quarterAround,
  yearAround,
} from '~domain/financials/periods';

export const UNITS = {
  month: {label: 'Month', around: monthAround, pattern: 'MMMM YYYY'},
  quarter: {label: 'Quarter', around: quarterAround, pattern: '[Q]Q YYYY'},
  year: {label: 'Year', around: yearAround, pattern: 'YYYY'},
  custom: {label: 'Custom'},
};

export const periodAround = (unit, day) => ({unit, ...UNITS[unit].around(day)});

export const withUnit = ({from, to}) => {
  const unit = Object.keys(UNITS).find(name => {
    const whole = UNITS[name].around?.(from);
    return whole?.from === from && whole.to === to;
  });
  return {unit: unit ?? 'custom', from, to};
};

export const nameOfPeriod = ({unit, from, to}) =>
  unit === 'custom'
    ? `${formatDay(from)} – ${formatDay(to)}`
    : formatDay(from, UNITS[unit].pattern);
