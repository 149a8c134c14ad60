// Where things sit on the time grid.
import {PixelRatio} from 'react-native';
import {WORKING_DAY} from '~domain/schedule/freeSlots';
import {useLayout} from '~hooks/useLayout';

export const GUTTER = 44;
export const MOST_TEXT_SCALE = 1.5;
const HOUR_HEIGHT = {usual: 64, short: 48};
const LINE_HEIGHT = 17;
const TILE_PADDING = 10;

const textScale = fontScale =>
  Math.max(1, Math.min(fontScale, MOST_TEXT_SCALE));

// Hours grow with the system's text size, so a visit says as much at any size.
export const useMinuteHeight = () => {
  const {short, fontScale} = useLayout();
  return (HOUR_HEIGHT[short ? 'short' : 'usual'] * textScale(fontScale)) / 60;
};

export const linesIn = height =>
  Math.max(
    1,
    Math.floor(
      (height - TILE_PADDING) /
        (LINE_HEIGHT * textScale(PixelRatio.getFontScale())),
    ),
  );

// The top of a grid that shows `span` minutes: a little before the work starts, and
// while there is work to come, far enough down to show what follows the minute `present`.
export const openingMinute = (pieces, present, span) => {
  const starts = pieces
    .filter(piece => !piece.continues || pieces.length === 1)
    .map(piece => piece.from);
  const first = starts.length ? Math.min(...starts) : WORKING_DAY.from;
  const work = Math.min(first, Math.max(WORKING_DAY.from, first - span / 2));
  const working = present < Math.max(WORKING_DAY.to, ...starts);
  return Math.max(0, work - 30, working ? present - span * 0.6 : 0);
};

// The `lane`th of `lanes` side by side, between two minutes.
export const frameOf = ({top, bottom, lane, lanes}, minuteHeight) => ({
  position: 'absolute',
  top: top * minuteHeight,
  height: (bottom - top) * minuteHeight,
  left: `${(100 * lane) / lanes}%`,
  width: `${100 / lanes}%`,
});
