// The header's cloud, and the banners that every page shows.
import {memo} from 'react';
import {View} from 'react-native';
import {useNavigation, useRoute} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useAccount} from '~hooks/useAccount';
import {useSyncDetail} from '~hooks/useSyncStatus';
import {HeaderButton} from './Button';
import {PageBanner} from './PageBanner';
import {RefusalBanner} from './RefusalBanner';
import {ReplacedBanner} from './ReplacedBanner';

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
  const state = useSyncDetail(status => status.state);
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

const ReadOnlyBanner = () => {
  const {name} = useRoute();
  const {readOnly} = useAccount();
  const {message, action} = useReadOnlyNotice();
  return (
    readOnly && (
      <PageBanner
        icon={Lock}
        message={message}
        action={name !== 'Subscription' && action}
      />
    )
  );
};

const ConnectionBanners = () => {
  const navigation = useNavigation();
  const {business, canChange} = useAccount();
  const {offline, unsent, offered} = useSyncDetail(status => ({
    offline: status.offline,
    unsent: status.offline && status.unsent,
    offered: status.offered,
  }));
  const asksNumber =
    business?.numberingUnconfirmed && canChange('resumeNumbering');
  const toUnsent = label => ({
    label,
    onPress: () => navigation.navigate('Unsent'),
  });
  return (
    <>
      {(offered > 0 || !!asksNumber) && (
        <PageBanner
          icon={CloudAlert}
          message={`The server was restored from a backup. ${offered ? 'Send your recent work again.' : 'Confirm your next invoice number.'}`}
          action={toUnsent('Review')}
        />
      )}
      {offline && (
        <PageBanner
          icon={WifiOff}
          message={
            unsent
              ? `Offline. ${unsent} saved on this phone.`
              : 'Offline. Your work is saved on this phone.'
          }
          action={unsent > 0 && toUnsent('View')}
        />
      )}
    </>
  );
};

// Each of these draws a PageBanner, or nothing.
export const StatusBanners = memo(({style}) => {
  const {name} = useRoute();
  const {stage} = useAccount();
  return (
    stage === 'ready' && (
      <View style={style}>
        <ReadOnlyBanner />
        <RefusalBanner />
        <ReplacedBanner />
        {name !== 'Unsent' && <ConnectionBanners />}
      </View>
    )
  );
});
