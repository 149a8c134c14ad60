// Selectors of `(tables, context)` that keep their last answer.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {totalOf} from '~domain/financials/rows';

export const LAST_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

// `work` is given only the tables and times that `inputs` names, and runs again
// only when one of them has changed.
export const from = (inputs, work) =>
  createSelector(
    inputs.map(name => (tables, context) => tables[name] ?? context[name]),
    (...values) =>
      work(Object.fromEntries(inputs.map((name, at) => [name, values[at]]))),
    LAST_ONLY,
  );

export const counting = (inputs, rowsOf) =>
  from(inputs, given => ({rows: rowsOf(given)}));

export const withTotal = rows => ({rows, total: totalOf(rows)});

export const summing = (inputs, rowsOf) =>
  from(inputs, given => withTotal(rowsOf(given)));
