// The entry that this one overlaps, if nobody has accepted that.
import {doubledAmong} from '~domain/time/doubledTime';
import {useView} from '~hooks/useRecords';

export const useDoubledEntry = ({id, memberId}) =>
  useView(({tables}) =>
    doubledAmong(tables.timeEntries.by('memberId', memberId)).get(id),
  );
