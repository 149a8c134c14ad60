// Puts cards in a user's order, and deals them into columns.

// A phone's first screen is for what needs doing today, and a running clock comes before that.
const TODAY = ['start', 'schedule', 'attention', 'visit'];
const TODAY_ALONE = ['start', 'visit', 'attention', 'schedule'];

export const phoneOrderOf = ({alone, working, visiting}) => {
  const leading = visiting ? ['clock', 'visit'] : ['clock'];
  const today = alone ? TODAY_ALONE : TODAY;
  return working ? [...new Set([...leading, ...today])] : today;
};

// Cards that the saved order does not know, from a newer release or another role, go last.
export const inOrder = (cards, order) => [
  ...order.flatMap(key => cards.find(card => card.key === key) ?? []),
  ...cards.filter(card => !order.includes(card.key)),
];

export const withoutHidden = (cards, {hidden}) =>
  cards.filter(card => !hidden.includes(card.key));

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

const shortestOf = columns =>
  columns.reduce((shortest, each) =>
    each.size < shortest.size ? each : shortest,
  );

// Columns of rows of cards. Each row goes to the shortest column, but a card that may
// draw nothing opens one only with a sure card under it, so that no column is left blank.
export const columnsOf = (cards, most, paired) => {
  const columns = [{rows: [], size: 0}];
  const rows = rowsOf(cards, paired);
  for (const [index, row] of rows.entries()) {
    const [{occasional, size}] = row;
    const [next] = rows[index + 1] ?? [];
    const opens = !occasional || (size > 0 && next && !next.occasional);
    if (opens && columns.at(-1).filled && columns.length < most) {
      columns.push({rows: [], size: 0});
    }
    const column = columns.at(-1).filled ? shortestOf(columns) : columns.at(-1);
    column.rows.push(row);
    column.size += size;
    column.filled ||= !occasional;
  }
  return columns.map(column => column.rows);
};
