// Joins two people's changes to a list of rows that have no ids, such as an invoice's lines.
import isSame from 'fast-deep-equal';
import {takeOneSide} from './merges.js';

const differences = (left, right) =>
  Object.keys(left).filter(key => left[key] !== right[key]).length;

// For each row of `base`, the index of the row in `list` that it became, if any.
// The most alike are paired first, so that a rewritten row never counts as a new one.
const trace = (base, list) => {
  const became = base.map(() => undefined);
  const free = new Set(list.keys());
  const most = Object.keys(base[0] ?? {}).length;
  for (let allowed = 0; allowed <= most; allowed += 1) {
    for (const [index, row] of base.entries()) {
      became[index] ??= [...free].find(
        other => differences(row, list[other]) <= allowed,
      );
      free.delete(became[index]);
    }
  }
  return became;
};

// A merge like those of merges.js. `contentOf` leaves out what a row has beyond its values.
export const mergeRows = (sides, preferred, contentOf = row => row) => {
  const [base, theirs, mine] = [sides.base, sides.theirs, sides.mine].map(
    rows => rows.map(contentOf),
  );
  const [inTheirs, inMine] = [trace(base, theirs), trace(base, mine)];
  // Each row of the result, by where it belongs among theirs.
  const placed = [];
  const placeOfMine = [];
  base.forEach((row, index) => {
    const [their, my] = [inTheirs[index], inMine[index]];
    const chosen = takeOneSide(
      {base: row, theirs: theirs[their], mine: mine[my]},
      preferred,
    );
    const place = their ?? (placed.at(-1)?.place ?? -1) + 0.1;
    placeOfMine[my] = place;
    if (chosen) {
      const isMine = isSame(chosen, mine[my]);
      placed.push({place, row: isMine ? sides.mine[my] : sides.theirs[their]});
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
