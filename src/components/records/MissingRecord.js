// Stands in for a screen whose record is not on this device.
import SearchX from 'lucide-react-native/icons/search-x';
import {BlankState, ErrorState, LoadingState, Page} from '~components/kit';
import {useAccount} from '~hooks/useAccount';

// `title` names the kind. The rest is from useRecordOrFetch.
export const MissingRecord = ({title, loading, error, retry, children}) => {
  const {can} = useAccount();
  const subject = `This ${title.toLowerCase()}`;
  return (
    <Page title={title}>
      {loading ? (
        <LoadingState />
      ) : error && error.code !== 'not_found' ? (
        <ErrorState
          title={`${subject} is not on this device`}
          error={error}
          onRetry={retry}
        />
      ) : (
        <BlankState
          icon={SearchX}
          title={`${subject} is not here`}
          message={
            can('runJobs')
              ? 'It may have been deleted.'
              : 'It was deleted, or you are no longer assigned to the job.'
          }
        />
      )}
      {children}
    </Page>
  );
};
