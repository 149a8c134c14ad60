// Takes the server any purchase that it has not confirmed: at start, when the connection is
// back, and whenever the store reports one. What fails stays with the store for the next time.
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useService} from '~hooks/useService';
import {phoneStore} from '~native/store';
import {useBilling} from './useBilling';

const ignore = () => {};

export const PurchaseWatcher = () => {
  const isConnected = useSelector(state => !state.connection.trouble);
  const enabled = isConnected && !!phoneStore;
  const billing = useBilling(useService({enabled}).data);

  useEffect(() => {
    if (enabled && billing?.store === phoneStore) {
      billing.redeemUnfinished().catch(ignore);
      return phoneStore.onPurchase(purchase =>
        billing.redeem(purchase).catch(ignore),
      );
    }
  }, [billing, enabled]);

  return null;
};
