// Who is signed in, and what they may do.
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {can} from '~domain/records/permissions';
import {subscriptionStateAsHeard} from '~domain/subscription/subscription';
import {useDevice} from './useDevice';
import {useBusiness, useRecord, useView} from './useRecords';
import {useWhileShown} from './useWhileShown';

export const useAccount = () => {
  const account = useSelector(state => state.account);
  const business = useBusiness();
  const member = useRecord('members', account.memberId);
  const owner = useView(({tables}) => tables.members.by('role', 'owner')[0]);
  const {cache} = useDevice();
  const subscriptionState = useWhileShown(
    cache.subscribe,
    () => business && subscriptionStateAsHeard(business, cache.get().syncedAt),
  );

  return useMemo(() => {
    const readOnly = subscriptionState === 'expired';
    const allowed = ability => !!member && can(member, ability);
    return {
      ...account,
      member,
      business,
      owner,
      loaded: !!business,
      subscriptionState,
      readOnly,
      can: allowed,
      canChange: ability => !readOnly && allowed(ability),
    };
  }, [account, member, business, owner, subscriptionState]);
};

// Signing up, in and out, and the other calls of sync/account.js. They need a connection.
export const useAccountActions = () => useDevice().account;
