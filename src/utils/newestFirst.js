// Orders records by when they were made.
export const newestFirst = (a, b) =>
  Number(b.createdAt > a.createdAt) - Number(b.createdAt < a.createdAt);
