// Figures from this device's records, unsent work included.
import {useMemo} from 'react';
import {lruMemoize} from '@reduxjs/toolkit';
import isSame from 'fast-deep-equal';
import {useMoney} from '~hooks/useMoney';
import {useNow, useToday} from '~hooks/useNow';
import {useBusiness, useView} from '~hooks/useRecords';
import {FIGURE_LISTS} from './lists';
import {selectProjection} from './projection';

// What the lists and their rows need besides the tables.
export const useFigureContext = () => {
  const {timeZone: zone} = useBusiness();
  const now = useNow();
  const today = useToday();
  const money = useMoney();
  return useMemo(() => ({now, today, zone, money}), [now, today, zone, money]);
};

// A covered screen holds older tables and can displace a selector's kept answer, so
// each reader keeps its own.
const useSelected = (select, context, resultEqualityCheck) =>
  useView(
    useMemo(
      () =>
        lruMemoize(({tables}) => select(tables, context), {
          resultEqualityCheck,
        }),
      [select, context, resultEqualityCheck],
    ),
  );

// For the little that a card shows. It renders again only when that reads differently.
export const useSummary = (select, context) =>
  useSelected(select, context, isSame);

// `{rows, total}`. A card and the list that it opens share it, so they cannot disagree.
export const useFigure = (name, context) =>
  useSelected(FIGURE_LISTS[name].select, context);

export const useProjection = context => useSelected(selectProjection, context);
