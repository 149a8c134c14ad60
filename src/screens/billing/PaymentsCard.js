// Payments, with the ways to correct each one.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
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
import {inDateOrder} from '~domain/billing/invoicing';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {useInvoiceOptions} from './useInvoiceOptions';
import {usePaymentActions} from './usePaymentActions';

const FlaggedActions = ({payment, invoice}) => {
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
      <Button
        grow
        variant="dangerOutline"
        label="Delete"
        onPress={() => remove(payment)}
      />
      <Button grow label="Move" onPress={pick} />
      {picking && (
        <PickerPanel
          title={`Move ${money(payment.amount)} to`}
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

const PaymentRow = ({payment, showInvoice}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const editable = useAccount().canChange('billing');
  const unsent = useIsUnsent(payment.id);
  const words = useLocalWords();
  const {id, invoiceId, flagged} = payment;
  const invoice = useRecord('invoices', invoiceId);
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
            'On a void invoice. It counts as revenue until it is deleted.'}
        </Fact>
      </ListRow>
      {flagged && editable && invoice && (
        <FlaggedActions {...{payment, invoice}} />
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
