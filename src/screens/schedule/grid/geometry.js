// Where things sit on the time grid.
import {PixelRatio} from 'react-native';
import {useLayout} from '~hooks/useLayout';

export const GUTTER = 44;
export const MOST_TEXT_SCALE = 1.5;
const HOUR_HEIGHT = {usual: 64, short: 48};
const LINE_HEIGHT = 17;
const LETTER_WIDTH = 7.2;
const TILE_PADDING = 10;

const textScale = fontScale =>
  Math.max(1, Math.min(fontScale, MOST_TEXT_SCALE));

// Hours grow with the system's text size, so a visit says as much at any size.
export const useMinuteHeight = () => {
  const {short, fontScale} = useLayout();
  return (HOUR_HEIGHT[short ? 'short' : 'usual'] * textScale(fontScale)) / 60;
};

const countIn = (room, each) => {
  const scale = textScale(PixelRatio.getFontScale());
  return Math.max(1, Math.floor((room - TILE_PADDING) / (each * scale)));
};

export const linesIn = height => countIn(height, LINE_HEIGHT);

// How many lines a tile holds, and about how many letters in each.
export const roomIn = ({width, height}) => ({
  lines: linesIn(height),
  letters: countIn(width, LETTER_WIDTH),
});

// A tile's title as rows of `{text, lines}`, leaving a line for the time. Text that wraps
// would break a word that is wider than the tile, so then each word gets a row to be cut short in.
export const titleRows = (title, letters, lines) => {
  const most = Math.max(1, Math.min(lines - 1, lines > 5 ? 3 : 2));
  const words = title.split(/\s+/);
  if (words.every(word => word.length <= letters)) {
    return [
      {
        text: title,
        lines: Math.min(most, Math.ceil(title.length / letters)),
      },
    ];
  }
  return [...words.slice(0, most - 1), words.slice(most - 1).join(' ')]
    .filter(Boolean)
    .map(text => ({text, lines: 1}));
};

// The top of a grid that shows `span` minutes: a little before the work starts, and
// while there is work to come, far enough down to show what follows the minute `present`.
export const openingMinute = (pieces, present, span, hours) => {
  const starts = pieces
    .filter(piece => !piece.continues || pieces.length === 1)
    .map(piece => piece.from);
  const first = starts.length ? Math.min(...starts) : hours.from;
  const work = Math.min(first, Math.max(hours.from, first - span / 2));
  const working = present < Math.max(hours.to, ...starts);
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
