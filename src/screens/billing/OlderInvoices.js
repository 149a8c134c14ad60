// The end of a list of invoices: the way to those that this device does not hold.
import {Banner, Button} from '~components/kit';

export const OlderInvoices = ({older}) =>
  older.error ? (
    <Banner
      tone="neutral"
      message="Older invoices need a connection."
      action={{label: 'Retry', onPress: older.retry}}
    />
  ) : (
    older.hasMore && (
      <Button
        variant="link"
        label="Show older invoices"
        busy={older.loading}
        onPress={older.loadMore}
      />
    )
  );
