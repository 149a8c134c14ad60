// A job's checklist, and the text that its items are typed or saved as.

export const inListOrder = items =>
  [...items].sort(
    (a, b) =>
      a.position - b.position ||
      a.createdAt.localeCompare(b.createdAt) ||
      a.id.localeCompare(b.id),
  );

export const unticked = items => inListOrder(items).filter(({done}) => !done);

const BULLET = /^\s*(?:(?:[-*•☐]|\d{1,3}[.)]|\[ ?\])\s+)*/;

// One item a line. A pasted list loses its bullets and numbers.
export const itemsIn = typed =>
  typed
    .split(/[\r\n]+/)
    .map(line => line.replace(BULLET, '').trim())
    .filter(Boolean);

// What to create for `texts`, after the items that a job has. One that is still to do is not added twice.
export const itemsToAdd = (items, texts) => {
  const waiting = new Set(unticked(items).map(({text}) => text.toLowerCase()));
  const last = Math.max(0, ...items.map(({position}) => position));
  return texts
    .filter(text => !waiting.has(text.toLowerCase()))
    .map((text, index) => ({text, position: last + index + 1}));
};
