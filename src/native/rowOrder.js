// A phone's screen reader follows where rows are drawn.
export const keepRowsInOrder = () => {};
