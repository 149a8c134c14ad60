// Decides what stands when an edit meets a change that its author had not seen.
//
// An edit's `basedOn` has the values that its author saw. Changes that can be joined are.
// Otherwise the later one wins, or the other one if the edit is `ifUnchanged`.
import isSame from 'fast-deep-equal';
import {takeOneSide} from '../edits/merges.js';
import {Refusal} from '../refusals.js';
import {editorsSince} from './editors.js';
import {KINDS} from './kinds.js';
import {pick} from './pick.js';
import {asWritten} from './writtenValues.js';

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
  const group = together.find(({names}) => names.every(name => name in body));
  const alone = Object.entries(written.update)
    .filter(([name]) => name in body && !group?.names.includes(name))
    .filter(([, {byRule}]) => !byRule)
    .map(([name, {merge}]) => ({
      names: [name],
      merge: merge && mergeOfField(name, merge),
    }));
  return group ? [group, ...alone] : alone;
};

// Another spelling of a value that one of the `others` has is that value.
const speltAsIn = (others, values, kind, {business}) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => {
      const {isSameAs} = KINDS[kind].fields[name] ?? {};
      const twin = others.find(other =>
        isSameAs?.(other?.[name], value, business),
      );
      return [name, twin ? twin[name] : value];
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

// Gives the `body` that is left to apply, and its `clashes`: `{lost, kept, loserIds, winnerId}`.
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
    const base = isBased ? asWritten(kind, basedOn, names) : undefined;
    const stored = asWritten(kind, record, names);
    const theirs = speltAsIn([base], stored, kind, books);
    const mine = speltAsIn([theirs, base], pick(body, names), kind, books);
    const sides = {base, theirs, mine};
    const isUnseen = !isSame(base, stored);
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
    const isClash = !isSame(standing, lost);
    const addsNothing = isClash || isSame(sides.mine, sides.base);
    if (addsNothing && isSame(standing, sides.theirs)) {
      names.forEach(name => delete body[name]);
    }
    // A value that a rule worked out is nobody's work.
    const wasEdited = names.some(name => name in (record.stamps ?? {}));
    if (books.onServer && isClash && (wasEdited || !mineWins)) {
      // A value that can be joined may be the work of several people.
      const seen = merge && mineWins && basedOn;
      const others = names.flatMap(name =>
        editorsSince(kind, record, name, seen),
      );
      const me = books.member.id;
      clashes.push(
        mineWins
          ? {lost, kept: standing, loserIds: others, winnerId: me}
          : {lost, kept: standing, loserIds: [me], winnerId: others.at(-1)},
      );
    }
  }
  return {body, clashes};
};

// What puts a notice's `lost` values back. What has been added since `kept` stood stays.
export const valuesToPutBack = (kind, record, {lost, kept}) => {
  const [{names, merge}] = unitsOf(kind, lost);
  return merge && kept
    ? merge(
        {base: kept, theirs: asWritten(kind, record, names), mine: lost},
        'mine',
      )
    : lost;
};

// A delete must not take with it a change that its author had not seen.
export const demandSeen = (books, kind, record, basedOn) => {
  const {noun, written} = KINDS[kind];
  const isUnseen = name =>
    name in basedOn &&
    !isSame(
      asWritten(kind, record, [name]),
      asWritten(kind, basedOn, [name]),
    ) &&
    editorsSince(kind, record, name, basedOn).some(
      id => id !== books.member.id,
    );
  if (Object.keys(written.update).some(isUnseen)) {
    throw new Refusal(
      'delete_blocked',
      `Someone has changed that ${noun} since you saw it, so it was not deleted. Look it over before you delete again.`,
    );
  }
};
