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

// The most of these places that already rise, next to each other or not.
const longestRise = places => {
  const longest = runs =>
    runs.reduce((best, run) => (run.length > best.length ? run : best), []);
  const runs = [];
  for (const place of places) {
    runs.push([...longest(runs.filter(run => run.at(-1) < place)), place]);
  }
  return longest(runs);
};

// As few rows move as can. A row that is moved loses the focus, so the others move around that one.
const sortRows = list => {
  const rows = [...list.children];
  const sorted = [...rows].sort((one, other) => topOf(one) - topOf(other));
  const places = rows.map(row => sorted.indexOf(row));
  const focused = rows.findIndex(row => row.contains(document.activeElement));
  const isOnItsSide = (place, at) =>
    focused < 0 || (at - focused) * (place - places[focused]) >= 0;
  const staying = longestRise(places.filter(isOnItsSide));
  sorted.forEach((row, place) => {
    if (!staying.includes(place)) {
      const next = place ? sorted[place - 1].nextSibling : list.firstChild;
      list.insertBefore(row, next);
    }
  });
};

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
