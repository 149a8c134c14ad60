// What the schedule is showing: which view, week and people, and their visits.
import {useMemo, useState} from 'react';
import {addDays} from '~domain/calendar/calendar';
import {piecesByDay, piecesOf} from '~domain/schedule/days';
import {monthAround} from '~domain/schedule/month';
import {addMonths} from '~domain/schedule/repeats';
import {useAccount} from '~hooks/useAccount';
import {usePreference} from '~hooks/usePreference';
import {useTable} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {LISTED_DAYS} from './ListView';

// The first and last of the days that a view may show.
const spanOf = (view, {firstDay, month}, weekStartsOn) =>
  view === 'month'
    ? monthAround(month, weekStartsOn)
    : {
        first: firstDay,
        last: addDays(firstDay, 6 + (view === 'list' ? LISTED_DAYS : 0)),
      };

// `period` has the first days of the chosen day's week and `month`, and what useChosenDay gives but the day.
export const useShownSchedule = (period, allVisits, people) => {
  const {firstDay, readDay, setDay} = period;
  const {business, memberId, can} = useAccount();
  const office = can('runJobs');
  const timeOff = useTable('timeOff').all;
  const [view, setView] = usePreference(
    'scheduleView',
    office ? 'day' : 'list',
  );
  const [filter, setPersonId] = useState(null);
  const personId = office ? filter : memberId;

  const visits = useMemo(
    () => allVisits.filter(visit => !personId || visit.assigneeId === personId),
    [allVisits, personId],
  );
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
    view === 'month' ? addMonths(readDay(), way) : addDays(readDay(), way * 7);

  return {
    ...period,
    span: spanOf(view, period, business.weekStartsOn),
    ...{view, personId, visits, week, crew},
    ...{setView, setPersonId},
    chosenPerson: office && filter ? people.get(filter) : undefined,
    filters: office && people.all.length > 1,
    turn: useSteady(way =>
      setDay(view === 'day' ? addDays(readDay(), way) : paged(way)),
    ),
    turnPage: useSteady(way => setDay(paged(way))),
    showDay: useSteady(next => {
      setDay(next);
      setView('day');
    }),
    showPerson: useSteady(id => setPersonId(id === filter ? null : id)),
  };
};
