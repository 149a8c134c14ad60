// Payments and their refunds, with the ways to correct each one.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Undo from 'lucide-react-native/icons/undo-2';
import {
  Button,
  Fact,
  ListRow,
  PickerPanel,
  Row,
  Stack,
  TitledCard,
  UnsentPill,
  showToast,
} from '~components/kit';
import {describePayment} from '~domain/billing/invoiceWording';
import {inDateOrder, leftOfPayment} from '~domain/billing/invoicing';
import {isPositive} from '~domain/money/money';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord, useRelated} from '~hooks/useRecords';
import {useInvoiceOptions} from './useInvoiceOptions';
import {usePaymentActions} from './usePaymentActions';

const FlaggedActions = ({payment, invoice, onRefund}) => {
  const money = useMoney();
  const {move, remove} = usePaymentActions();
  const [picking, setPicking] = useState(false);
  const options = useInvoiceOptions(invoice);
  const pick = () =>
    options.length
      ? setPicking(true)
      : showToast(
          'Send this customer another invoice first, then move the payment to it.',
        );
  return (
    <Row>
      {!isPositive(payment.refunded) && (
        <Button
          grow
          variant="dangerOutline"
          label="Delete"
          onPress={() => remove(payment)}
        />
      )}
      <Button grow variant="outline" label="Refund" onPress={onRefund} />
      <Button grow label="Move" onPress={pick} />
      {picking && (
        <PickerPanel
          title={`Move ${money(leftOfPayment(payment))} to`}
          options={options}
          onChange={id =>
            move(payment, options.find(({value}) => value === id).target)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
};

const RefundRow = ({refund, onPress}) => {
  const money = useMoney();
  const words = useLocalWords();
  const unsent = useIsUnsent(refund.id);
  const {amount, stillOwed, reason} = refund;
  return (
    <ListRow
      icon={Undo}
      title={`${stillOwed ? 'Returned' : 'Refunded'} ${money(amount)}`}
      subtitle={[
        describePayment(refund, words),
        stillOwed && 'Owed again',
        reason,
      ]
        .filter(Boolean)
        .join(' · ')}
      right={unsent && <UnsentPill />}
      onPress={onPress}
    />
  );
};

const PaymentRow = ({payment, showInvoice}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const editable = useAccount().canChange('billing');
  const unsent = useIsUnsent(payment.id);
  const words = useLocalWords();
  const {id, invoiceId, flagged} = payment;
  const invoice = useRecord('invoices', invoiceId);
  const refunds = useRelated('refunds', 'paymentId', id);
  const openRefund = more =>
    navigation.navigate('RefundForm', {paymentId: id, ...more});
  return (
    <Stack gap={6}>
      <ListRow
        title={money(payment.amount)}
        subtitle={[
          showInvoice && invoice?.number,
          describePayment(payment, words),
        ]
          .filter(Boolean)
          .join(' · ')}
        right={unsent && <UnsentPill />}
        onPress={
          editable
            ? () => navigation.navigate('PaymentForm', {invoiceId, id})
            : undefined
        }>
        <Fact icon={Flag} color="warning">
          {flagged &&
            'On a void invoice. It counts as revenue until it is refunded.'}
        </Fact>
      </ListRow>
      {inDateOrder(refunds).map(refund => (
        <RefundRow
          key={refund.id}
          refund={refund}
          onPress={editable ? () => openRefund({id: refund.id}) : undefined}
        />
      ))}
      {flagged && editable && invoice ? (
        <FlaggedActions {...{payment, invoice}} onRefund={() => openRefund()} />
      ) : (
        <Row>
          <Button
            grow
            variant="outline"
            label="View receipt"
            onPress={() => navigation.navigate('Receipt', {id})}
          />
          {editable && isPositive(leftOfPayment(payment)) && (
            <Button
              grow
              variant="outline"
              label="Refund"
              onPress={() => openRefund()}
            />
          )}
        </Row>
      )}
    </Stack>
  );
};

export const PaymentsCard = ({payments, showInvoice}) =>
  payments.length > 0 && (
    <TitledCard title="Payments" gap={4}>
      {inDateOrder(payments).map(payment => (
        <PaymentRow key={payment.id} {...{payment, showInvoice}} />
      ))}
    </TitledCard>
  );
