// Asks before saving hours that the same person already has. True when there are none.
import {doubledEntryOf} from '~domain/time/timesheet';
import {confirmAction} from '~utils/notices';
import {entryTimesText, workName} from './wording';

export const agreesToOverlap = async (entry, {view, now}) => {
  const {timeEntries, jobs, business} = view.get().tables;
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
