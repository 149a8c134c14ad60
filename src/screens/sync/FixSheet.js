// Corrects a refused write and sends it again, in its old place in the queue.
import {
  Banner,
  FormSheet,
  showToast,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {OPERATIONS} from '~domain/operations';
import {useDevice} from '~hooks/useDevice';
import {useMoney} from '~hooks/useMoney';
import {useTables} from '~hooks/useRecords';
import {FixField} from './FixField';
import {fixFormOf, refusedStepOf} from './fixForm';
import {wordsFor} from './wording';

const InvoiceAsItStands = ({invoice, seenTotal}) => {
  const money = useMoney();
  return (
    <TitledCard title="The invoice now">
      {invoice.lines.map(({id, qty, description, lineTotal}) => (
        <ValueLine
          key={id}
          label={`${qty} × ${description}`}
          value={money(lineTotal)}
        />
      ))}
      <ValueLine label="Tax" value={money(invoice.tax)} />
      <ValueLine strong label="Total" value={money(invoice.total)} />
      {seenTotal !== invoice.total && (
        <ValueLine label="When you sent it" value={money(seenTotal)} />
      )}
    </TitledCard>
  );
};

export const FixSheet = ({group, onClose}) => {
  const {outbox} = useDevice();
  const tables = useTables();
  const money = useMoney();
  const {write} = group;
  const step = refusedStepOf(write);
  const {paths, stepsFor, replacing, invoice, ...form} = fixFormOf(
    group,
    outbox.tablesMetBy(write),
  );

  const submit = async body => {
    await outbox.revise(write.key, stepsFor(body), {replacing});
    onClose();
    showToast('Fixed, and back in the queue');
  };

  return (
    <FormSheet
      {...form}
      title="Fix"
      subtitle={wordsFor(write, tables).title}
      submitLabel={
        invoice ? `Send at ${money(invoice.total)}` : 'Save and send'
      }
      onSubmit={submit}
      onClose={onClose}>
      <Banner message={write.refusal.message} />
      {invoice && (
        <InvoiceAsItStands
          invoice={invoice}
          seenTotal={step.body.expectedTotal}
        />
      )}
      {paths.map(path => (
        <FixField key={path} name={path} kind={OPERATIONS[step.op].kind} />
      ))}
    </FormSheet>
  );
};
