// The first screen of a confirmed account that has no business.
import {useState} from 'react';
import Gift from 'lucide-react-native/icons/gift';
import Store from 'lucide-react-native/icons/store';
import {
  CurrencyField,
  regionOfDevice,
  TimeZoneField,
} from '~components/business/regionFields';
import {
  Banner,
  Button,
  DecimalField,
  Form,
  Text,
  TextField,
} from '~components/kit';
import {businessSetupSchema} from '~domain/records/business/operations';
import {
  daysLeftUntil,
  TRIAL_DAYS,
  trialEndFor,
} from '~domain/subscription/subscription';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {useClock} from '~hooks/useNow';
import {countOf} from '~utils/countOf';
import {AccountFrame, SendToServer} from './AccountFrame';
import {InviteWaiting} from './InviteWaiting';
import {WithoutBusiness} from './WithoutBusiness';

const TrialNotice = () => {
  const {user} = useAccount();
  const days = useClock(
    now =>
      user &&
      Math.min(TRIAL_DAYS, daysLeftUntil(trialEndFor(user.confirmedAt), now)),
  );
  return days === 0 ? (
    <Banner
      message={`Your ${TRIAL_DAYS} free days began when you confirmed your email, and are over. The business will be read-only until you subscribe.`}
    />
  ) : (
    <Banner
      tone="success"
      icon={Gift}
      message={`Free trial: ${countOf(days, 'day')} left. No payment details needed.`}
    />
  );
};

export const BusinessSetup = ({navigation, route}) => {
  const account = useAccountActions();
  const {stage, user} = useAccount();
  const [passedOver, setPassedOver] = useState(!!route.params?.anyway);
  if (user?.invite && !passedOver) {
    return (
      <InviteWaiting
        invite={user.invite}
        onPassOver={() => setPassedOver(true)}
      />
    );
  }
  return (
    <AccountFrame
      icon={Store}
      title="Set up your business"
      message="You can change these later in Settings."
      below={
        stage === 'removed' ? (
          <Button
            variant="link"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <>
            <Text variant="small" color="muted" align="center">
              Joining a team instead? Ask its office to invite you, and leave
              this form empty.
            </Text>
            <WithoutBusiness />
          </>
        )
      }>
      <TrialNotice />
      <Form
        initialValues={{
          name: '',
          phone: '',
          taxRatePct: '',
          laborCostPerHour: '',
          ...regionOfDevice(),
        }}
        schema={businessSetupSchema}
        onSubmit={account.setUpBusiness}>
        <TextField name="name" label="Business name" kind="name" />
        <TextField name="phone" label="Phone" kind="phone" />
        <DecimalField
          percent
          name="taxRatePct"
          label="Tax rate %"
          hint="Added to invoices. Enter 0 if you charge none."
        />
        <DecimalField
          name="laborCostPerHour"
          label="Labor cost per hour"
          places={2}
          hint="What an hour of work costs you, not what you charge."
        />
        <TimeZoneField />
        <CurrencyField />
        <SendToServer label="Create business" />
      </Form>
    </AccountFrame>
  );
};
