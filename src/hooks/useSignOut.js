// Signs out, after a warning when work is still only on this device.
import {useDevice} from './useDevice';
import {useSyncStatus} from './useSyncStatus';
import {confirmAction} from '~utils/notices';
import {countOf} from '~utils/countOf';

export const useSignOut = () => {
  const {account} = useDevice();
  const {unsent, refused} = useSyncStatus();
  const waiting = unsent + refused;

  return async () => {
    const agreed =
      !waiting ||
      (await confirmAction({
        title: `${countOf(waiting, 'item')} not sent yet`,
        message:
          'Unsent work stays on this phone, and is sent when you next sign in here. Nobody else sees it until then.',
        action: 'Sign out',
        danger: true,
      }));
    if (agreed) {
      await account.signOut();
    }
  };
};
