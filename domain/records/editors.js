// Who made each field's latest edits, so that the server can tell those whose work is replaced.
// A record's `stamps.editors` has, by field, `[member's id, mark of the value before]`, oldest first.
import {v5} from 'uuid';
import {asWritten} from './writtenValues.js';

const EDITS_KEPT = 20;

// Only a row's values count, since the order of its keys is not fixed.
const markOf = (kind, record, name) => {
  const parts = [asWritten(kind, record, [name])[name]]
    .flat()
    .map(part =>
      part && typeof part === 'object' ? Object.entries(part).sort() : part,
    );
  return v5(JSON.stringify(parts), v5.URL).slice(0, 8);
};

const editsOf = (record, name) => record.stamps?.editors?.[name] ?? [];

export const withEditor = (kind, record, names, memberId) => ({
  ...record.stamps?.editors,
  ...Object.fromEntries(
    names.map(name => [
      name,
      [...editsOf(record, name), [memberId, markOf(kind, record, name)]].slice(
        -EDITS_KEPT,
      ),
    ]),
  ),
});

// Those who have edited the field since it was as in `seen`, the latest last. Without
// `seen`, those who gave it the value that it has.
export const editorsSince = (kind, record, name, seen) => {
  const edits = editsOf(record, name);
  const marks = edits.map(([, mark]) => mark);
  const current = markOf(kind, record, name);
  const first = seen
    ? marks.lastIndexOf(markOf(kind, seen, name))
    : marks.map(mark => mark !== current).lastIndexOf(true);
  return edits.slice(Math.max(first, 0)).map(([memberId]) => memberId);
};
