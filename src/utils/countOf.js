// "1 item", "3 items".
export const countOf = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
