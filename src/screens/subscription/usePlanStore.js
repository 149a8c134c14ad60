// Buying a plan from the store, and telling the server.
import {useMemo} from 'react';
import {useQuery} from '@tanstack/react-query';
import {useDevice} from '~hooks/useDevice';
import {useOnlineChange} from '~hooks/useOnlineChange';
import {BillingService} from '~services/BillingService';

const UNREPORTED =
  'The store has your purchase, but the server could not be reached. Tap Restore purchases when you have a connection.';

export const usePlanStore = () => {
  const device = useDevice();
  const change = useOnlineChange();
  const billing = useMemo(() => new BillingService(device), [device]);
  const {data, error, refetch} = useQuery({
    queryKey: ['store'],
    queryFn: async () => ({
      plans: await billing.getPlans(),
      ...(await billing.getState()),
    }),
  });

  // Gives the business as the receipt leaves it, or null if the store gave none.
  const redeem = async getReceipt => {
    // Nobody should pay while the server cannot hear of it.
    await device.refresh();
    if (device.store.getState().connection.trouble) {
      throw new Error(
        'Purchases need a connection. Try again when you have one.',
      );
    }
    const receipt = await getReceipt();
    return receipt && change(api => api.verifyReceipt(receipt), UNREPORTED);
  };

  return {
    plans: data?.plans,
    outcome: data?.outcome,
    error,
    retry: refetch,
    purchase: (plan, period) => redeem(() => billing.purchase(plan, period)),
    restore: () => redeem(() => billing.restore()),
    setOutcome: outcome => billing.setOutcome(outcome).then(() => refetch()),
  };
};
