// The day that the schedule is on. Parts that name it read the context, so that
// another day of the same week leaves the rest of the page alone.
import {createContext, use, useEffect, useState} from 'react';
import {useToday} from '~hooks/useNow';
import {useSteady} from '~hooks/useSteady';
import {DAY} from './form/visitValues';

export const DayContext = createContext(null);

export const useDay = () => use(DayContext);

const dayIn = params =>
  DAY.isValidSync(params?.day) ? DAY.cast(params.day) : null;

// `readDay()` gives the day at a tap.
export const useChosenDay = params => {
  const today = useToday();
  // With no day chosen, a screen left open overnight moves on to the new day.
  const [chosen, setChosen] = useState(() => dayIn(params));
  useEffect(() => setChosen(current => dayIn(params) ?? current), [params]);
  const day = chosen ?? today;
  return {
    day,
    today,
    readDay: useSteady(() => day),
    setDay: useSteady(next => setChosen(next === today ? null : next)),
  };
};
