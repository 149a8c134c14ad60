// In the editor of an invoice that starts from quotes: what it takes off, and quotes accepted or declined since.
import {useCallback} from 'react';
import {
  Banner,
  showToast,
  SwitchRow,
  TitledCard,
  useForm,
  useSharedField,
} from '~components/kit';
import {
  deductionFor,
  invoicedBeforeOf,
  ownTotalsOf,
  standingFor,
} from '~domain/billing/invoicedBefore';
import {givenBackOf, stillCounts} from '~domain/billing/invoicing';
import {isPositive} from '~domain/money/money';
import {
  openToDeduct,
  quotesToBill,
  withdrawnQuotesOn,
  withQuoteAdded,
} from '~domain/quotes/invoiceStart';
import {oldestFirst} from '~domain/quotes/standing';
import {withQuoteRemoved} from '~domain/quotes/takingOff';
import {firstFew} from '~domain/records/lists';
import {useMoney} from '~hooks/useMoney';
import {useBusiness, useRelated, useTable} from '~hooks/useRecords';
import {
  billOf,
  billValuesOf,
  editorLine,
  readable,
} from '~screens/billing/lines/billValues';
import {countOf} from '~utils/countOf';

export const isFromQuotes = ({quoteIds, deductedIds}) =>
  quoteIds.length + deductedIds.length > 0;

// Gives `invoiceOf(values)`: the invoice as typed so far, less what was invoiced before.
export const useTypedInvoice = () => {
  const {currency} = useBusiness();
  const invoices = useTable('invoices');
  return useCallback(
    values => {
      const whole = billOf(values, currency);
      if (!values.deductedIds.length) {
        return whole;
      }
      const earlier = invoices.by('jobId', values.jobId);
      const invoicedBefore = invoicedBeforeOf(values.deductedIds, earlier);
      const bill = {...whole, invoicedBefore};
      return {...bill, ...ownTotalsOf(bill)};
    },
    [currency, invoices],
  );
};

const useJobBills = () => {
  const {jobId} = useForm().values;
  return [
    useRelated('quotes', 'jobId', jobId),
    useRelated('invoices', 'jobId', jobId),
  ];
};

export const LaterQuotes = () => {
  const {values, setValues} = useForm();
  const money = useMoney();
  const {currency} = useBusiness();
  const [quotes, invoices] = useJobBills();
  const add = quote => {
    const {quoteIds, taxRatePct} = values;
    const typed = billOf(values, currency);
    const lines = values.lines.map((line, at) => ({
      ...line,
      lineTotal: typed.lines[at].lineTotal,
      taxable: typed.lines[at].taxable,
    }));
    const listed = oldestFirst(quotes).filter(({id}) => quoteIds.includes(id));
    const joined = withQuoteAdded({...typed, lines}, listed, quote);
    setValues({
      ...values,
      ...billValuesOf({...joined, taxRatePct}),
      quoteIds: [...quoteIds, quote.id],
    });
  };
  return quotesToBill(quotes, invoices)
    .filter(({id}) => !values.quoteIds.includes(id))
    .map(quote => (
      <Banner
        key={quote.id}
        message={`${quote.number ?? 'A quote'} for ${money(quote.total)} is accepted, and is not on this invoice.`}
        action={{label: 'Add it', onPress: () => add(quote)}}
      />
    ));
};

export const WithdrawnQuotes = () => {
  const {values, setValues} = useForm();
  const [quotes] = useJobBills();
  const remove = quote => {
    const {fields, unfound} = withQuoteRemoved(
      {...values, discountAmount: readable(values.discountAmount)},
      quote,
      quotes,
    );
    const {lines, discountAmount, quoteIds} = fields;
    setValues({
      ...values,
      lines: lines.length ? lines : [editorLine()],
      discountAmount: discountAmount ?? '',
      quoteIds,
    });
    const count = countOf(values.lines.length - lines.length, 'line');
    const missed = firstFew(unfound, 3, words => `“${words}”`).join(', ');
    showToast(
      missed
        ? `${count} taken off. Not found: ${missed}. Remove any that you reworded`
        : `${count} taken off. Check what is left`,
    );
  };
  return withdrawnQuotesOn(values, quotes).map(quote => (
    <Banner
      key={quote.id}
      message={`${quote.number ?? 'A quote'} is no longer accepted, and is still on this invoice.`}
      action={{label: 'Take it off', onPress: () => remove(quote)}}
    />
  ));
};

const EarlierInvoice = ({invoice, ...props}) => {
  const money = useMoney();
  const {total, isPart} = deductionFor(invoice);
  const back = givenBackOf(useRelated('payments', 'invoiceId', invoice.id));
  const {description} =
    invoice.lines.find(line => !line.work) ?? invoice.lines[0];
  const hint = [
    description.split('\n')[0],
    isPart && 'Without its extra work',
    isPositive(back) && `${money(back)} was refunded`,
    isPositive(invoice.writtenOff) &&
      `${money(invoice.writtenOff)} was written off`,
  ];
  return (
    <SwitchRow
      label={`Take off ${invoice.number ?? 'an invoice'}, ${money(total)}`}
      hint={hint.filter(Boolean).join(' · ')}
      {...props}
    />
  );
};

export const EarlierInvoices = () => {
  const {values, setFieldValue} = useForm();
  const [quotes, invoices] = useJobBills();
  useSharedField('deductedIds', {label: 'Invoiced before'});
  const taken = standingFor(values.deductedIds, invoices);
  const offered = [...new Set([...openToDeduct(quotes, invoices), ...taken])]
    .filter(stillCounts)
    .sort((a, b) => (a.sentAt < b.sentAt ? -1 : 1));
  const choose = (invoice, isOn) =>
    setFieldValue(
      'deductedIds',
      offered
        .filter(each => (each === invoice ? isOn : taken.includes(each)))
        .map(({id}) => id),
    );
  return (
    offered.length > 0 && (
      <TitledCard title="Invoiced before" gap={4}>
        {offered.map(invoice => (
          <EarlierInvoice
            key={invoice.id}
            invoice={invoice}
            value={taken.includes(invoice)}
            onChange={isOn => choose(invoice, isOn)}
          />
        ))}
      </TitledCard>
    )
  );
};
