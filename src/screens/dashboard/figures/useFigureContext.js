// What the lists and their rows need besides the tables.
import {useMemo} from 'react';
import {useMoney} from '~hooks/useMoney';
import {useNow, useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';

export const useFigureContext = () => {
  const {timeZone: zone} = useBusiness();
  const now = useNow();
  const today = useToday();
  const money = useMoney();
  return useMemo(() => ({now, today, zone, money}), [now, today, zone, money]);
};
