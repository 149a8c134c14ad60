// Joins two people's changes to a list of rows that have no ids, such as an invoice's lines.
import isSame from 'fast-deep-equal';
import {takeOneSide} from './merges.js';

// A row may leave out a value that is the usual one.
const keysOf = (...rows) => Object.keys(Object.assign({}, ...rows));

const withoutGaps = row =>
  Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== undefined),
  );

const keysChanged = (left, right) =>
  keysOf(left, right).filter(key => !isSame(left[key], right[key]));

// From the surest: the same row, one with the same name (its first value), one renamed.
const LIKENESSES = [
  (row, other) => !keysChanged(row, other).length,
  (row, other) => Object.values(row)[0] === other[Object.keys(row)[0]],
  (row, other) => keysChanged(row, other).length === 1,
];

// For each row of `base`, the index of the row in `list` that it became, if any.
const trace = (base, list) => {
  const became = base.map(() => undefined);
  const free = new Set(list.keys());
  for (const isAlike of LIKENESSES) {
    for (const [index, row] of base.entries()) {
      became[index] ??= [...free].find(other => isAlike(row, list[other]));
      free.delete(became[index]);
    }
  }
  return became;
};

const isInOrder = places =>
  places
    .filter(place => place !== undefined)
    .every((place, index, all) => !index || all[index - 1] < place);

// One may mend a row's words while the other changes its price.
const mergeRow = (sides, preferred) =>
  sides.theirs && sides.mine
    ? Object.fromEntries(
        keysOf(sides.base, sides.theirs, sides.mine).map(key => [
          key,
          takeOneSide(
            {
              base: sides.base[key],
              theirs: sides.theirs[key],
              mine: sides.mine[key],
            },
            preferred,
          ),
        ]),
      )
    : takeOneSide(sides, preferred);

// A merge like those of merges.js. `contentOf` leaves out what a row has beyond its values.
export const mergeRows = (sides, preferred, contentOf = row => row) => {
  const [base, theirs, mine] = [sides.base, sides.theirs, sides.mine].map(
    rows => rows.map(contentOf),
  );
  const [inTheirs, inMine] = [trace(base, theirs), trace(base, mine)];
  // The result follows their order, so the sides change places when only I reordered.
  if (isInOrder(inTheirs) && !isInOrder(inMine)) {
    return mergeRows(
      {base: sides.base, theirs: sides.mine, mine: sides.theirs},
      preferred === 'mine' ? 'theirs' : 'mine',
      contentOf,
    );
  }
  // Each row of the result, by where it belongs among theirs.
  const placed = [];
  const placeOfMine = [];
  base.forEach((row, index) => {
    const [their, my] = [inTheirs[index], inMine[index]];
    const chosen = mergeRow(
      {base: row, theirs: theirs[their], mine: mine[my]},
      preferred,
    );
    const place = their ?? (placed.at(-1)?.place ?? -1) + 0.1;
    placeOfMine[my] = place;
    if (chosen) {
      placed.push({
        place,
        row: withoutGaps({
          ...(sides.mine[my] ?? sides.theirs[their]),
          ...chosen,
        }),
      });
    }
  });
  const addedByThem = [...theirs.keys()].filter(at => !inTheirs.includes(at));
  placed.push(...addedByThem.map(place => ({place, row: sides.theirs[place]})));
  mine.forEach((row, index) => {
    if (inMine.includes(index)) {
      return;
    }
    // A row that both added is there once.
    const twin = addedByThem.findIndex(at => isSame(theirs[at], row));
    if (twin >= 0) {
      addedByThem.splice(twin, 1);
    } else {
      const next = placeOfMine.slice(index).find(place => place !== undefined);
      placed.push({
        place: (next ?? theirs.length) - 0.01,
        row: sides.mine[index],
      });
    }
  });
  return placed
    .sort((left, right) => left.place - right.place)
    .map(({row}) => row);
};
