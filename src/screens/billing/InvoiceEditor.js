// Writes a new invoice or changes a draft. Every action saves the draft first, so backing out loses nothing.
import {memo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import {
  Banner,
  BlankState,
  confirmAction,
  FormPart,
  Page,
  showingFailure,
  showToast,
  useForm,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {dueDateFault} from '~domain/billing/dates';
import {billedOf, quoteBilledOf} from '~domain/billing/invoicing';
import {keptVersionOf} from '~domain/billing/keptVersion';
import {isPositive} from '~domain/money/money';
import {fieldRefusal} from '~domain/refusals';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useReadTables, useRecord, useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {
  EarlierInvoices,
  isFromQuotes,
  LaterQuotes,
  useTypedInvoice,
  WithdrawnQuotes,
} from '~screens/quotes/QuotedWork';
import {leftOffQuestion} from '~utils/leftOffWording';
import {deleteStep} from '~utils/steps';
import {EmailInvoiceSheet} from './EmailInvoiceSheet';
import {JobChoice, TERMS_FIELDS, TermsFields} from './InvoiceFields';
import {draftValues, newInvoiceValues} from './invoiceForm';
import {BillFormPage} from './lines/BillFormPage';
import {billSchemaFor, isBlankLine} from './lines/billValues';
import {LineFields} from './lines/LineFields';
import {SumsFields} from './lines/SumsFields';
import {useBillDraft, useOpenedBill} from './lines/useBillDraft';
import {NoInvoiceNeeded} from './NoInvoiceNeeded';
import {useInvoiceActions} from './useInvoiceActions';
import {useSharePdf} from './useInvoicePdf';
import {AddUnbilledWork} from './work/AddUnbilledWork';
import {ChangedWork} from './work/ChangedWork';
import {useTracksWork} from './work/useUnbilledWork';

const SCHEMA = billSchemaFor('invoices');

const OTHER_ACTIONS = [
  {label: 'Share PDF', icon: Share, intent: 'share'},
  {label: 'Mark sent', icon: Check, intent: 'markSent'},
];

const SNUG = {marginVertical: -8};

const QuoteNote = memo(({jobId}) => {
  const money = useMoney();
  const job = useRecord('jobs', jobId);
  const invoices = useRelated('invoices', 'jobId', jobId);
  const quoted =
    isPositive(job?.quotedAmount ?? 0) &&
    ` of the ${money(job.quotedAmount)} quote`;
  const billed = quoted ? quoteBilledOf(invoices) : billedOf(invoices);
  return (
    isPositive(billed) && (
      <Banner
        tone="info"
        message={`${money(billed)}${quoted || ''} is already invoiced, before tax.`}
      />
    )
  );
});

const SentMeanwhile = ({invoice: {number, status, total}}) => {
  const money = useMoney();
  const name = number ? ` as ${number}` : '';
  const next =
    status === 'void'
      ? 'It is now void.'
      : 'Void it before you bill the same work again.';
  return (
    <Banner
      icon={Lock}
      message={`This draft was sent meanwhile${name}, for ${money(total)}. ${next}`}
    />
  );
};

const DraftFields = ({choosesJob, draftId}) => {
  const navigation = useNavigation();
  const {values} = useForm();
  const invoiceOf = useTypedInvoice();
  const job = useRecord('jobs', values.jobId);
  const customer = useRecord('customers', job?.customerId);
  return (
    <>
      {choosesJob && (
        <FormPart names={['jobId']}>
          <JobChoice />
        </FormPart>
      )}
      {isFromQuotes(values) ? (
        <>
          <WithdrawnQuotes />
          <LaterQuotes />
        </>
      ) : (
        <QuoteNote jobId={values.jobId} />
      )}
      <LineFields>
        <AddUnbilledWork draftId={draftId} jobTitle={job?.title} />
      </LineFields>
      {!draftId && (
        <NoInvoiceNeeded
          jobId={values.jobId}
          style={SNUG}
          onDone={navigation.goBack}
        />
      )}
      {isFromQuotes(values) && <EarlierInvoices />}
      <SumsFields bill={invoiceOf(values)} customer={customer} />
      <FormPart names={TERMS_FIELDS}>
        <TermsFields customer={customer} />
      </FormPart>
    </>
  );
};

const DraftForm = ({draft, job, asked}) => {
  const readTables = useReadTables();
  const save = useSave();
  const sharePdf = useSharePdf();
  const {markSent} = useInvoiceActions();
  const invoiceOf = useTypedInvoice();
  const today = useToday();
  const tracksWork = useTracksWork();
  const {customerId} = useRecord('jobs', job?.id) ?? job ?? {};
  const customer = useRecord('customers', customerId);
  const {draftId, current, stored, wasSent, saveDraft, showSaved} =
    useBillDraft('invoices', draft, draftValues);
  const [opening] = useState(() =>
    draft
      ? draftValues(draft)
      : newInvoiceValues(job, readTables(), {...asked, tracksWork}),
  );
  const [emailing, setEmailing] = useState(null);

  const keepAsDraft = async (values, form) => {
    const lines = values.lines.filter(line => !isBlankLine(line));
    const {draft: kept, leftOff} = keptVersionOf(
      {...values, lines},
      current,
      readTables(),
    );
    if (leftOff.length && !(await confirmAction(leftOffQuestion(leftOff)))) {
      return;
    }
    const {id} = await saveDraft(kept, form);
    showToast('Kept as a new draft');
    showSaved(id);
  };

  // A new invoice for nothing, which was saved only to be sent, is not left behind as a draft.
  const backOut = ({id, lines, subtotal}) =>
    !draft &&
    lines.length === 1 &&
    !isPositive(subtotal) &&
    readTables().invoices.get(id)?.status === 'draft' &&
    save(deleteStep('invoices', id));

  const submit = async (values, {intent, ...form}) => {
    // A draft that someone deleted meanwhile still corrects the same invoice.
    const links = {correctsInvoiceId: draft?.correctsInvoiceId};
    const saved = await saveDraft(values, form, links);
    const {id} = saved;
    // Sending is refused if someone else's edit has made it another total.
    const {tax, total} = invoiceOf(values);
    const seen = {...saved, tax, total};
    const dateFault = dueDateFault(values, today);
    if (intent === 'draft') {
      showToast('Draft saved');
      showSaved(id);
    } else if (intent === 'share') {
      await sharePdf(id);
    } else if (dateFault) {
      throw fieldRefusal('dueDate', dateFault);
    } else if (intent !== 'markSent') {
      setEmailing(seen);
    } else if (await markSent(seen)) {
      showSaved(id);
    } else {
      await backOut(seen);
    }
  };

  return (
    <BillFormPage
      title={draft ? 'Edit draft' : 'New invoice'}
      subtitle={job && [customer?.name, job.title].filter(Boolean).join(' · ')}
      initialValues={opening}
      stored={stored}
      schema={SCHEMA}
      submitLabel="Email to customer"
      otherActions={OTHER_ACTIONS}
      totalOf={values => invoiceOf(values).total}
      onSubmit={submit}
      {...(wasSent && {
        title: 'Already sent',
        submitLabel: 'Keep as a new draft',
        actions: null,
        otherActions: [],
        summary: <SentMeanwhile invoice={current} />,
        onSubmit: keepAsDraft,
      })}>
      {draft && !wasSent && <ChangedWork draft={current ?? draft} />}
      <DraftFields choosesJob={!job} draftId={current?.id} />
      {emailing && (
        <EmailInvoiceSheet
          invoice={emailing}
          onClose={() => {
            setEmailing(null);
            showingFailure(() => backOut(emailing));
          }}
          onSent={() => showSaved(draftId)}
        />
      )}
    </BillFormPage>
  );
};

const Locked = ({id}) => {
  const navigation = useNavigation();
  return (
    <Page title="Invoice">
      <BlankState
        icon={Lock}
        title="This invoice has been sent"
        message="It can no longer be edited. Open it to void and correct it."
        action={{
          label: 'Open the invoice',
          onPress: () => navigation.replace('Invoice', {id}),
        }}
      />
    </Page>
  );
};

// Given only a job, it opens that job's draft if there is one, unless `another` is set.
const Opening = ({id, jobId, another, ...asked}) => {
  const {opened, awaited} = useOpenedBill(
    'invoices',
    {id, jobId},
    (invoice, {invoices}) => ({
      draft:
        invoice ??
        (another
          ? null
          : invoices
              .by('jobId', jobId)
              .find(
                ({status, onTopOfQuote}) => status === 'draft' && !onTopOfQuote,
              )),
    }),
  );
  if (!opened) {
    return <MissingRecord title="Invoice" {...awaited} />;
  }
  return opened.draft && opened.draft.status !== 'draft' ? (
    <Locked id={id} />
  ) : (
    <DraftForm {...opened} asked={asked} />
  );
};

export const InvoiceEditor = ({route: {params}}) => (
  <Opening key={JSON.stringify(params)} {...params} />
);
