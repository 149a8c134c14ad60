// Stands for a customer's older invoices while they are fetched, or cannot be.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Banner, LoadingState} from '~components/kit';

export const MissingHistory = ({error, retry, message}) =>
  error ? (
    <Banner
      icon={WifiOff}
      message={error.code === 'offline' ? message : error.message}
      action={{label: 'Retry', onPress: () => retry()}}
    />
  ) : (
    <LoadingState />
  );
