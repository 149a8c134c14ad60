// What a delete takes with it, for the question that is asked first.
import {KINDS} from '~domain/records/kinds';
import {deleteStep} from './steps';

// `parts` are the records that go, by kind. Gives "2 visits", "1 document" and so on.
export const countsOf = parts =>
  Object.entries(parts)
    .filter(([, {length}]) => length > 0)
    .map(
      ([kind, {length}]) =>
        `${length} ${KINDS[kind][length === 1 ? 'noun' : 'plural']}`,
    );

export const listOf = words =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

// The server refuses it if more would go than the user was told. `alsoSeen` is what else it checks.
export const deleteWithParts = (kind, id, parts, alsoSeen) =>
  deleteStep(kind, id, {
    expectedParts: Object.values(parts).flat().length,
    ...alsoSeen,
  });
