import {seriesOf} from '~domain/financials/report';
import {chartPointsOf, hasEnded, jobsInOrder} from './asShown';

const WEEK = {from: '2027-03-01', to: '2027-03-05'};

const linesOn = (today, expenses) => {
  const termRows = {
    revenue: [],
    expenses: expenses.map(day => ({day, amount: '10.00'})),
    labor: [],
    unpaid: [{day: '2027-03-05', amount: '100.00'}],
    quoted: [],
    futureLabor: [],
  };
  const points = chartPointsOf(
    {...WEEK, series: seriesOf(termRows, WEEK)},
    today,
  );
  expect(points.at(-1).projectedProfit).toBe(100 - 10 * expenses.length);
  return points.map(point => point.expenses);
};

test('actual lines stop at today, or at what is dated later', () => {
  expect(linesOn('2027-03-02', ['2027-03-01'])).toEqual([
    10,
    10,
    null,
    null,
    null,
  ]);
  expect(linesOn('2027-03-02', ['2027-03-04'])).toEqual([0, 0, 0, 10, null]);
  expect(linesOn('2027-02-20', [])).toEqual(Array(5).fill(null));
  expect(linesOn('2027-04-01', ['2027-03-01'])).toEqual(Array(5).fill(10));
});

test('a period has ended only after its last day', () => {
  expect(['2027-03-05', '2027-03-06'].map(day => hasEnded(WEEK, day))).toEqual([
    false,
    true,
  ]);
});

test('the job that lost money can come first, and No job stays last', () => {
  const lines = [
    {jobId: 'a', profit: '900.00'},
    {jobId: 'b', profit: '-50.00'},
    {jobId: null, profit: '-700.00'},
  ];
  expect(jobsInOrder(lines, 'worst').map(line => line.jobId)).toEqual([
    'b',
    'a',
    null,
  ]);
});
