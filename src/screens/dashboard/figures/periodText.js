// "Feb 1–9", for a period within one month.
import {formatDay} from '~domain/calendar/calendar';

export const periodText = ({from, to}) =>
  formatDay(from, 'MMM D') + (from === to ? '' : `–${formatDay(to, 'D')}`);
