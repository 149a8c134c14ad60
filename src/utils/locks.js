// Gives `lock(name, work)`, which runs each name's work one at a time, in order.
export const createLocks = () => {
  const tails = new Map();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
};
