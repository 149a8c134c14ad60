// A cursor names the database's generation, the member and their role, a
// counter, and during a first load the place reached.

const ownerOf = (generation, member) =>
  `${generation}.${member.id}.${member.role}`;

export const writeCursor = (generation, member, counter, place) =>
  [ownerOf(generation, member), counter, ...(place ?? [])].join('_');

// Null when the device must load afresh.
export const readCursor = (text, head, member) => {
  const [, owner, counter, part, lastId] =
    text?.match(/^([^_]+)_(\d{1,15})(?:_(\d\d?)_([\w-]+))?$/) ?? [];
  const usable =
    owner === ownerOf(head.generation, member) && counter <= head.counter;
  return usable
    ? {counter: Number(counter), place: part ? [Number(part), lastId] : null}
    : null;
};
