// Moving and deleting a payment.
import {fitPayments} from '~domain/billing/invoicing';
import {subtract} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {useSave} from '~hooks/useSave';
import {confirmAction, showingFailure, showToast} from '~utils/notices';
import {deleteStep} from '~utils/steps';
import {moveSteps} from './billingSteps';

export const usePaymentActions = () => {
  const save = useSave();
  const money = useMoney();

  const move = (payment, target) =>
    showingFailure(async () => {
      const moves = fitPayments([payment], target.balance);
      const [{amount}] = moves;
      const agreed =
        amount === payment.amount ||
        (await confirmAction({
          title: 'Move part of it?',
          message: `Only ${money(amount)} is due on that invoice. The other ${money(subtract(payment.amount, amount))} stays here.`,
          action: `Move ${money(amount)}`,
        }));
      if (agreed) {
        await save(moveSteps(moves, target.id));
        showToast(`${money(amount)} moved`);
      }
    });

  const remove = async payment => {
    const agreed = await confirmAction({
      title: `Delete this ${money(payment.amount)} payment?`,
      message:
        "It leaves your revenue, and the invoice's history shows who deleted it.",
      action: 'Delete payment',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep('payments', payment.id));
      showToast('Payment deleted');
    }
    return agreed;
  };

  return {move, remove};
};
