// `absencesOn(day, personId)` gives closures, and the time off of that person or of all who are shown.
// `awayOn(day)` is "Closed" or "Off" when none of those shown works that day.
import {useMemo} from 'react';
import {absencesOn, awayWord, keepsAway} from '~domain/schedule/timeOff';
import {useTable} from '~hooks/useRecords';

export const useAbsences = (people, shownId) => {
  const timeOff = useTable('timeOff').all;
  return useMemo(() => {
    const current = timeOff.filter(
      ({memberId}) => !memberId || people.get(memberId).status !== 'removed',
    );
    const byDay = new Map();
    const on = (day, personId = shownId) => {
      if (!byDay.has(day)) {
        byDay.set(day, absencesOn(current, day));
      }
      return byDay
        .get(day)
        .filter(({off}) => !personId || keepsAway(off, personId));
    };
    return {
      absencesOn: on,
      awayOn: day =>
        awayWord(on(day).filter(({off}) => keepsAway(off, shownId))),
    };
  }, [timeOff, people, shownId]);
};
