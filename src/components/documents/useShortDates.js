// Days and moments in the business's zone, with the year only when it is not this one.
import {dayOf, formatDay, formatInstant} from '~domain/calendar/calendar';
import {useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';

export const useShortDates = () => {
  const year = useToday().slice(0, 4);
  const {timeZone} = useBusiness();
  const shortDay = day =>
    formatDay(day, day.startsWith(year) ? 'MMM D' : 'MMM D, YYYY');
  const shortMoment = instant =>
    `${shortDay(dayOf(instant, timeZone))}, ${formatInstant(instant, timeZone)}`;
  return {shortDay, shortMoment};
};
