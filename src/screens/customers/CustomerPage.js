// One customer: a screen on a phone, and the right pane on a tablet.
import {memo, useDeferredValue} from 'react';
import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import {ContactButtons} from '~components/customers/ContactButtons';
import {
  Fact,
  FigureCard,
  HeaderMenu,
  Page,
  SectionBoundary,
  Text,
  TitledCard,
  UnsentPill,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {formatInstant} from '~domain/calendar/calendar';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {useAccount} from '~hooks/useAccount';
import {useBusiness, useIsUnsent, useRecord} from '~hooks/useRecords';
import {AccountActions} from '~screens/payments/AccountActions';
import {ArchivedBanner} from './ArchivedBanner';
import {termsWordsOf} from './BillingTerms';
import {customerSections} from './customerSections';
import {MoneyOnVoids} from './MoneyOnVoids';
import {useBalanceOwed} from './useBalanceOwed';
import {useCustomerActions} from './useCustomerActions';

const UnsentMark = ({id}) => useIsUnsent(id) && <UnsentPill />;

const Contact = ({customer, onEdit}) => {
  const {country} = useBusiness();
  const {name, phoneE164, email, address, notes} = customer;
  return (
    <TitledCard
      title="Contact"
      right={<UnsentMark id={customer.id} />}
      link={onEdit && {label: 'Edit', onPress: onEdit}}>
      <Fact icon={User} color="text">
        {name}
      </Fact>
      <Fact icon={Phone} color="text">
        {phoneE164 && formatPhone(phoneOf(customer), country)}
      </Fact>
      <Fact icon={Mail} color="text">
        {email}
      </Fact>
      <Fact icon={MapPin} color="text">
        {address}
      </Fact>
      {!(phoneE164 || email || address) && (
        <Text color="muted">No phone, email or address yet.</Text>
      )}
      <Fact icon={Receipt}>{termsWordsOf(customer)}</Fact>
      <Fact icon={StickyNote}>{notes}</Fact>
      <ContactButtons customer={customer} callVariant="main" />
    </TitledCard>
  );
};

const Balance = memo(({id}) => {
  const {owes, balance, overdue} = useBalanceOwed(id);
  return (
    <>
      <FigureCard
        grow={false}
        icon={Receipt}
        label="Outstanding balance"
        value={balance}
        note={overdue && `${overdue} overdue`}
        noteColor="danger"
      />
      <AccountActions {...{id, owes}} />
    </>
  );
});

// The page opens on its header and contact card, and these follow.
const Dealings = ({customer}) =>
  useDeferredValue(true, false) && (
    <>
      <Balance id={customer.id} />
      <MoneyOnVoids customer={customer} />
      {customerSections.map(({name, component: Section}) => (
        <SectionBoundary key={name} name={name}>
          <Section customer={customer} />
        </SectionBoundary>
      ))}
    </>
  );

const FoundCustomer = ({customer, onDeleted}) => {
  const {business, canChange} = useAccount();
  const {navigate} = useNavigation();
  const {archive, unarchive, remove} = useCustomerActions(customer, onDeleted);
  const editable = canChange('runJobs');
  const edit = () => navigate('CustomerForm', {id: customer.id});
  const restore = {
    label: 'Unarchive',
    icon: ArchiveRestore,
    onPress: unarchive,
  };
  const actions = [
    {label: 'Edit customer', icon: Pencil, onPress: edit},
    customer.archived
      ? restore
      : {
          label: 'Archive',
          detail: 'Takes them off the list and keeps their history',
          icon: Archive,
          onPress: archive,
        },
    {label: 'Delete customer', icon: Trash, danger: true, onPress: remove},
  ];

  return (
    <Page
      title={customer.name}
      subtitle={`Added ${formatInstant(customer.createdAt, business.timeZone, 'MMMM YYYY')}`}
      actions={
        editable && (
          <HeaderMenu
            label="Customer actions"
            title={customer.name}
            actions={actions}
          />
        )
      }>
      {customer.archived && (
        <ArchivedBanner customer={customer} action={editable && restore} />
      )}
      <Contact customer={customer} onEdit={editable && edit} />
      <Dealings customer={customer} />
    </Page>
  );
};

export const CustomerDetail = ({id, onDeleted}) => {
  const customer = useRecord('customers', id);
  return customer ? (
    <FoundCustomer {...{customer, onDeleted}} />
  ) : (
    <MissingRecord title="Customer" />
  );
};

export const CustomerPage = ({route: {params}, navigation}) => (
  <CustomerDetail id={params.id} onDeleted={navigation.goBack} />
);
