// Puts cards in a user's order, and deals them into columns.

// Cards that the saved order does not know, from a newer release or another role, go last.
export const inOrder = (cards, order) => [
  ...order.flatMap(key => cards.find(card => card.key === key) ?? []),
  ...cards.filter(card => !order.includes(card.key)),
];

export const moved = (keys, index, by) => {
  const next = [...keys];
  next.splice(index + by, 0, ...next.splice(index, 1));
  return next;
};

const rowsOf = (cards, paired) => {
  const rows = [];
  for (const card of cards) {
    const last = rows.at(-1);
    if (paired && card.half && last?.length === 1 && last[0].half) {
      last.push(card);
    } else {
      rows.push([card]);
    }
  }
  return rows;
};

// Columns of rows of cards. Each row goes to the shortest column. The first rows
// that always draw something take a column each, so that none can be left blank.
export const columnsOf = (cards, most, paired) => {
  const rows = rowsOf(cards, paired);
  const steady = rows.filter(([card]) => !card.occasional);
  const count = Math.max(1, Math.min(most, steady.length));
  const columns = Array.from({length: count}, () => ({rows: [], size: 0}));
  for (const row of rows) {
    const column =
      columns[steady.indexOf(row)] ??
      columns.reduce((shortest, each) =>
        each.size < shortest.size ? each : shortest,
      );
    column.rows.push(row);
    column.size += row[0].size;
  }
  return columns.map(column => column.rows);
};
