// What the schedule is showing: which view, day and people, and their visits.
import {useEffect, useMemo, useState} from 'react';
import {addDays, startOfWeek} from '~domain/calendar/calendar';
import {piecesByDay, piecesOf} from '~domain/schedule/days';
import {monthAround} from '~domain/schedule/month';
import {addMonths} from '~domain/schedule/repeats';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useTable} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {DAY} from './form/visitValues';
import {LISTED_DAYS} from './ListView';

const dayIn = params =>
  DAY.isValidSync(params?.day) ? DAY.cast(params.day) : null;

// The first and last of the days that a view may show.
const spanOf = (view, day, weekStartsOn) => {
  const first = startOfWeek(day, weekStartsOn);
  return view === 'month'
    ? monthAround(day, weekStartsOn)
    : {first, last: addDays(first, 6 + (view === 'list' ? LISTED_DAYS : 0))};
};

export const useShownSchedule = (params, allVisits, people) => {
  const {business, memberId, can} = useAccount();
  const office = can('runJobs');
  const today = useToday();
  const timeOff = useTable('timeOff').all;
  const [view, setView] = usePreference(
    'scheduleView',
    office ? 'day' : 'list',
  );
  const [filter, setPersonId] = useState(null);
  const personId = office ? filter : memberId;

  // With no day chosen, a screen left open overnight moves on to the new day.
  const [chosenDay, setChosenDay] = useState(() => dayIn(params));
  useEffect(() => setChosenDay(current => dayIn(params) ?? current), [params]);
  const day = chosenDay ?? today;
  const setDay = useSteady(next => setChosenDay(next === today ? null : next));

  const visits = useMemo(
    () => allVisits.filter(visit => !personId || visit.assigneeId === personId),
    [allVisits, personId],
  );
  const firstDay = startOfWeek(day, business.weekStartsOn);
  const week = useMemo(
    () => piecesByDay(visits, firstDay, 7, business.timeZone, timeOff),
    [visits, firstDay, business.timeZone, timeOff],
  );
  // Someone who has left keeps a column while visits of theirs are in view.
  const crew = useMemo(() => {
    const pieces = [...week.values()].flat();
    return personId
      ? [people.get(personId)]
      : people.techniciansFirst.filter(
          ({id, status}) => status !== 'removed' || piecesOf(pieces, id).length,
        );
  }, [people, personId, week]);

  // The same day a week on, or a month on in the month view.
  const paged = way =>
    view === 'month' ? addMonths(day, way) : addDays(day, way * 7);

  return {
    span: spanOf(view, day, business.weekStartsOn),
    ...{view, today, day, firstDay, personId, visits, week, crew},
    ...{setView, setDay, setPersonId},
    chosenPerson: office && filter ? people.get(filter) : undefined,
    filters: office && people.all.length > 1,
    turn: useSteady(way =>
      setDay(view === 'day' ? addDays(day, way) : paged(way)),
    ),
    turnPage: useSteady(way => setDay(paged(way))),
    showDay: useSteady(next => {
      setDay(next);
      setView('day');
    }),
    showPerson: useSteady(id => setPersonId(id === filter ? null : id)),
  };
};
