// One quote, as a screen of its own or beside the list.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {
  ActionSheet,
  Button,
  HeaderButton,
  LoadingState,
  Page,
  Row,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {quotesToBill} from '~domain/quotes/invoiceStart';
import {quoteDatesOf, quoteNotesOf} from '~domain/quotes/quoteWording';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useRelated} from '~hooks/useRecords';
import {BillPaper} from '~screens/billing/BillPaper';
import {QuoteNotices} from './QuoteNotices';
import {QuotePill} from './QuotePill';
import {QuoteSheet} from './QuoteSheets';
import {useDepositStep} from './useDepositStep';
import {useQuoteRecords} from './useQuote';
import {useQuoteActions} from './useQuoteActions';

// By state: the footer's second and main buttons, and the menu. An accepted quote's main one follows its job.
const OFFERED = {
  draft: {
    beside: 'edit',
    main: 'email',
    menu: ['sign', 'accept', 'markSent', 'share', 'remove'],
  },
  sent: {beside: 'share', main: 'answer', menu: ['email', 'revise']},
  expired: {beside: 'answer', main: 'revise', menu: ['share']},
  accepted: {beside: 'share', menu: ['email', 'sign', 'extra', 'decline']},
  declined: {beside: 'share', main: 'revise', menu: ['sign', 'accept']},
  replaced: {beside: 'share', menu: []},
};
const READ_ONLY = {beside: 'share', menu: []};
const ANSWERS = ['sign', 'accept', 'decline'];

const buttonOf = ({label, onPress}) => ({label, onPress});

const useActionsOn = (quote, {open, onDeleted}) => {
  const {navigate} = useNavigation();
  const {share, markSent, markAccepted, deleteDraft} = useQuoteActions();
  const {id, jobId} = quote;
  const write = params => () => navigate('QuoteEditor', params);
  return {
    edit: {label: 'Edit', onPress: write({id})},
    share: {label: 'Share PDF', icon: Share, onPress: () => share(id)},
    email: {
      label: quote.delivery ? 'Email again' : 'Email to customer',
      icon: Mail,
      onPress: () => open('email'),
    },
    markSent: {
      label: 'Mark sent',
      detail: 'When you hand it over yourself',
      icon: Send,
      onPress: () => markSent(quote),
    },
    answer: {label: 'Record answer', onPress: () => open('answer')},
    sign: !quote.answer?.signature && {
      label: 'Customer signs now',
      detail: 'With a finger, on this screen',
      icon: Signature,
      onPress: () => open('sign'),
    },
    accept: {
      label: 'Mark accepted',
      detail: 'They said yes another way',
      icon: Check,
      onPress: () => markAccepted(quote),
    },
    decline: {label: 'Mark declined', icon: X, onPress: () => open('decline')},
    revise: {
      label: 'Revise',
      detail: 'A new version that replaces this one',
      icon: FilePen,
      onPress: write({id}),
    },
    extra: {
      label: 'Quote extra work',
      detail: 'A change order, on top of this one',
      icon: FilePlus,
      onPress: write({jobId}),
    },
    remove: {
      label: 'Delete draft',
      icon: Trash,
      danger: true,
      onPress: async () => (await deleteDraft(quote)) && onDeleted(),
    },
  };
};

const useStepAfterYes = (quote, job) => {
  const {navigate} = useNavigation();
  const {jobId} = quote;
  const deposit = useDepositStep(job);
  const isToBill = quotesToBill(
    useRelated('quotes', 'jobId', jobId),
    useRelated('invoices', 'jobId', jobId),
  ).includes(quote);
  if (!isToBill || !job || job.status === 'cancelled') {
    return null;
  }
  const [label, screen] =
    job.status === 'lead'
      ? ['Book a visit', 'VisitForm']
      : ['Write the invoice', 'InvoiceEditor'];
  return deposit
    ? {...deposit, label: 'Invoice deposit'}
    : {label, onPress: () => navigate(screen, {jobId})};
};

const HeldQuote = ({quote, onDeleted}) => {
  const {day} = useLocalWords();
  const {navigate} = useNavigation();
  const records = useQuoteRecords(quote);
  const {parties, state, customer, job} = records;
  const editable = useAccount().canChange('billing');
  const money = useMoney();
  const [sheet, setSheet] = useState(null);
  const actions = useActionsOn(quote, {open: setSheet, onDeleted});
  const afterYes = useStepAfterYes(quote, job);
  if (!parties) {
    return (
      <Page title="Quote">
        <LoadingState />
      </Page>
    );
  }
  const offered = editable ? OFFERED[state] : READ_ONLY;
  const named = names => names.map(name => actions[name]).filter(Boolean);
  const main = actions[offered.main] ?? (editable && afterYes);
  const close = () => setSheet(null);
  const title = quote.number ?? (state === 'draft' ? 'Draft quote' : 'Quote');

  return (
    <Page
      title={title}
      subtitle={`${money(quote.total)} · ${parties.customer.name}`}
      maxWidth={720}
      actions={
        offered.menu.length > 0 && (
          <HeaderButton
            icon={Ellipsis}
            label="Quote actions"
            onPress={() => setSheet('menu')}
          />
        )
      }
      footer={
        <Row wrap align="stretch">
          <Button
            grow
            variant={main ? 'outline' : 'primary'}
            {...buttonOf(actions[offered.beside])}
          />
          {!!main && <Button grow variant="main" {...buttonOf(main)} />}
        </Row>
      }>
      <QuoteNotices
        records={records}
        onEmail={editable && actions.email.onPress}
      />
      <BillPaper
        label="Quote"
        addressee="For"
        bill={quote}
        parties={parties}
        pill={<QuotePill {...{quote, state}} />}
        dates={quoteDatesOf(quote, day)}
        notes={quoteNotesOf(quote, {money})}
        onOpenCustomer={
          customer && (() => navigate('Customer', {id: customer.id}))
        }
        onOpenJob={job && (() => navigate('Job', {id: job.id}))}
      />
      <ActionSheet
        open={sheet === 'menu'}
        title={title}
        actions={named(offered.menu)}
        onClose={close}
      />
      <ActionSheet
        open={sheet === 'answer'}
        title="What did they say?"
        actions={named(ANSWERS)}
        onClose={close}
      />
      {['email', 'sign', 'decline'].includes(sheet) && (
        <QuoteSheet to={sheet} quote={quote} onClose={close} />
      )}
    </Page>
  );
};

export const QuoteView = ({id, onDeleted}) => {
  const found = useRecordOrFetch('quotes', id);
  return found.record ? (
    <HeldQuote key={id} quote={found.record} onDeleted={onDeleted} />
  ) : (
    <MissingRecord title="Quote" {...found} />
  );
};

export const QuotePage = ({route, navigation}) => (
  <QuoteView id={route.params.id} onDeleted={navigation.goBack} />
);
