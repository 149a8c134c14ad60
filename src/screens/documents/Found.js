// Draws `children(record)` once the record is here, and says why when it is not.
// A screen that has its record keeps it, so a deletion never wipes what was typed.
import {useState} from 'react';
import {BlankState, ErrorState, LoadingState, Page} from '~components/kit';
import {notFound} from '~domain/books';
import {useRecordOrFetch} from '~hooks/useOlderRecords';

export const Found = ({kind, id, children}) => {
  const {record, loading, error, retry} = useRecordOrFetch(kind, id);
  const [last, setLast] = useState(record);
  if (record && record !== last) {
    setLast(record);
  }
  if (record || last?.id === id) {
    return children(record ?? last);
  }
  const unreachable = error && error.code !== 'not_found';
  return (
    <Page title={loading ? 'Loading' : 'Not available'}>
      {loading && <LoadingState />}
      {!loading &&
        (unreachable ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <BlankState message={notFound(kind).message} />
        ))}
    </Page>
  );
};
