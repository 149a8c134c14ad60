// Emails a job's `coming` appointments to its customer.
import {showToast, Text} from '~components/kit';
import {EmailSheet} from '~components/paper/EmailSheet';
import {firstFew} from '~domain/records/lists';
import {whenText} from '~domain/schedule/wording';
import {useToday} from '~hooks/useNow';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {actionStep, updateStep} from '~utils/steps';

const MOST_SHOWN = 4;

export const ConfirmationSheet = ({job, coming, onClose}) => {
  const {timeZone} = useBusiness();
  const customer = useRecord('customers', job.customerId);
  const today = useToday();
  const save = useSave();

  const send = async ({email, message, keepAddress}) => {
    await save([
      keepAddress && updateStep('customers', customer.id, {email}),
      actionStep('jobs.confirm', job.id, {
        email,
        message,
        expectedCustomerId: job.customerId,
      }),
    ]);
    onClose();
    showToast(`The confirmation will go to ${email}`);
  };

  return (
    <EmailSheet
      title="Email a confirmation"
      subtitle={job.title}
      customer={customer}
      delivery={job.delivery}
      attached="A calendar file"
      footnote="It gives the times as they stand when it leaves."
      onSend={send}
      onClose={onClose}>
      <Text variant="medium">
        {firstFew(coming, MOST_SHOWN, each =>
          whenText(each, timeZone, today),
        ).join('\n')}
      </Text>
    </EmailSheet>
  );
};
