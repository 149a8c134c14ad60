// Stands in for a screen whose record this device does not hold.
import {ErrorState, LoadingState, Page} from '~components/kit';

export const AwaitedRecord = ({title, loading, error, retry}) => (
  <Page title={title}>
    {loading ? (
      <LoadingState />
    ) : (
      <ErrorState
        title="This could not be opened"
        message={error?.message ?? 'It may have been deleted.'}
        onRetry={retry}
      />
    )}
  </Page>
);
