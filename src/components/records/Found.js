// Draws `children(record)` while a record is here, and says why when it is not.
import {maySee} from '~domain/records/permissions';
import {useAccount} from '~hooks/useAccount';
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
// It closes on a record that its user's role no longer allows.
export const FoundToEdit = ({kind, id, children}) => {
  const {record, ...fetching} = useRecordOrFetch(kind, id);
  const known = useLastKnown(id, record);
  const {member} = useAccount();
  return known && (!member || maySee(member, kind, known, () => true)) ? (
    children(known, !record)
  ) : (
    <MissingRecord title={TITLES[kind]} {...fetching}>
      <LeftoverDraft draftKey={id} />
    </MissingRecord>
  );
};
