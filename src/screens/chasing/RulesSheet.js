// Turns the rules on and off, and says first what that will send.
import {useMemo, useState} from 'react';
import {array, object} from 'yup';
import {
  Banner,
  FormSheet,
  PickerField,
  showToast,
  SwitchField,
  useForm,
} from '~components/kit';
import {firstSendingDay} from '~domain/reminders/daytime';
import {QUIET_DAYS} from '~domain/reminders/overdue';
import {useNow, useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {editStep} from '~utils/steps';
import {usePlan} from './usePlan';

const OFFERED_DAYS = [1, 3, 7, 14, 21, 30, 45, 60, 90];
const USUAL_DAYS = [3, 14, 30];

const inOrder = days => [...new Set(days)].sort((a, b) => a - b);

const valuesOf = ({overdueReminderDays: days, remindsOfVisits}) => ({
  chases: days.length > 0,
  days: days.length ? days : USUAL_DAYS,
  remindsOfVisits,
});

const rulesOf = ({chases, days, remindsOfVisits}) => ({
  overdueReminderDays: chases ? inOrder(days) : [],
  remindsOfVisits,
});

const schemaFor = ({chases}) =>
  chases ? object({days: array().min(1, 'Choose when to remind.')}) : undefined;

const FirstMails = () => {
  const {values} = useForm();
  const stored = useBusiness();
  const plan = usePlan(
    useMemo(() => ({...stored, ...rulesOf(values)}), [stored, values]),
  );
  const first = firstSendingDay(stored, useNow());
  const when = first === useToday() ? 'today' : 'tomorrow';
  const {length} = plan.filter(
    ({type, day}) => type !== 'turn' && day === first,
  );
  return (
    length > 0 && (
      <Banner
        tone="info"
        message={`With these rules, ${countOf(length, 'reminder')} will go ${when}.`}
      />
    )
  );
};

export const RulesSheet = ({onClose}) => {
  const business = useBusiness();
  const save = useSave();
  const [opened] = useState(() => valuesOf(business));
  const options = inOrder([...OFFERED_DAYS, ...opened.days]).map(value => ({
    value,
    label: countOf(value, 'day'),
  }));

  const submit = async values => {
    const basedOn = rulesOf(opened);
    const step = editStep('business', business.id, basedOn, rulesOf(values));
    await save([step && {...step, basedOn}]);
    onClose();
    showToast('Rules saved');
  };

  return (
    <FormSheet
      title="Automatic reminders"
      initialValues={opened}
      schema={schemaFor}
      summary={<FirstMails />}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}>
      {({values}) => (
        <>
          <SwitchField name="chases" label="Remind of overdue invoices" />
          {values.chases && (
            <PickerField
              multiple
              name="days"
              label="When overdue by"
              hint={`A customer gets one email about all that they are late with, at most every ${QUIET_DAYS} days.`}
              options={options}
            />
          )}
          <SwitchField
            name="remindsOfVisits"
            label="Remind of visits the day before"
            hint="Once, for work that runs several days in a row."
          />
        </>
      )}
    </FormSheet>
  );
};
