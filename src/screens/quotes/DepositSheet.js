// Asks how large a deposit is to be, and opens its invoice.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {afterClosing, FormSheet, ValueLine} from '~components/kit';
import {totalsOf} from '~domain/billing/pricing';
import {compareAmounts, isPositive} from '~domain/money/money';
import {depositInvoiceFor} from '~domain/quotes/invoiceStart';
import {schemaOf} from '~domain/records/operations';
import {fieldRefusal} from '~domain/refusals';
import {useMoney} from '~hooks/useMoney';
import {useTables} from '~hooks/useRecords';
import {readable} from '~screens/billing/lines/billValues';
import {ShareField} from '~screens/billing/lines/ShareField';
import {depositRoomOn} from './depositStart';

const SCHEMA = schemaOf('quotes.create').pick(['depositPct', 'depositAmount']);

export const useDepositRoom = job => {
  const tables = useTables();
  return useMemo(() => depositRoomOn(job, tables), [job, tables]);
};

export const DepositSheet = ({job, room: {quotes, total, left}, onClose}) => {
  const {navigate} = useNavigation();
  const money = useMoney();
  const totalOf = ({depositPct, depositAmount}) =>
    readable(depositAmount) ??
    totalsOf({
      ...depositInvoiceFor(quotes, {depositPct: readable(depositPct)}),
      currency: quotes[0].currency,
    }).total;

  const submit = values => {
    const name = values.depositAmount ? 'depositAmount' : 'depositPct';
    const asked = totalOf(values);
    if (!isPositive(asked) || compareAmounts(asked, left) > 0) {
      throw fieldRefusal(name, `Enter a deposit of up to ${money(left)}.`);
    }
    onClose();
    afterClosing(() =>
      navigate('InvoiceEditor', {
        jobId: job.id,
        another: 'yes',
        [name]: values[name],
      }),
    );
  };

  return (
    <FormSheet
      title="Invoice a deposit"
      subtitle={`Of ${money(total)}, with tax`}
      initialValues={{depositPct: '', depositAmount: ''}}
      schema={SCHEMA}
      submitLabel="Write the invoice"
      onSubmit={submit}
      onClose={onClose}>
      {({values}) => (
        <>
          <ShareField of="deposit" label="Deposit" autoFocus submitOnEnter />
          <ValueLine strong label="To pay now" value={money(totalOf(values))} />
        </>
      )}
    </FormSheet>
  );
};
