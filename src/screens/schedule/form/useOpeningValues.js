// What the visit form opens with. Params can come from a link, so each is checked.
import {useState} from 'react';
import {dayOf} from '~domain/calendar/calendar';
import {
  DAY_MINUTES,
  timeOfMinute,
  USUAL_MINUTES,
} from '~domain/schedule/wallTime';
import {integerField} from '~domain/schemas/fields';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {useWorkingWeek} from '../useWorkingWeek';
import {ONLY_THIS} from './ScopeFields';
import {DAY, ONCE, TIME} from './visitValues';

const MINUTES = integerField(1, DAY_MINUTES).required();

const ifValid = (schema, value) =>
  schema.isValidSync(value) ? schema.cast(value) : undefined;

// Without a time, the first gap: on the day asked for, or on any day.
const suggestPlace = (params, crew, now, zone, {hours, findFree}) => {
  const asked = ifValid(DAY, params.day);
  const day = asked ?? dayOf(now, zone);
  const time = ifValid(TIME, params.time);
  const minutes = ifValid(MINUTES, params.minutes) ?? USUAL_MINUTES;
  const [gap] = time ? [] : findFree({...crew, day, minutes, now, count: 1});
  return gap && (!asked || gap.day === asked)
    ? gap
    : {day, time: time ?? timeOfMinute(hours.from), minutes};
};

export const useOpeningValues = (visit, params, visits) => {
  const {timeZone, weekStartsOn} = useBusiness();
  const job = useRecord('jobs', params.jobId);
  const {bookable} = usePeople();
  const now = useNow();
  const week = useWorkingWeek();

  const fresh = () => {
    const wanted = params.assigneeId ? [params.assigneeId] : job?.assigneeIds;
    const assigneeIds = bookable
      .map(person => person.id)
      .filter(id => bookable.length === 1 || wanted?.includes(id));
    const busy = visits.filter(each => assigneeIds.includes(each.assigneeId));
    return {
      jobId: job?.id ?? null,
      assigneeIds,
      notes: '',
      ...suggestPlace(
        params,
        {busy, memberIds: assigneeIds},
        now,
        timeZone,
        week,
      ),
    };
  };

  const [values] = useState(() => ({
    ...ONCE,
    weekStartsOn,
    forNewJob: false,
    ...ONLY_THIS,
    ...(!visit && fresh()),
  }));
  return values;
};
