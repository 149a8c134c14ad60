// Asks, after a warning that fits the role, for the account to be deleted.
import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {STORE_NAMES} from '~domain/subscription/plans';
import {renewingStoreOf} from '~domain/subscription/subscription';
import {countOf} from '~utils/countOf';
import {askChoice, showToast} from '~utils/notices';
import {useAccount} from './useAccount';
import {useDevice} from './useDevice';
import {useDownloadEverything} from './useDownloadEverything';
import {useService} from './useService';

export const deletionTimeText = service => {
  const days = service?.deletionDays;
  return `Whoever runs this service carries it out${days ? ` within ${countOf(days, 'day')}` : ''}, and then it cannot be undone.`;
};

const ownersLossOf = business => {
  const store = STORE_NAMES[renewingStoreOf(business)];
  const charges = store
    ? ` Cancel your subscription in ${store} too, or it will go on charging you.`
    : '';
  return `${business.name} goes with it, for the whole team: every customer, job, invoice and file.${charges}`;
};

export const useDeletionRequest = () => {
  const {account} = useDevice();
  const {user, member, business} = useAccount();
  // It may have been made on another device, or withdrawn. With no signal the last word stands.
  useFocusEffect(
    useCallback(() => {
      account.recheck().catch(() => {});
    }, [account]),
  );
  const timeText = deletionTimeText(useService().data);
  const downloadEverything = useDownloadEverything();
  const requestedAt = user?.deletionRequestedAt;
  const loss =
    member?.role === 'owner'
      ? ownersLossOf(business)
      : 'Your name and email are erased. Any hours and records that you made stay with their business.';

  const request = async () => {
    const chosen = await askChoice({
      title: 'Delete your account?',
      message: `${loss} ${timeText} This needs a connection.`,
      tone: 'danger',
      choices: [
        downloadEverything && {
          label: 'Download everything first',
          value: 'download',
          variant: 'primary',
        },
        {label: 'Request deletion', value: 'delete', variant: 'danger'},
      ].filter(Boolean),
    });
    if (chosen === 'download') {
      await downloadEverything();
    } else if (chosen === 'delete') {
      await account.requestDeletion();
      showToast('Your request has been sent');
    }
  };
  const label = requestedAt
    ? 'Account deletion requested'
    : 'Request account deletion';
  return {requestedAt, label, timeText, request};
};
