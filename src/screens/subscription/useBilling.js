// The BillingService for the store that this device and its server share, or null if there is none.
import {useMemo} from 'react';
import {useDevice} from '~hooks/useDevice';
import {changeOnline} from '~hooks/useOnlineChange';
import {mayUseLocalStore, phoneStore} from '~native/store';
import {BillingService} from '~services/BillingService';
import {createLocalStore} from '~services/localStore';

const UNREPORTED =
  'The store has your purchase, but the server could not be reached. Tap Restore purchases when you have a connection.';

export const billingFor = (device, stores) => {
  const store = stores.includes(phoneStore?.name)
    ? phoneStore
    : stores.includes('local') &&
      mayUseLocalStore() &&
      createLocalStore(device.storage);
  const verify = receipt =>
    changeOnline(device, api => api.verifyReceipt(receipt), UNREPORTED);
  return store ? new BillingService({store, verify}) : null;
};

export const useBilling = service => {
  const device = useDevice();
  const stores = String(service?.stores ?? '');
  return useMemo(() => billingFor(device, stores.split(',')), [device, stores]);
};
