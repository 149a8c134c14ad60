// Corrects a refused write and sends it again, in its old place in the queue.
import {
  Banner,
  confirmAction,
  FormSheet,
  showingFailure,
  showToast,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useTables} from '~hooks/useRecords';
import {useQueue} from '~hooks/useSyncStatus';
import {useOverlapQuestion} from '~screens/time/useOverlapQuestion';
import {countOf} from '~utils/countOf';
import {FixField} from './FixField';
import {
  fixFormOf,
  fixWith,
  mayHaveNoJob,
  refusedStepOf,
  strandedWith,
} from './fixForm';
import {useRepairs} from './useUnsent';
import {titlesOf, wordsFor} from './wording';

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
  const repairs = useRepairs();
  const agreesToOverlap = useOverlapQuestion();
  const {memberId} = useAccount();
  const tables = useTables();
  const money = useMoney();
  const {refused} = useQueue();
  const {write} = group;
  const step = refusedStepOf(write);
  const {paths, stepsFor, replacing, invoice, ...form} = fixFormOf(
    group,
    repairs.tablesMetBy(write),
  );

  const bringAlong = async jobId => {
    const others = strandedWith(group, refused).filter(
      other => jobId || mayHaveNoJob(refusedStepOf(other.write)),
    );
    const agreed =
      others.length > 0 &&
      (await confirmAction({
        title: `Do the same for ${countOf(others.length, 'other item')}?`,
        message: titlesOf(
          others.map(other => other.write),
          tables,
        ).join('\n'),
        action: jobId
          ? `Move to ${tables.jobs.get(jobId).title}`
          : 'Keep with no job',
        cancel: 'Decide one by one',
      }));
    for (const other of agreed ? others : []) {
      await fixWith(repairs, other, {jobId});
    }
  };

  const submit = async body => {
    // A second clock is refused because the first was counting the same hours.
    const addsHours = step.op === 'timeEntries.create' && body.endAt;
    if (addsHours && !(await agreesToOverlap({memberId, ...body}))) {
      return;
    }
    await repairs.revise(write.key, stepsFor(body), {replacing});
    onClose();
    showToast('Fixed, and back in the queue');
    showingFailure(() => bringAlong(body.jobId));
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
        <FixField
          key={path}
          op={step.op}
          name={path}
          mayStandAlone={mayHaveNoJob(step)}
        />
      ))}
    </FormSheet>
  );
};
