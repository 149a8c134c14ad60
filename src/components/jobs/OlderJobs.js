// The foot of a list of jobs: how fetching the older ones stands.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Banner, Button, Text} from '~components/kit';

export const OlderJobs = ({loading, error, hasMore, loadMore, retry}) => {
  if (loading) {
    return (
      <Text role="status" variant="small" color="muted" align="center">
        Looking for older jobs…
      </Text>
    );
  }
  if (error) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        message="Jobs closed over three months ago are on the server, which did not answer."
        action={{label: 'Retry', onPress: retry}}
      />
    );
  }
  return (
    hasMore && (
      <Button variant="outline" label="Show older jobs" onPress={loadMore} />
    )
  );
};
