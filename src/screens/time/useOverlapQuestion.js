// Gives `agreesToOverlap(entry)`, which asks before saving hours that the same
// person already has. It is true when there are none.
import {doubledEntryOf} from '~domain/time/timesheet';
import {useReadNow} from '~hooks/useNow';
import {useReadTables} from '~hooks/useRecords';
import {confirmAction} from '~utils/notices';
import {entryTimesText, workName} from './wording';

export const useOverlapQuestion = () => {
  const readTables = useReadTables();
  const now = useReadNow();
  return async entry => {
    const {timeEntries, jobs, business} = readTables();
    const other = doubledEntryOf(entry, timeEntries.all, now());
    return (
      !other ||
      confirmAction({
        tone: 'warning',
        title: 'This time is already recorded',
        message: `It overlaps ${workName(other.jobId, jobs)} (${entryTimesText(other, business.all[0].timeZone)}). Both entries would count in the hours and the labor cost.`,
        action: 'Save anyway',
      })
    );
  };
};
