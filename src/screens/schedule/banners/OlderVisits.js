// Fetches the visits of days that are too long ago for the device to hold, and says when it cannot.
import {useEffect} from 'react';
import {Banner} from '~components/kit';
import {useOlderRecords} from '~hooks/useOlderRecords';

export const OlderVisits = ({from, to}) => {
  const {loading, error, hasMore, loadMore, retry} = useOlderRecords('visits', {
    from,
    to,
  });
  useEffect(() => {
    if (hasMore && !error) {
      loadMore();
    }
  });
  if (loading) {
    return <Banner tone="info" message="Loading older visits…" />;
  }
  return (
    !!error && (
      <Banner
        message="Older visits could not be loaded, so some may be missing."
        action={{label: 'Retry', onPress: retry}}
      />
    )
  );
};
