// Sending, voiding and deleting an invoice, each with the question that it needs.
import {voidsBehind} from '~domain/billing/corrections';
import {fitPayments, leftOfPayment} from '~domain/billing/invoicing';
import {subtract, sumAmounts, sumField, ZERO} from '~domain/money/money';
import {useAlterations} from '~hooks/useAlterations';
import {useDevice} from '~hooks/useDevice';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {askChoice, confirmAction, showToast} from '~utils/notices';
import {actionStep, deleteStep, updateStep} from '~utils/steps';
import {
  correctionStep,
  movedPayments,
  moveSteps,
  sendingOf,
  sendStep,
  waiveStep,
} from './billingSteps';
import {MoreToCome} from './MoreToCome';

// Gives `waive(job)`, which marks it as needing no more invoices.
export const useWaive = () => {
  const {cache} = useDevice();
  const save = useSave();
  return job => save(waiveStep(job, cache.get().serverSchema));
};

export const useWaiveWithUndo = () => {
  const waive = useWaive();
  const save = useSave();
  return async job => {
    await waive(job);
    const undo = updateStep('jobs', job.id, {noInvoiceNeeded: false});
    showToast('Marked as needing no invoice', {
      action: {label: 'Undo', onPress: () => save(undo)},
    });
  };
};

// Gives `readSending(invoice)`. Call it as the question opens, so that later changes refuse the send.
export const useReadSending = () => {
  const {cache} = useDevice();
  const readTables = useReadTables();
  return invoice => sendingOf(invoice, readTables(), cache.get().serverSchema);
};

// Gives `send(sending, {email, message, report, keepAddress})`, which resolves to false when the user backs out.
export const useSendInvoice = () => {
  const readTables = useReadTables();
  const save = useSave();
  const money = useMoney();
  const {describe} = useAlterations();

  // The steps that bring a void invoice's payments across, or null to stop.
  const askAboutPayments = async draft => {
    const {invoices, payments} = readTables();
    const voids = voidsBehind(draft, invoices.all).filter(({id}) =>
      payments.by('invoiceId', id).some(({flagged}) => flagged),
    );
    const held = voids.flatMap(({id}) => payments.by('invoiceId', id));
    const moves = fitPayments(held, draft.total);
    if (!moves.length) {
      return [];
    }
    const paid = sumAmounts(held.map(leftOfPayment));
    const moved = sumField(moves, 'amount');
    const over = subtract(paid, moved);
    const nameOf = ({number, customerId, frozen}) =>
      `${number ?? 'a void invoice'}${customerId === draft.customerId ? '' : ` by ${frozen.customer.name}`}`;
    const choice = await askChoice({
      title: 'Move the payments?',
      message: [
        `${money(paid)} was paid on ${voids.map(nameOf).join(' and ')}.`,
        over !== ZERO &&
          `This invoice can take ${money(moved)}, and the other ${money(over)} stays flagged there.`,
        describe('payments', ...movedPayments(moves, draft.id)),
      ]
        .filter(Boolean)
        .join(' '),
      choices: [
        {label: `Move ${money(moved)}`, value: 'move', variant: 'primary'},
        {label: 'Send without moving', value: 'leave', variant: 'outline'},
      ],
    });
    return choice && (choice === 'move' ? moveSteps(moves, draft.id) : []);
  };

  return async (sending, {keepAddress, ...mail} = {}) => {
    const {invoice} = sending;
    const moves =
      invoice.status === 'draft' ? await askAboutPayments(invoice) : [];
    if (!moves) {
      return false;
    }
    await save([
      keepAddress &&
        updateStep('customers', invoice.customerId, {email: mail.email}),
      sendStep(sending, mail.email, mail),
      ...moves,
    ]);
    return true;
  };
};

export const useInvoiceActions = () => {
  const save = useSave();
  const send = useSendInvoice();
  const readSending = useReadSending();
  const today = useToday();
  const money = useMoney();
  const readTables = useReadTables();

  const markSent = async invoice => {
    const sending = readSending(invoice);
    let {isDeposit} = sending;
    const agreed = await confirmAction({
      title: `Send for ${money(invoice.total)}?`,
      message:
        'It gets its number and can no longer be edited. Nothing is emailed.',
      extra: sending.rest && (
        <MoreToCome
          rest={sending.rest}
          money={money}
          onChange={value => {
            isDeposit = value;
          }}
        />
      ),
      action: 'Mark sent',
    });
    return agreed && send({...sending, isDeposit});
  };

  const agreesToVoid = (invoice, action, next) => {
    const payments = readTables().payments.by('invoiceId', invoice.id);
    const kept = sumAmounts(payments.map(leftOfPayment));
    return confirmAction({
      title: `Void ${invoice.number ?? 'this invoice'}?`,
      message: [
        'Nothing will be owed on it. This cannot be undone.',
        kept !== ZERO &&
          `The ${money(kept)} already paid is kept, for you to move or refund.`,
        next,
      ]
        .filter(Boolean)
        .join(' '),
      action,
      danger: true,
    });
  };

  const makeVoid = async invoice => {
    if (await agreesToVoid(invoice, 'Void invoice')) {
      await save(actionStep('invoices.void', invoice.id));
    }
  };

  // Gives the id of the copy, or null.
  const correct = async invoice => {
    const standing = invoice.status !== 'void';
    if (
      standing &&
      !(await agreesToVoid(
        invoice,
        'Void and correct',
        'A copy opens as a draft.',
      ))
    ) {
      return null;
    }
    const copy = correctionStep(invoice, today);
    await save([standing && actionStep('invoices.void', invoice.id), copy]);
    return copy.id;
  };

  const deleteDraft = async invoice => {
    const agreed = await confirmAction({
      title: 'Delete this draft?',
      message: `Its lines, for ${money(invoice.total)}, will be lost.`,
      action: 'Delete',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep('invoices', invoice.id));
      showToast('Draft deleted');
    }
    return agreed;
  };

  return {markSent, makeVoid, correct, deleteDraft};
};
