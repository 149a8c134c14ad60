// Who a new job is for, what it is and where. Typing a name finds a customer or
// makes one, so a new caller needs no extra screen. newJob.js has the rest.
import {useLayoutEffect, useMemo} from 'react';
import {CustomerMatches} from '~components/customers/CustomerMatches';
import {useContactLine} from '~components/customers/useContactLine';
import {
  Button,
  Card,
  Field,
  ListRow,
  SwitchField,
  TextField,
  useForm,
  useSharedField,
} from '~components/kit';
import {siteAt} from '~domain/jobs/places';
import {
  isWholePhone,
  lookalikesOf,
  searchCustomers,
} from '~domain/search/customerSearch';
import {useCustomersByName} from '~hooks/useCustomersByName';
import {useTable} from '~hooks/useRecords';
import {AddressFields} from './AddressFields';

const ChosenCustomer = ({customer, onClear}) => {
  const contactLine = useContactLine();
  return (
    <Field label="Customer">
      <Card label="Customer" padding={10}>
        <ListRow
          title={customer?.name ?? 'This customer was deleted'}
          subtitle={customer && contactLine(customer)}
          right={<Button variant="link" label="Change" onPress={onClear} />}
        />
      </Card>
    </Field>
  );
};

const TypedCustomer = ({onChoose, autoFocus, askEmail}) => {
  const {values, setValues, setFieldValue} = useForm();
  const {customerName, customerPhone} = values;
  const sorted = useCustomersByName();
  const found = useMemo(
    () => (customerName.trim() ? searchCustomers(sorted, customerName) : []),
    [sorted, customerName],
  );
  const samePhone = useMemo(
    () => lookalikesOf(sorted, {name: '', phone: customerPhone}),
    [sorted, customerPhone],
  );
  const sameName = useMemo(
    () => lookalikesOf(sorted, {name: customerName, phone: ''}),
    [sorted, customerName],
  );
  const nameIsTaken = sameName.length > 0;
  // For the form's rules, which see only its values.
  useLayoutEffect(() => {
    if (values.nameIsTaken !== nameIsTaken) {
      setFieldValue('nameIsTaken', nameIsTaken);
      setFieldValue('isNamesake', false);
    }
  }, [values.nameIsTaken, nameIsTaken, setFieldValue]);
  // A caller's number that finds nobody is their phone, and not their name.
  const placeNumber = () => {
    if (isWholePhone(customerName) && !found.length && !customerPhone) {
      setValues({...values, customerName: '', customerPhone: customerName});
    }
  };
  return (
    <>
      <TextField
        name="customerName"
        label="Customer"
        kind="name"
        placeholder="Find a customer, or type a new name"
        autoFocus={autoFocus}
        onBlur={placeNumber}
        hint={customerName.trim() && !found.length && 'A new customer'}
      />
      <CustomerMatches
        title={
          nameIsTaken ? 'Already a customer' : 'Choose one, or type a new name'
        }
        customers={[...new Set([...sameName, ...found])]}
        atLeast={sameName.length}
        onChoose={onChoose}
      />
      {nameIsTaken && (
        <SwitchField
          name="isNamesake"
          label="Someone else with the same name"
        />
      )}
      <TextField name="customerPhone" label="Phone" kind="phone" />
      <CustomerMatches
        title="This number is already a customer's"
        customers={samePhone}
        onChoose={onChoose}
      />
      {askEmail && (
        <TextField name="customerEmail" label="Email" kind="email" />
      )}
    </>
  );
};

// `keepsAddress` is for a job that exists: the work stays where it is, whoever pays.
export const NewJobFields = ({autoFocus, askEmail, keepsAddress}) => {
  const {values, setValues} = useForm();
  const customers = useTable('customers');
  const sites = useTable('sites');
  const chosen = customers.get(values.customerId);
  useSharedField('customerId', {
    label: 'Customer',
    textOf: id => customers.get(id)?.name,
  });

  // The address follows the customer until the user types their own.
  const choose = customer => {
    const follows =
      !keepsAddress &&
      (values.siteId || ['', chosen?.address].includes(values.address));
    const address = follows ? (customer?.address ?? '') : values.address;
    const site =
      customer && siteAt(sites.by('customerId', customer.id), address);
    setValues({
      ...values,
      customerId: customer?.id ?? null,
      address,
      siteId: site?.id ?? null,
    });
  };

  return (
    <>
      {values.customerId ? (
        <ChosenCustomer customer={chosen} onClear={() => choose(null)} />
      ) : (
        <TypedCustomer onChoose={choose} {...{autoFocus, askEmail}} />
      )}
      <TextField name="title" label="Job title" />
      <AddressFields />
    </>
  );
};
