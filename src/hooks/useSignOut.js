// Signs out, after a warning when work is still only on this device or there is no way back in.
import {countOf} from '~utils/countOf';
import {confirmAction} from '~utils/notices';
import {useAccountActions} from './useAccount';
import {useSyncStatus} from './useSyncStatus';

const WORK_STAYS =
  'Unsent work stays on this phone, and is sent when you next sign in here. Nobody else sees it until then.';
const NO_WAY_BACK =
  'You cannot sign in again, or see your jobs, until you have a connection.';

export const useSignOut = () => {
  const account = useAccountActions();
  const {unsent, refused, offline} = useSyncStatus();
  const waiting = unsent + refused;

  return async () => {
    const warnings = [waiting && WORK_STAYS, offline && NO_WAY_BACK].filter(
      Boolean,
    );
    const agreed =
      !warnings.length ||
      (await confirmAction({
        title: waiting
          ? `${countOf(waiting, 'item')} not sent yet`
          : 'Sign out while offline?',
        message: warnings.join('\n\n'),
        action: 'Sign out',
        cancel: 'Stay signed in',
        danger: true,
      }));
    if (agreed) {
      await account.signOut();
    }
  };
};
