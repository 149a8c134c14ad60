// How syncing stands, why the queue is held, and the offer that follows a restore.
import moment from 'moment';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  Button,
  Card,
  confirmAction,
  IconTile,
  ListRow,
  Row,
  Text,
  TitledCard,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useClock} from '~hooks/useNow';
import {useSyncStatus} from '~hooks/useSyncStatus';
import {useUploads} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';
import {useRestoreOffer} from './useUnsent';

const LOOKS = {
  synced: {icon: CloudCheck, tone: 'success'},
  sending: {icon: CloudUpload, tone: 'info'},
  offline: {icon: CloudOff, tone: 'warning'},
  held: {icon: CloudAlert, tone: 'warning'},
  attention: {icon: CloudAlert, tone: 'danger'},
};

const KEPT = 'Your work is saved on this phone';

// A headline, and what it means for the user.
const standingOf = (
  {trouble, hold, unsent, refused, offered, forServer},
  {readOnly, forWifi},
) => {
  const cause = trouble ?? hold;
  if (cause?.code === 'offline') {
    return ['Offline', `${KEPT}, and is sent when the server can be reached.`];
  }
  if (unsent && (readOnly || cause?.code === 'read_only')) {
    return [
      'Held while read-only',
      `${KEPT}, and is sent once the business has a subscription.`,
    ];
  }
  if (cause) {
    return [
      'Trouble syncing',
      `${cause.message} ${KEPT}, and the app keeps trying.`,
    ];
  }
  if (refused) {
    return [
      `${countOf(refused, 'item')} not accepted`,
      'Nothing is lost. Decide below what happens to each.',
    ];
  }
  if (forServer) {
    return [
      'Waiting for a server update',
      `This app is newer than your server. ${KEPT}, and is sent once the person who runs the server has updated it.`,
    ];
  }
  if (unsent && unsent === forWifi) {
    return [
      'Waiting for Wi-Fi',
      'You chose to send large files on Wi-Fi only.',
    ];
  }
  if (unsent) {
    return [`Sending ${countOf(unsent, 'item')}`, 'You can keep working.'];
  }
  return offered ? ['Needs your answer'] : ['Everything is sent'];
};

export const SyncSummary = () => {
  const status = useSyncStatus();
  const {readOnly} = useAccount();
  const {state, syncedAt, refresh} = status;
  const age = useClock(
    now => syncedAt && moment(syncedAt < now ? syncedAt : now).from(now),
  );
  const forWifi = useUploads().items.filter(item => item.awaitsWifi).length;
  const [headline, meaning] = standingOf(status, {readOnly, forWifi});
  return (
    <Card>
      <ListRow
        left={
          <IconTile
            {...LOOKS[state === 'sending' && status.hold ? 'held' : state]}
          />
        }
        title={headline}
        subtitle={age && `Last synced ${age}`}
      />
      {!!meaning && (
        <Text variant="small" color="muted">
          {meaning}
        </Text>
      )}
      <Button
        variant="outline"
        icon={RefreshCw}
        label="Sync now"
        onPress={refresh}
      />
    </Card>
  );
};

export const RestoreOffer = () => {
  const {offered, sendAgain, dismissOffer} = useRestoreOffer();
  const dismiss = async () => {
    const agreed = await confirmAction({
      title: 'Do not send them?',
      message:
        'Any of these changes that the backup lacks will be gone for good.',
      action: 'Do not send',
      danger: true,
    });
    if (agreed) {
      await dismissOffer();
    }
  };
  return (
    offered > 0 && (
      <TitledCard title="The server was restored from a backup">
        <Text variant="small" color="muted">
          It may have lost {countOf(offered, 'recent change')} made on this
          phone. Sending again is safe: nothing that it still has is doubled.
        </Text>
        <Row wrap>
          <Button grow variant="main" label="Send again" onPress={sendAgain} />
          <Button
            grow
            variant="outline"
            label="Do not send"
            onPress={dismiss}
          />
        </Row>
      </TitledCard>
    )
  );
};
