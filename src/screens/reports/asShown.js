// What the Reports screen shows of a report, where that is not all that it holds.
import {compareAmounts, ZERO} from '~domain/money/money';

const ACTUALS = ['revenue', 'expenses', 'labor', 'profit'];

// Today's unpaid invoices and bookings say nothing about a period that is over.
export const hasEnded = ({to}, today) => to < today;

// The actual lines stop at today, or at the last thing that is dated later. Past that they are null.
export const chartPointsOf = ({from, series}, today) => {
  const moves = (point, at) =>
    ACTUALS.some(key => point[key] !== (series[at - 1]?.[key] ?? ZERO));
  const hasBegun = at => (at ? series[at - 1].date < today : from <= today);
  const last = series.findLastIndex(
    (point, at) => hasBegun(at) || moves(point, at),
  );
  return series.map((point, at) => ({
    date: point.date,
    projectedProfit: Number(point.projectedProfit),
    ...Object.fromEntries(
      ACTUALS.map(key => [key, at > last ? null : Number(point[key])]),
    ),
  }));
};

export const JOB_ORDERS = {
  best: {
    label: 'Most profit',
    compare: (a, b) => compareAmounts(b.profit, a.profit),
  },
  worst: {
    label: 'Least profit',
    compare: (a, b) => compareAmounts(a.profit, b.profit),
  },
  revenue: {
    label: 'Revenue',
    compare: (a, b) => compareAmounts(b.revenue, a.revenue),
  },
  name: {label: 'Name', compare: (a, b) => a.title.localeCompare(b.title)},
};

// "No job" stays last.
export const jobsInOrder = (lines, order) => [
  ...lines.filter(line => line.jobId).sort(JOB_ORDERS[order].compare),
  ...lines.filter(line => !line.jobId),
];
