// One invoice, as a screen of its own or beside the list.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePen from 'lucide-react-native/icons/file-pen';
import Mail from 'lucide-react-native/icons/mail';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import {
  ActionSheet,
  Button,
  HeaderButton,
  LoadingState,
  Page,
  Row,
  confirmAction,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {replacementsOf} from '~domain/billing/corrections';
import {draftDateFault} from '~domain/billing/dates';
import {amountWordsOf} from '~domain/billing/invoiceWording';
import {isBilled, isUnpaid} from '~domain/billing/invoicing';
import {useAccount} from '~hooks/useAccount';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useTable} from '~hooks/useRecords';
import {WriteOffSheet, WrittenOffNotice} from '~screens/payments/WriteOff';
import {EmailInvoiceSheet} from './EmailInvoiceSheet';
import {InvoiceLog} from './InvoiceLog';
import {InvoiceNotices} from './InvoiceNotices';
import {InvoicePaper} from './InvoicePaper';
import {PaymentsCard} from './PaymentsCard';
import {useInvoiceActions} from './useInvoiceActions';
import {useSharePdf} from './useInvoicePdf';

const HeldInvoice = ({invoice, onDeleted}) => {
  const navigation = useNavigation();
  const records = useInvoiceRecords(invoice);
  const editable = useAccount().canChange('billing');
  const {markSent, makeVoid, correct, deleteDraft} = useInvoiceActions();
  const sharePdf = useSharePdf();
  const money = useMoney();
  const [sheet, setSheet] = useState(null);
  const {id, number, status} = invoice;
  const {parties, payments, customer, job} = records;
  const isDraft = status === 'draft';
  const billed = isBilled(invoice);
  const today = useToday();
  const dateFault = isDraft && draftDateFault(invoice, today);
  const isReplaced =
    replacementsOf(invoice, useTable('invoices').all).length > 0;

  const close = () => setSheet(null);
  const edit = draftId =>
    draftId && navigation.navigate('InvoiceEditor', {id: draftId});
  const fixDate = async () =>
    (await confirmAction({
      title: 'Check the due date',
      message: dateFault,
      action: 'Edit the draft',
    })) && edit(id);
  const email = dateFault ? fixDate : () => setSheet('email');
  const share = {label: 'Share PDF', icon: Share, onPress: () => sharePdf(id)};
  const emailing = {
    label: invoice.delivery ? 'Email again' : 'Email to customer',
    icon: Mail,
    onPress: email,
  };

  const more = [
    isDraft && {
      label: 'Mark sent',
      detail: 'When you hand it over yourself',
      icon: Check,
      onPress: dateFault ? fixDate : () => markSent(invoice),
    },
    isDraft && share,
    isDraft && {
      label: 'Delete draft',
      icon: Trash,
      danger: true,
      onPress: async () => (await deleteDraft(invoice)) && onDeleted(),
    },
    billed && emailing,
    billed &&
      job &&
      job.status !== 'cancelled' &&
      !invoice.turn && {
        label: 'Repeat this invoice',
        detail: 'Monthly, quarterly or yearly',
        icon: Repeat,
        onPress: () =>
          navigation.navigate('RepeatEditor', {jobId: job.id, invoiceId: id}),
      },
    !isDraft &&
      !isReplaced &&
      job && {
        label: billed ? 'Void and correct' : 'Copy as a draft',
        detail: 'Start a new invoice from this one',
        icon: FilePen,
        onPress: async () => edit(await correct(invoice)),
      },
    isUnpaid(invoice) && {
      label: 'Write off',
      detail: 'Give up on what is left to pay',
      icon: CircleSlash,
      onPress: () => setSheet('writeOff'),
    },
    billed && {
      label: 'Void',
      detail: 'Nothing will be owed on it',
      icon: Ban,
      danger: true,
      onPress: () => makeVoid(invoice),
    },
  ].filter(Boolean);

  const main =
    editable &&
    (isDraft
      ? emailing
      : isUnpaid(invoice) && {
          label: 'Record payment',
          onPress: () => navigation.navigate('PaymentForm', {invoiceId: id}),
        });
  const beside =
    editable && isDraft ? {label: 'Edit', onPress: () => edit(id)} : share;

  if (!parties) {
    return (
      <Page title="Invoice">
        <LoadingState />
      </Page>
    );
  }
  return (
    <Page
      title={number ?? (isDraft ? 'Draft invoice' : 'Invoice')}
      subtitle={`${amountWordsOf(invoice, money)} · ${parties.customer.name}`}
      maxWidth={720}
      actions={
        editable &&
        more.length > 0 && (
          <HeaderButton
            icon={Ellipsis}
            label="Invoice actions"
            onPress={() => setSheet('more')}
          />
        )
      }
      footer={
        <Row wrap align="stretch">
          <Button grow variant={main ? 'outline' : 'primary'} {...beside} />
          {main && <Button grow variant="main" {...main} />}
        </Row>
      }>
      <InvoiceNotices records={records} onEmail={editable && billed && email} />
      <WrittenOffNotice invoice={invoice} />
      {status === 'void' && <PaymentsCard payments={payments} />}
      <InvoicePaper
        records={records}
        onOpenCustomer={
          customer && (() => navigation.navigate('Customer', {id: customer.id}))
        }
        onOpenJob={job && (() => navigation.navigate('Job', {id: job.id}))}
      />
      {status !== 'void' && <PaymentsCard payments={payments} />}
      <InvoiceLog invoice={invoice} />
      <ActionSheet
        open={sheet === 'more'}
        title={number ?? 'This invoice'}
        actions={more}
        onClose={close}
      />
      {sheet === 'writeOff' && (
        <WriteOffSheet invoice={invoice} onClose={close} />
      )}
      {sheet === 'email' && (
        <EmailInvoiceSheet invoice={invoice} onClose={close} />
      )}
    </Page>
  );
};

export const InvoiceView = ({id, onDeleted}) => {
  const found = useRecordOrFetch('invoices', id);
  return found.record ? (
    <HeldInvoice key={id} invoice={found.record} onDeleted={onDeleted} />
  ) : (
    <MissingRecord title="Invoice" {...found} />
  );
};

export const InvoicePage = ({route, navigation}) => (
  <InvoiceView id={route.params.id} onDeleted={navigation.goBack} />
);
