// Figures from this device's records, unsent work included.
import {useMemo} from 'react';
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

// `{rows, total}`. A card and the list that it opens share it, so they cannot disagree.
export const useFigure = (name, context) =>
  useView(({tables}) => FIGURE_LISTS[name].select(tables, context));

export const useProjection = context =>
  useView(({tables}) => selectProjection(tables, context));
