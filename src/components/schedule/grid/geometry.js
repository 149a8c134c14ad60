// Where things sit on the time grid.
import {useLayout} from '~hooks/useLayout';

export const GUTTER = 44;
export const MOST_TEXT_SCALE = 1.5;
const HOUR_HEIGHT = 64;
// A line of small text, as minutes of the grid. Both grow with the system's text size.
const LINE_MINUTES = 16;

export const useMinuteHeight = () =>
  (HOUR_HEIGHT *
    Math.max(1, Math.min(useLayout().fontScale, MOST_TEXT_SCALE))) /
  60;

export const linesIn = minutes =>
  Math.max(1, Math.floor((minutes - 9) / LINE_MINUTES));

// The `lane`th of `lanes` side by side, between two minutes.
export const frameOf = ({top, bottom, lane, lanes}, minuteHeight) => ({
  position: 'absolute',
  top: top * minuteHeight,
  height: (bottom - top) * minuteHeight,
  left: `${(100 * lane) / lanes}%`,
  width: `${100 / lanes}%`,
});
