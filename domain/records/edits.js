// Decides what stands when an edit meets a change that its author had not seen.
//
// An edit's `basedOn` has the values that its author saw. Changes that can be joined are.
// Otherwise the later one wins, or the other one if the edit is `ifUnchanged`.
import isSame from 'fast-deep-equal';
import {takeOneSide} from '../edits/merges.js';
import {Refusal} from '../refusals.js';
import {KINDS} from './kinds.js';

const pick = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

const mergeOfField =
  (name, merge) =>
  ({base, theirs, mine}, preferred) => ({
    [name]: merge(
      {base: base[name], theirs: theirs[name], mine: mine[name]},
      preferred,
    ),
  });

// The body's fields, in the sets that win or lose as one, each as `{names, merge}`.
const unitsOf = (kind, body) => {
  const {written, together} = KINDS[kind];
  const groups = together.filter(({names}) =>
    names.every(name => name in body),
  );
  const grouped = groups.flatMap(({names}) => names);
  const alone = Object.entries(written.update)
    .filter(([name]) => name in body && !grouped.includes(name))
    .filter(([, {byRule}]) => !byRule)
    .map(([name, {merge}]) => ({
      names: [name],
      merge: merge && mergeOfField(name, merge),
    }));
  return [...groups, ...alone];
};

// Stored values as a write would bring them, such as lines without their totals.
export const asWritten = (kind, record, names) =>
  Object.fromEntries(
    names.map(name => {
      const {schema, storage} = KINDS[kind].fields[name];
      const value = record[name];
      const isRead = storage === 'json' && value && schema.isValidSync(value);
      return [name, isRead ? schema.cast(value) : value];
    }),
  );

// What stands if `preferred` wins.
const outcomeFor = (preferred, sides, merge, schema) => {
  const merged =
    merge && schema.isValidSync(sides.base) && merge(sides, preferred);
  return merged && schema.isValidSync(merged)
    ? merged
    : takeOneSide(sides, preferred);
};

// Gives the `body` that is left to apply, and its `clashes`: `{lost, loserId, winnerId}`.
export const settleEdit = (books, {kind, schema}, record, step) => {
  const {basedOn = {}, ifUnchanged} = step;
  const body = {...step.body};
  const clashes = [];
  for (const {names, merge} of unitsOf(kind, body)) {
    const isLate = names.some(name => books.isOvertaken(record, name));
    const isBased = names.every(name => name in basedOn);
    if (!isLate && !isBased) {
      continue;
    }
    const sides = {
      base: isBased ? asWritten(kind, basedOn, names) : undefined,
      theirs: asWritten(kind, record, names),
      mine: pick(body, names),
    };
    const isUnseen = !isSame(sides.base, sides.theirs);
    if (!isLate && !isUnseen) {
      continue;
    }
    const mineWins = !isLate && !ifUnchanged;
    const [standing, lost] = (
      mineWins ? ['mine', 'theirs'] : ['theirs', 'mine']
    ).map(side =>
      isBased && isUnseen
        ? outcomeFor(side, sides, merge, schema)
        : sides[side],
    );
    Object.assign(body, standing);
    if (!mineWins && isSame(standing, sides.theirs)) {
      names.forEach(name => delete body[name]);
    }
    // A value that a rule worked out is nobody's work.
    const edited = names.find(name => name in (record.stamps ?? {}));
    if (!isSame(standing, lost) && (edited || !mineWins)) {
      const [me, other] = [books.member.id, record.stamps?.editors?.[edited]];
      const [winnerId, loserId] = mineWins ? [me, other] : [other, me];
      clashes.push({lost, loserId, winnerId});
    }
  }
  return {body, clashes};
};

// For a delete that is `ifUnchanged`, such as the Undo of a create.
export const demandUnchanged = (kind, record, {basedOn = {}}) => {
  const {noun, written} = KINDS[kind];
  const names = Object.keys(written.update).filter(name => name in basedOn);
  if (
    !isSame(asWritten(kind, record, names), asWritten(kind, basedOn, names))
  ) {
    throw new Refusal(
      'delete_blocked',
      `That ${noun} has been changed since, so it was not deleted.`,
    );
  }
};
