// iOS presents a modal only from the screen or modal that is on top, and not while another
// comes or goes. It refuses any other without a word. So the newest modal is shown, with
// those that it is inside, and the rest step aside until it has gone. One moves at a time.

// React Native reports no dismissal for a modal that is taken out of the tree.
const LEAVING_MS = 100;

// A modal is {parent}, where `parent` is the modal that it is drawn inside.
let wanted = [];
let shown = [];
let arriving = null;
let leaving = false;
const listeners = new Set();

const withParents = modal =>
  modal ? [...withParents(modal.parent), modal] : [];

const show = modals => {
  shown = modals;
  listeners.forEach(listener => listener());
};

const hideTop = () => {
  arriving = null;
  leaving = true;
  setTimeout(() => {
    leaving = false;
    takeNextTurn();
  }, LEAVING_MS);
  show(shown.slice(0, -1));
};

const takeNextTurn = () => {
  if (arriving || leaving) {
    return;
  }
  const goal = withParents(wanted.at(-1));
  if (shown.some((modal, depth) => modal !== goal[depth])) {
    hideTop();
  } else if (goal.length > shown.length) {
    arriving = goal[shown.length];
    show([...shown, arriving]);
  }
};

export const hasTurn = modal => shown.includes(modal);

export const watchTurns = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const endArrival = modal => {
  if (modal === arriving) {
    arriving = null;
  }
  takeNextTurn();
};

export const retryUnlessArrived = modal => {
  if (modal === arriving) {
    hideTop();
  }
};

// Gives the function that withdraws the request.
export const askForTurn = modal => {
  wanted = [...wanted, modal];
  takeNextTurn();
  return () => {
    wanted = wanted.filter(other => other !== modal);
    endArrival(modal);
  };
};
