// The days left of the trial, or of the grace after a failed renewal.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Banner} from '~components/kit';
import {
  daysLeftUntil,
  GRACE_DAYS,
  graceEndOf,
  TRIAL_DAYS,
} from '~domain/subscription/subscription';
import {useAccount} from '~hooks/useAccount';
import {useClock} from '~hooks/useNow';
import {countOf} from '~utils/countOf';

const URGENT_DAYS = 7;

const COUNTDOWNS = {
  trial: {
    lead: 'Free trial',
    action: 'Subscribe',
    days: TRIAL_DAYS,
    endOf: business => business.trialEndsAt,
  },
  grace: {
    lead: 'The renewal failed',
    action: 'Fix',
    days: GRACE_DAYS,
    endOf: graceEndOf,
  },
};

export const PlanBanner = memo(() => {
  const navigation = useNavigation();
  const {business, subscriptionState, can} = useAccount();
  const countdown = COUNTDOWNS[subscriptionState];
  // A device a moment behind the server must not count one day too many.
  const left = useClock(
    now =>
      countdown &&
      Math.min(countdown.days, daysLeftUntil(countdown.endOf(business), now)),
  );
  return (
    !!countdown && (
      <Banner
        icon={Hourglass}
        tone={
          subscriptionState === 'trial' && left > URGENT_DAYS
            ? 'info'
            : 'warning'
        }
        message={`${countdown.lead}: ${countOf(left, 'day')} left`}
        action={
          can('manageSubscription') && {
            label: countdown.action,
            onPress: () => navigation.navigate('Subscription'),
          }
        }
      />
    )
  );
});
