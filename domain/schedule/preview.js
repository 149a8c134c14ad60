// What a plan will do, for a person to read before it is saved.
import {byStart} from './wallTime.js';

const SHOWN = ['jobId', 'assigneeId', 'startAt', 'endAt', 'notes', 'seriesId'];

// The visits that the plan places. One that it only marks is left out.
const placedBy = ({add = [], change = []}) => [
  ...change
    .filter(([was, visit]) => SHOWN.some(name => was[name] !== visit[name]))
    .map(([was, visit]) => ({visit, was})),
  ...add.map((visit, index) => ({visit: {...visit, id: `new ${index}`}})),
];

// With the visits that stay, and with each other, in one pass. A planned visit is named
// once, and of two planned ones the later is.
const overlapsOf = (planned, {remove = []}, visits) => {
  const away = new Set([...planned, ...remove].map(visit => visit.id));
  const underWay = new Map(planned.map(visit => [visit.assigneeId, []]));
  const staying = visits.filter(
    each => underWay.has(each.assigneeId) && !away.has(each.id),
  );
  const others = new Map();
  for (const visit of [...planned, ...staying].sort(byStart)) {
    const running = underWay
      .get(visit.assigneeId)
      .filter(each => each.endAt > visit.startAt);
    for (const earlier of running) {
      const [named, other] = away.has(visit.id)
        ? [visit, earlier]
        : [earlier, visit];
      others.set(named, others.get(named) ?? other);
    }
    underWay.set(visit.assigneeId, [...running, visit]);
  }
  return planned
    .filter(visit => others.has(visit))
    .map(visit => ({visit, other: others.get(visit)}));
};

// `rows` has one for each time, with its `visits`: a crew shares a row. A row is `removed`,
// or has its `clashes`, and the visits as they `were`. `clashesOff(visits)` gives those with time off.
export const previewOf = (plan, visits, clashesOff) => {
  const placed = placedBy(plan).sort((a, b) => byStart(a.visit, b.visit));
  const planned = placed.map(({visit}) => visit);
  const clashes = [
    ...clashesOff(planned),
    ...overlapsOf(planned, plan, visits),
  ];

  const rows = new Map();
  const rowOf = ({startAt, endAt}, removed = false) => {
    const id = `${startAt} ${endAt} ${removed}`;
    if (!rows.has(id)) {
      const lists = {visits: [], were: [], clashes: []};
      rows.set(id, {id, startAt, endAt, removed, ...lists});
    }
    return rows.get(id);
  };
  for (const {visit, was} of placed) {
    rowOf(visit).visits.push(visit);
    rowOf(visit).were.push(...(was ? [was] : []));
  }
  plan.remove?.forEach(visit => rowOf(visit, true).visits.push(visit));
  clashes.forEach(clash => rowOf(clash.visit).clashes.push(clash));
  return {
    rows: [...rows.values()].sort(byStart),
    clashes,
    count: planned.length + (plan.remove?.length ?? 0),
  };
};
