// Figures from this device's records, unsent work included.
import {useCallback, useMemo} from 'react';
import {lruMemoize} from '@reduxjs/toolkit';
import {useMoney} from '~hooks/useMoney';
import {useNow, useToday} from '~hooks/useNow';
import {useDerived, useView} from '~hooks/useRecords';
import {FIGURE_LISTS} from './lists';
import {selectProjection} from './projection';

// What the lists and their rows need besides the tables.
export const useFigureContext = () => {
  const zone = useView(({tables}) => tables.business.all[0].timeZone);
  const now = useNow();
  const today = useToday();
  const money = useMoney();
  return useMemo(() => ({now, today, zone, money}), [now, today, zone, money]);
};

// For the little that a card shows. It renders again only when that reads differently.
export const useSummary = (select, context) =>
  useDerived(useCallback(tables => select(tables, context), [select, context]));

// `{count, total}`. A card and the list that it opens share the rows, so they cannot disagree.
export const useFigure = (name, context) =>
  useDerived(
    useCallback(
      tables => {
        const {rows, total} = FIGURE_LISTS[name].select(tables, context);
        return {count: rows.length, total};
      },
      [name, context],
    ),
  );

// A covered screen holds older tables and can displace the selector's kept answer, so
// each reader keeps its own.
export const useProjection = context =>
  useView(
    useMemo(
      () => lruMemoize(({tables}) => selectProjection(tables, context)),
      [context],
    ),
  );
