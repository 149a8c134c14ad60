// Writes a new quote or a revision, or changes a draft. Every action saves the draft first.
import {useState} from 'react';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import Signature from 'lucide-react-native/icons/signature';
import {Banner, showToast} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {revisionOf} from '~domain/quotes/standing';
import {expiryFault} from '~domain/records/quotes/sending';
import {fieldRefusal} from '~domain/refusals';
import {useToday} from '~hooks/useNow';
import {useBusiness, useReadTables, useRecord} from '~hooks/useRecords';
import {BillFormPage} from '~screens/billing/lines/BillFormPage';
import {billOf, billSchemaFor} from '~screens/billing/lines/billValues';
import {useBillDraft, useOpenedBill} from '~screens/billing/lines/useBillDraft';
import {QuoteFields} from './QuoteFields';
import {newQuoteValues, quoteValuesOf} from './quoteForm';
import {QuoteSheet} from './QuoteSheets';
import {useQuoteActions} from './useQuoteActions';

const SCHEMA = billSchemaFor('quotes');

const OTHER_ACTIONS = [
  {label: 'Customer signs now', icon: Signature, intent: 'sign'},
  {label: 'Share PDF', icon: Share, intent: 'share'},
  {label: 'Mark sent', icon: Send, intent: 'markSent'},
];

const QuoteForm = ({draft, revised, job}) => {
  const readTables = useReadTables();
  const {share, markSent} = useQuoteActions();
  const {currency} = useBusiness();
  const today = useToday();
  const customer = useRecord('customers', job?.customerId);
  const {draftId, current, stored, wasSent, saveDraft, showSaved} =
    useBillDraft('quotes', draft, quoteValuesOf);
  const [opening] = useState(() =>
    draft ? quoteValuesOf(draft) : newQuoteValues({job, revised}, readTables()),
  );
  const [sheet, setSheet] = useState(null);

  const submit = async (values, {intent, ...form}) => {
    // A draft that someone sent meanwhile is revised.
    const revisesQuoteId = current?.id ?? revised?.id ?? draft?.revisesQuoteId;
    const saved = await saveDraft(values, form, {revisesQuoteId});
    const {id} = saved;
    // Sending is refused if someone else's edit has made it another total.
    const {total} = billOf(values, currency);
    const seen = {...saved, total};
    const dateFault = expiryFault(values, today);
    if (intent === 'draft') {
      showToast('Draft saved');
      showSaved(id);
    } else if (intent === 'share') {
      await share(id);
    } else if (dateFault) {
      throw fieldRefusal('validUntil', dateFault);
    } else if (intent !== 'markSent') {
      setSheet({to: intent === 'sign' ? 'sign' : 'email', quote: seen});
    } else if (await markSent(seen)) {
      showSaved(id);
    }
  };

  const newTitle = revised
    ? `Revise ${revised.number ?? 'quote'}`
    : 'New quote';
  return (
    <BillFormPage
      title={draft ? 'Edit quote' : newTitle}
      subtitle={job && [customer?.name, job.title].filter(Boolean).join(' · ')}
      initialValues={opening}
      stored={stored}
      schema={SCHEMA}
      submitLabel="Email to customer"
      otherActions={OTHER_ACTIONS}
      totalOf={values => billOf(values, currency).total}
      summary={
        wasSent &&
        !sheet && (
          <Banner
            icon={Lock}
            message={`This was sent meanwhile${current.number ? ` as ${current.number}` : ''}. Your version will be a revision of it.`}
          />
        )
      }
      onSubmit={submit}>
      {() => (
        <>
          <QuoteFields choosesJob={!job} />
          {sheet && (
            <QuoteSheet
              {...sheet}
              onClose={() => setSheet(null)}
              onDone={() => showSaved(draftId)}
            />
          )}
        </>
      )}
    </BillFormPage>
  );
};

// A sent quote opens as its revision, which may already be in draft.
const startFrom = (quote, {quotes}) => {
  if (!quote || quote.status === 'draft') {
    return {draft: quote};
  }
  const drafts = quotes.by('jobId', quote.jobId).filter(({sentAt}) => !sentAt);
  const draft = revisionOf(quote, drafts);
  return draft ? {draft} : {revised: quote};
};

const Opening = params => {
  const {opened, awaited} = useOpenedBill('quotes', params, startFrom);
  return opened ? (
    <QuoteForm {...opened} />
  ) : (
    <MissingRecord title="Quote" {...awaited} />
  );
};

export const QuoteEditor = ({route: {params}}) => (
  <Opening key={JSON.stringify(params)} {...params} />
);
