// Gives `askAboutOverlaps(entry)`, which asks before saving hours that the same person
// already has. It resolves to the fields to save with them, or to null if they decline.
import {KINDS} from '~domain/records/kinds';
import {overlapsOf} from '~domain/time/doubledTime';
import {useDevice} from '~hooks/useDevice';
import {useReadTables} from '~hooks/useRecords';
import {confirmAction} from '~utils/notices';
import {overlappedText} from './wording';

const {since} = KINDS.timeEntries.fields.acceptedOverlaps;

export const useOverlapQuestion = () => {
  const {cache} = useDevice();
  const readTables = useReadTables();
  return async entry => {
    const {timeEntries, jobs, business} = readTables();
    const overlaps = overlapsOf(entry, timeEntries.all);
    if (!overlaps.length) {
      return {};
    }
    const [first, ...more] = overlaps.map(({id}) => timeEntries.get(id));
    const agreed = await confirmAction({
      tone: 'warning',
      title: 'This time is already recorded',
      message: `It overlaps ${overlappedText(first, jobs, business.all[0].timeZone, more.length)}. The time would count twice in the hours and the labor cost.`,
      action: 'Save anyway',
    });
    // A server that cannot be told of the answer still gets the hours.
    const canTell = cache.get().serverSchema >= since;
    return agreed ? (canTell ? {acceptedOverlaps: overlaps} : {}) : null;
  };
};
