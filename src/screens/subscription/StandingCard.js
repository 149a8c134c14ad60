// Where the subscription stands now.
import {Button, Pill, Text, TitledCard} from '~components/kit';
import {addMs, formatInstant} from '~domain/calendar/calendar';
import {PLANS} from '~domain/subscription/plans';
import {graceEndOf} from '~domain/subscription/subscription';
import {useAccount} from '~hooks/useAccount';
import {useSeats} from '~hooks/useTeam';
import {openWebPage} from '~native/links';
import {seatsText} from '../team/wording';

const dayText = (instant, {timeZone}) =>
  formatInstant(instant, timeZone, 'MMM D, YYYY');

const MANAGED_AT = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const termText = business => {
  const {store, paidUntil, renews} = business.planTerm ?? {};
  const lastDay = paidUntil && dayText(addMs(paidUntil, -1), business);
  if (store === 'operator') {
    return `Given by whoever runs this service${lastDay ? `, to the end of ${lastDay}` : ''}.`;
  }
  if (!lastDay) {
    return 'You can change plan at any time.';
  }
  return renews
    ? `Renews on ${lastDay}.`
    : `Cancelled. Everything works until ${lastDay}.`;
};

// Nobody is billed for a grant, so its period says nothing.
const titleOf = ({plan, planPeriod, planTerm}) => {
  if (!PLANS[plan]) {
    return 'Free trial';
  }
  const {name} = PLANS[plan];
  return planTerm?.store === 'operator' ? name : `${name}, ${planPeriod}`;
};

const STATES = {
  trial: {
    pill: {label: 'Trial', tone: 'info'},
    explain: business =>
      `Free until ${dayText(business.trialEndsAt, business)}. Billing begins only when you subscribe.`,
  },
  active: {
    pill: {label: 'Active', tone: 'success'},
    explain: termText,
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
  const managedAt = MANAGED_AT[business.planTerm?.store];
  return (
    <TitledCard title={titleOf(business)} right={<Pill {...pill} />}>
      <Text>{explain(business)}</Text>
      <Text variant="small" color="muted">
        {seatsText(useSeats())}
      </Text>
      {!!managedAt && (
        <Button
          variant="outline"
          label="Manage subscription"
          onPress={() => openWebPage(managedAt)}
        />
      )}
    </TitledCard>
  );
};
