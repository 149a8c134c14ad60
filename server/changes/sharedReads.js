// One write wakes every device of a business, and they all ask the same at once.

// Gives `(key, read) => promise`. Whoever asks for a key while it is being read gets that answer,
// which may have been read a moment earlier. So the key must name all that the answer depends on.
export const sharedReads = () => {
  const underWay = new Map();
  return (key, read) => {
    if (!underWay.has(key)) {
      underWay.set(
        key,
        read().finally(() => underWay.delete(key)),
      );
    }
    return underWay.get(key);
  };
};
