// Moving and deleting a payment.
import {fitPayments, leftOfPayment} from '~domain/billing/invoicing';
import {isPositive, subtract} from '~domain/money/money';
import {useAlterations} from '~hooks/useAlterations';
import {useMoney} from '~hooks/useMoney';
import {useSave} from '~hooks/useSave';
import {confirmAction, showingFailure, showToast} from '~utils/notices';
import {deleteStep} from '~utils/steps';
import {movedPayments, moveSteps} from './billingSteps';

export const usePaymentActions = () => {
  const save = useSave();
  const money = useMoney();
  const {describe, agreesTo} = useAlterations();

  const move = (payment, target) =>
    showingFailure(async () => {
      const moves = fitPayments([payment], target.balance);
      const [{amount}] = moves;
      const rest = subtract(leftOfPayment(payment), amount);
      const agreed =
        !isPositive(rest) ||
        (await confirmAction({
          title: 'Move part of it?',
          message: `Only ${money(amount)} is due on that invoice. The other ${money(rest)} stays here.`,
          action: `Move ${money(amount)}`,
        }));
      if (
        agreed &&
        (await agreesTo('payments', ...movedPayments(moves, target.id)))
      ) {
        await save(moveSteps(moves, target.id));
        showToast(`${money(amount)} moved`);
      }
    });

  const remove = async payment => {
    const agreed = await confirmAction({
      title: `Delete this ${money(payment.amount)} payment?`,
      message: `${describe('payments', [payment], []) || 'It leaves your revenue.'} Delete it only if it was recorded by mistake. If you gave the money back, record a refund instead.`,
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
