// Stands in for a job that is not on this device.
import Briefcase from 'lucide-react-native/icons/briefcase';
import {BlankState, ErrorState, LoadingState, Page} from '~components/kit';

export const MissingJob = ({loading, error, retry}) => (
  <Page title="Job">
    {loading ? (
      <LoadingState />
    ) : error && error.code !== 'not_found' ? (
      <ErrorState
        title="This job is not on this device"
        error={error}
        onRetry={retry}
      />
    ) : (
      <BlankState
        icon={Briefcase}
        title="This job is not here"
        message="It was deleted, or you are no longer assigned to it."
      />
    )}
  </Page>
);
