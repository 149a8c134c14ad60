// The foot of a list whose older part is on the server. `older` is from useOlderRecords.
import {Banner, Button} from '~components/kit';

export const OlderLine = ({older}) => {
  if (older.error) {
    return (
      <Banner
        tone="warning"
        message="Older records could not be loaded."
        action={{label: 'Retry', onPress: older.retry}}
      />
    );
  }
  return (
    older.hasMore && (
      <Button
        variant="outline"
        label="Show older"
        busy={older.loading}
        onPress={older.loadMore}
      />
    )
  );
};
