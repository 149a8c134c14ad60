// This month's six terms with their rows, and the profit and projected profit.
import {createSelector} from '@reduxjs/toolkit';
import {withProjection} from '~domain/financials/report';
import {FIGURE_LISTS} from './lists';
import {LAST_ONLY} from './selectors';

const TERMS = [
  'revenue',
  'expenses',
  'labor',
  'unpaid',
  'quoted',
  'futureLabor',
];

export const selectProjection = createSelector(
  TERMS.map(name => FIGURE_LISTS[name].select),
  (...lists) => {
    const each = field =>
      Object.fromEntries(TERMS.map((name, at) => [name, lists[at][field]]));
    const totals = each('total');
    return {...totals, ...withProjection(totals), termRows: each('rows')};
  },
  LAST_ONLY,
);
