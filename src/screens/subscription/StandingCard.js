// Where the subscription stands now.
import {Pill, Text, TitledCard} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {PLANS} from '~domain/subscription/plans';
import {graceEndOf} from '~domain/subscription/subscription';
import {useAccount} from '~hooks/useAccount';
import {useSeats} from '~hooks/useTeam';
import {seatsText} from '../team/wording';

const dayText = (instant, {timeZone}) =>
  formatInstant(instant, timeZone, 'MMM D, YYYY');

const STATES = {
  trial: {
    pill: {label: 'Trial', tone: 'info'},
    explain: business =>
      `Free until ${dayText(business.trialEndsAt, business)}. Billing begins only when you subscribe.`,
  },
  active: {
    pill: {label: 'Active', tone: 'success'},
    explain: () => 'You can change plan at any time.',
  },
  grace: {
    pill: {label: 'Renewal failed', tone: 'warning'},
    explain: business =>
      `The store is trying the payment again. Everything works until ${dayText(graceEndOf(business), business)}, then turns read-only.`,
  },
  expired: {
    pill: {label: 'Ended', tone: 'danger'},
    explain: () => 'Your work is safe, and you can still view and share it.',
  },
};

export const StandingCard = () => {
  const {business, subscriptionState} = useAccount();
  const {pill, explain} = STATES[subscriptionState];
  const plan = PLANS[business.plan];
  return (
    <TitledCard
      title={plan ? `${plan.name}, ${business.planPeriod}` : 'Free trial'}
      right={<Pill {...pill} />}>
      <Text>{explain(business)}</Text>
      <Text variant="small" color="muted">
        {seatsText(useSeats())}
      </Text>
    </TitledCard>
  );
};
