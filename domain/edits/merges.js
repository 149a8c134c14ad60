// Joins two people's changes to one value. Each merge takes `{base, theirs, mine}`,
// and `preferred`, the side ('theirs' or 'mine') that stands where the two cannot be joined.
import isSame from 'fast-deep-equal';
import {addMs, msBetween} from '../calendar/calendar.js';

export const takeOneSide = (sides, preferred) => {
  if (isSame(sides.base, sides.mine)) {
    return sides.theirs;
  }
  return isSame(sides.base, sides.theirs) ? sides.mine : sides[preferred];
};

// For a list of ids: what either added is in, and what either took out is out.
export const mergeSets = ({base, theirs, mine}) => [
  ...theirs.filter(id => mine.includes(id) || !base.includes(id)),
  ...mine.filter(id => !base.includes(id) && !theirs.includes(id)),
];

const additionTo = (base, text) => {
  const rest = base && text?.startsWith(base) ? text.slice(base.length) : '';
  return /^[,;.!?]?\s/.test(rest) ? rest : '';
};

// Words added at the end join the other side's text. Two rewrites do not join.
export const mergeText = (sides, preferred) => {
  const {base, theirs, mine} = sides;
  const [text, addition] = additionTo(base, mine)
    ? [theirs, additionTo(base, mine)]
    : [mine, additionTo(base, theirs)];
  if (!addition || !text) {
    return takeOneSide(sides, preferred);
  }
  return text.endsWith(addition) ? text : text + addition;
};

// One may move a `{startAt, endAt}` while the other changes its length.
export const mergeSpans = (sides, preferred) => {
  const lengthOf = ({startAt, endAt}) => msBetween(startAt, endAt);
  const {base, theirs, mine} = sides;
  for (const [moved, resized] of [
    [theirs, mine],
    [mine, theirs],
  ]) {
    if (
      resized.startAt === base.startAt &&
      lengthOf(moved) === lengthOf(base)
    ) {
      const {startAt} = moved;
      return {startAt, endAt: addMs(startAt, lengthOf(resized))};
    }
  }
  return takeOneSide(sides, preferred);
};
