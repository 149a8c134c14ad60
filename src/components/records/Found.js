// Draws `children(record)` once the document or expense is here, and says why when it is not.
import {useLastKnown} from '~hooks/useLastKnown';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {MissingRecord} from './MissingRecord';

const TITLES = {documents: 'Document', expenses: 'Expense'};

export const Found = ({kind, id, children}) => {
  const {record, ...fetching} = useRecordOrFetch(kind, id);
  const known = useLastKnown(id, record);
  return known ? (
    children(known)
  ) : (
    <MissingRecord title={TITLES[kind]} {...fetching} />
  );
};
