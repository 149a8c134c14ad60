// FlashList reuses a row wherever it sits in the page, and a browser's Tab key and screen
// reader follow the page. So the rows are put in order once a list is at rest.
const AT_REST_MS = 150;

const timers = new WeakMap();
let isTouching = false;
for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
  const note = () => {
    isTouching = type === 'pointerdown';
  };
  document.addEventListener(type, note, true);
}

const topOf = row => parseFloat(row.style.top);

// A row that is moved loses the focus, so the others move around that one.
const sortRows = ({children}) =>
  [...children]
    .sort((one, other) => topOf(one) - topOf(other))
    .forEach((row, at) => {
      while (children[at] !== row) {
        if (row.contains(document.activeElement)) {
          row.after(children[at]);
        } else {
          children[at].before(row);
        }
      }
    });

const sortAtRest = list => {
  clearTimeout(timers.get(list));
  const sort = () => (isTouching ? sortAtRest(list) : sortRows(list));
  timers.set(list, setTimeout(sort, AT_REST_MS));
};

// For a row that has been given another place.
export const keepRowsInOrder = row => {
  if (row?.parentElement) {
    sortAtRest(row.parentElement);
  }
};
