// The reminders section of Settings.
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import {
  Banner,
  Chips,
  Field,
  SwitchRow,
  Text,
  TitledCard,
} from '~components/kit';
import {openSystemSettings} from '~native/links';
import {reminders} from '~native/reminders';
import {useReminderChoices} from './useReminderChoices';

const LEAD_TIMES = [
  {value: 10, label: '10 min'},
  {value: 15, label: '15 min'},
  {value: 30, label: '30 min'},
  {value: 60, label: '1 hour'},
  {value: 120, label: '2 hours'},
  {value: 24 * 60, label: '24 hours'},
];

const AccessNotice = ({allowed, exact}) => {
  if (!allowed) {
    return (
      <Banner
        icon={BellOff}
        message="Notifications are off for this app, so no reminders will show."
        action={{label: 'Open settings', onPress: openSystemSettings}}
      />
    );
  }
  return (
    !exact && (
      <Banner
        tone="info"
        icon={Timer}
        message="Android may show reminders up to an hour late unless this app may set alarms."
        action={{label: 'Allow', onPress: reminders.openAlarmSettings}}
      />
    )
  );
};

const Choices = () => {
  const {on, turn, leadMinutes, setLeadMinutes, access} = useReminderChoices();
  return (
    <>
      <SwitchRow
        label="Remind me of my visits"
        hint="On this phone, even with no signal"
        value={on}
        onChange={turn}
      />
      {on && (
        <Field label="How long before">
          <Chips
            wrap
            label="How long before"
            options={LEAD_TIMES}
            value={leadMinutes}
            onChange={setLeadMinutes}
          />
        </Field>
      )}
      {on && access && <AccessNotice {...access} />}
    </>
  );
};

export const ReminderSettings = () => (
  <TitledCard title="Reminders">
    {reminders ? (
      <Choices />
    ) : (
      <Text color="muted">
        The phone app can remind you before each of your visits. A browser
        cannot.
      </Text>
    )}
  </TitledCard>
);
