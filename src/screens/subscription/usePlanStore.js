// The plans on sale, and the ways to buy and restore one.
import {useQuery} from '@tanstack/react-query';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';

export const usePlanStore = billing => {
  const device = useDevice();
  const {business, subscriptionState} = useAccount();
  const {data, error, refetch} = useQuery({
    queryKey: ['store', billing.store.name],
    queryFn: async () => ({
      plans: await billing.getPlans(),
      ...(await billing.getState()),
    }),
  });

  // Nobody should pay while the server cannot hear of it.
  const whileConnected = async call => {
    await device.refresh();
    if (device.store.getState().connection.trouble) {
      throw new Error(
        'Purchases need a connection. Try again when you have one.',
      );
    }
    return call();
  };

  return {
    name: billing.store.name,
    plans: data?.plans,
    outcome: data?.outcome,
    error,
    retry: refetch,
    purchase: (plan, period) =>
      whileConnected(() =>
        billing.purchase(plan, period, {...business, subscriptionState}),
      ),
    restore: () => whileConnected(() => billing.restore()),
    setOutcome: outcome =>
      billing.store.setOutcome(outcome).then(() => refetch()),
  };
};
