// The foot of a list: how fetching its older records stands.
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
        message={`The server did not answer, so older ${kind} may be missing.`}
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
