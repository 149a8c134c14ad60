// Corrects refused work, as its author last saw it, and sends it again.
import {
  Banner,
  FormSheet,
  showToast,
  Text,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {sumRowsOf} from '~domain/billing/invoiceWording';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useTables} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {leftOffBullets} from '~utils/leftOffWording';
import {useOverlapQuestion} from '~screens/time/useOverlapQuestion';
import {wordsFor} from '~utils/writeWording';
import {FixField} from './FixField';

const InvoiceAsItStands = ({invoice, seenTotal}) => {
  const money = useMoney();
  return (
    <TitledCard title="As it stands now">
      {invoice.lines.map(({id, qty, description, lineTotal}) => (
        <ValueLine
          key={id}
          label={`${qty} × ${description}`}
          value={money(lineTotal)}
        />
      ))}
      {sumRowsOf(invoice)
        .slice(1)
        .map(({label, amount}) => (
          <ValueLine key={label} label={label} value={money(amount)} />
        ))}
      <ValueLine strong label="Total" value={money(invoice.total)} />
      {seenTotal !== invoice.total && (
        <ValueLine label="When you sent it" value={money(seenTotal)} />
      )}
    </TitledCard>
  );
};

// `onFixed(others, jobId)` is given the other work that could follow it.
export const FixSheet = ({piece, onFixed, onClose}) => {
  const rescue = useRescue();
  const askAboutOverlaps = useOverlapQuestion();
  const {memberId} = useAccount();
  const tables = useTables();
  const money = useMoney();
  const {key, write, step} = piece;
  const {
    paths,
    initialValues,
    schema,
    prepare,
    mayStandAlone,
    invoice,
    leftOff,
  } = rescue.formFor(piece);

  const submit = async body => {
    // A second clock is refused because the first was counting the same hours.
    const addsHours = step.op === 'timeEntries.create' && body.endAt;
    const accepted = addsHours
      ? await askAboutOverlaps({id: step.id, memberId, ...body})
      : {};
    if (!accepted) {
      return false;
    }
    const others = rescue.othersLike(key, body.jobId);
    const known = rescue.list().map(each => each.key);
    await rescue.fix(key, {...body, ...accepted});
    onClose();
    showToast(
      rescue.list().every(each => known.includes(each.key))
        ? 'Fixed, and back in the queue'
        : 'Part of it is back in the queue. The rest needs your decision',
    );
    onFixed(others, body.jobId ?? null);
  };

  return (
    <FormSheet
      {...{initialValues, schema, prepare}}
      title="Fix"
      subtitle={wordsFor(write, tables).title}
      submitLabel={
        invoice ? `Send at ${money(invoice.total)}` : 'Save and send'
      }
      onSubmit={submit}
      onClose={onClose}>
      <Banner message={write.refusal.message} />
      {leftOff?.length > 0 && (
        <TitledCard title="These lines come off">
          <Text>{leftOffBullets(leftOff)}</Text>
        </TitledCard>
      )}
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
          mayStandAlone={mayStandAlone}
        />
      ))}
    </FormSheet>
  );
};
