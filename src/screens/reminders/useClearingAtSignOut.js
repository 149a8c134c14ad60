// Takes the phone's reminders away when their member signs out.
import {useEffect} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {reminders} from '~native/reminders';
import {showingFailure} from '~utils/notices';

export const useClearingAtSignOut = () => {
  const {memberId} = useAccount();
  const {store} = useDevice();
  // Closing the app unmounts this too, and must leave the reminders alone.
  useEffect(
    () => () => {
      if (store.getState().account.memberId !== memberId) {
        showingFailure(reminders.clear);
      }
    },
    [store, memberId],
  );
};
