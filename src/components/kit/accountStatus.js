// The header's cloud, and the banners for a read-only business and for no signal.
import {memo} from 'react';
import {useNavigation, useRoute} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import styled from 'styled-components/native';
import {useAccount} from '~hooks/useAccount';
import {useSyncStatus} from '~hooks/useSyncStatus';
import {HeaderButton} from './Button';
import {Stack} from './layout';
import {Banner} from './states';

const CLOUDS = {
  synced: {icon: CloudCheck, label: 'Sync: up to date'},
  sending: {icon: CloudUpload, label: 'Sync: sending'},
  offline: {icon: CloudOff, label: 'Sync: offline'},
  held: {icon: CloudAlert, label: 'Sync: waiting for the server'},
  attention: {
    icon: CloudAlert,
    label: 'Sync: needs attention',
    color: 'accent',
  },
};

export const SyncCloud = memo(() => {
  const navigation = useNavigation();
  const {name} = useRoute();
  const {stage} = useAccount();
  const {state} = useSyncStatus();
  return (
    stage === 'ready' &&
    name !== 'Unsent' && (
      <HeaderButton
        {...CLOUDS[state]}
        onPress={() => navigation.navigate('Unsent')}
      />
    )
  );
});

// Why nothing can be changed, with the way out for the one person who has it.
export const useReadOnlyNotice = () => {
  const navigation = useNavigation();
  const {can, owner, business} = useAccount();
  const reason = `Read-only: the ${business?.plan === 'none' ? 'free trial' : 'subscription'} has ended.`;
  return can('manageSubscription')
    ? {
        message: reason,
        action: {
          label: 'Subscribe',
          onPress: () => navigation.navigate('Subscription'),
        },
      }
    : {message: `${reason} Ask ${owner?.name ?? 'the owner'} to subscribe.`};
};

export const StatusBanners = memo(({style}) => {
  const navigation = useNavigation();
  const {name} = useRoute();
  const {stage, readOnly, business, canChange} = useAccount();
  const {offline: unreachable, unsent, offered} = useSyncStatus();
  const {message, action} = useReadOnlyNotice();
  const offline = unreachable && name !== 'Unsent';
  const asksNumber =
    business?.numberingUnconfirmed && canChange('resumeNumbering');
  const restored = (offered > 0 || !!asksNumber) && name !== 'Unsent';

  if (stage !== 'ready' || !(readOnly || offline || restored)) {
    return null;
  }
  return (
    <Banners gap={8} style={style}>
      {readOnly && (
        <Banner
          icon={Lock}
          message={message}
          action={name !== 'Subscription' && action}
        />
      )}
      {restored && (
        <Banner
          icon={CloudAlert}
          message={`The server was restored from a backup. ${offered ? 'Send your recent work again.' : 'Confirm your next invoice number.'}`}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Unsent'),
          }}
        />
      )}
      {offline && (
        <Banner
          icon={WifiOff}
          message={
            unsent
              ? `Offline. ${unsent} saved on this phone.`
              : 'Offline. Your work is saved on this phone.'
          }
          action={
            unsent > 0 && {
              label: 'View',
              onPress: () => navigation.navigate('Unsent'),
            }
          }
        />
      )}
    </Banners>
  );
});

const Banners = styled(Stack)`
  padding: 12px 16px 0;
`;
