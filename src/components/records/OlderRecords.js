// The foot of a list of jobs or invoices: how fetching the older ones stands.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Banner, Button, Text} from '~components/kit';

// `older` is from useOlderRecords.
export const OlderRecords = ({kind, older}) => {
  if (older.loading) {
    return (
      <Text role="status" variant="small" color="muted" align="center">
        Looking for older {kind}…
      </Text>
    );
  }
  if (older.error) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        message={`The server did not answer, so ${kind} closed over three months ago may be missing.`}
        action={{label: 'Retry', onPress: older.retry}}
      />
    );
  }
  return (
    older.hasMore && (
      <Button
        variant="outline"
        label={`Show older ${kind}`}
        onPress={older.loadMore}
      />
    )
  );
};
