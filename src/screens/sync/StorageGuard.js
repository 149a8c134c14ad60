// Takes the place of the whole app once its storage has gone, since nothing can be saved.
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import {BlankState, Button, PlainPage, Text} from '~components/kit';
import {useQueue} from '~hooks/useSyncStatus';
import {useUploads} from '~hooks/useUploads';
import {newBuild} from '~native/appUpdates';
import {countOf} from '~utils/countOf';
import {ShareCopyButton} from './ShareCopyButton';
import {useStorageLost} from './useStorageLost';

const StorageLost = () => {
  const {waiting, refused} = useQueue();
  const {items: files} = useUploads();
  const writes = [
    ...refused.flatMap(({write, dependents}) => [write, ...dependents]),
    ...waiting,
  ];
  const message = [
    'Everything that reached the server is safe.',
    writes.length > 0 &&
      `${countOf(writes.length, 'change')} had not been sent, so share a copy before you reload.`,
    files.length > 0 &&
      `${countOf(files.length, 'unsent file')} must be added again.`,
  ];
  return (
    <PlainPage>
      <BlankState icon={DatabaseZap} tone="danger">
        <Text role="heading" variant="subheading" align="center">
          This browser has cleared the app’s storage
        </Text>
        <Text role="alert" color="muted" align="center">
          {message.filter(Boolean).join(' ')}
        </Text>
        {writes.length > 0 && <ShareCopyButton writes={writes} />}
        <Button
          variant="outline"
          label="Reload and sign in"
          onPress={newBuild.reload}
        />
      </BlankState>
    </PlainPage>
  );
};

export const StorageGuard = ({children}) =>
  useStorageLost() ? <StorageLost /> : children;
