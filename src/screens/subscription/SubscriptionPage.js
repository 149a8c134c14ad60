// The subscription's state, and the plans where this device can buy one.
import {useSelector} from 'react-redux';
import {LegalLinks} from '~components/account/LegalLinks';
import {
  ErrorState,
  LoadingState,
  Page,
  Text,
  TitledCard,
} from '~components/kit';
import {renewingStoreOf} from '~domain/subscription/subscription';
import {useAccount} from '~hooks/useAccount';
import {useService} from '~hooks/useService';
import {BilledElsewhere, NotSoldHere} from './NotSoldHere';
import {Offers} from './Offers';
import {StandingCard} from './StandingCard';
import {useBilling} from './useBilling';
import {usePlanStore} from './usePlanStore';

const Waiting = ({error, retry}) =>
  error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <LoadingState message="Loading the plans…" />
  );

const NoPlansOffline = () => (
  <TitledCard title="Plans">
    <Text>Plans need a connection. They show here when you have one.</Text>
  </TitledCard>
);

const StorePlans = ({billing}) => {
  const store = usePlanStore(billing);
  return store.plans ? <Offers store={store} /> : <Waiting {...store} />;
};

const Plans = () => {
  const {business, subscriptionState} = useAccount();
  const isConnected = useSelector(state => !state.connection.trouble);
  // Being enabled again asks again.
  const {data: service, error, refetch} = useService({enabled: isConnected});
  const billing = useBilling(service);
  const billedBy = renewingStoreOf({...business, subscriptionState});
  if (!service) {
    return isConnected ? (
      <Waiting error={error} retry={refetch} />
    ) : (
      <NoPlansOffline />
    );
  }
  if (billedBy && billedBy !== billing?.store.name) {
    return <BilledElsewhere store={billedBy} />;
  }
  return billing ? (
    <StorePlans billing={billing} />
  ) : (
    <NotSoldHere service={service} />
  );
};

export const SubscriptionPage = () => (
  <Page title="Subscription" subtitle={useAccount().business.name}>
    <StandingCard />
    <Plans />
    <LegalLinks />
  </Page>
);
