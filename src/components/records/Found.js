// Draws `children(record)` while a record is here, and says why when it is not.
import {useLastKnown} from '~hooks/useLastKnown';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {LeftoverDraft} from './LeftoverDraft';
import {MissingRecord} from './MissingRecord';

const TITLES = {documents: 'Document', expenses: 'Expense', jobs: 'Job'};

export const Found = ({kind, id, children}) => {
  const {record, ...fetching} = useRecordOrFetch(kind, id);
  return record ? (
    children(record)
  ) : (
    <MissingRecord title={TITLES[kind]} {...fetching} />
  );
};

// A form stays open when its record goes: `children(record, isGone)`.
export const FoundToEdit = ({kind, id, children}) => {
  const {record, ...fetching} = useRecordOrFetch(kind, id);
  const known = useLastKnown(id, record);
  return known ? (
    children(known, !record)
  ) : (
    <MissingRecord title={TITLES[kind]} {...fetching}>
      <LeftoverDraft draftKey={id} />
    </MissingRecord>
  );
};
