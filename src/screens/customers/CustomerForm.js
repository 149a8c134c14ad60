// Adds or edits a customer.
import {useMemo} from 'react';
import {CustomerMatches} from '~components/customers/CustomerMatches';
import {PhoneField} from '~components/customers/PhoneField';
import {FormPage, TextField, useForm, useIsSaving} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {useShowSaved} from '~components/records/useShowSaved';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {schemaOf} from '~domain/records/operations';
import {lookalikesOf} from '~domain/search/customerSearch';
import {useLastKnown} from '~hooks/useLastKnown';
import {useBusiness, useRecord, useRelated, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, editStep, updateStep} from '~utils/steps';
import {BillingTerms, termsValuesOf, withoutUsualTerms} from './BillingTerms';
import {JobsFollow, jobsToFollow} from './JobsFollow';

const valuesOf = (
  {name, phoneE164, phoneExtension, email, address, notes, ...terms},
  country,
) => ({
  name: name ?? '',
  phoneE164: phoneE164
    ? formatPhone(phoneOf({phoneE164, phoneExtension}), country)
    : '',
  email: email ?? '',
  address: address ?? '',
  notes: notes ?? '',
  ...termsValuesOf(terms),
});

// Only a hint: two customers may share a name or a number.
const Lookalikes = ({onChoose}) => {
  const {name, phoneE164: phone} = useForm().values;
  const saving = useIsSaving();
  const {all} = useTable('customers');
  const found = useMemo(
    () => !saving && lookalikesOf(all, {name, phone}),
    [all, name, phone, saving],
  );
  return (
    found && (
      <CustomerMatches
        title="You may have this customer already"
        customers={found}
        onChoose={onChoose}
      />
    )
  );
};

// A new one may start from the `name` or `phone` that was searched for.
export const CustomerForm = ({route: {params = {}}, navigation}) => {
  const {id, name, phone} = params;
  const {country} = useBusiness();
  const record = useRecord('customers', id);
  const customer = useLastKnown(id, record);
  const jobs = useRelated('jobs', 'customerId', id);
  const save = useSave();
  const showSaved = useShowSaved('customers');
  if (id && !customer) {
    return <MissingRecord title="Customer" />;
  }

  const add = async values => {
    const step = createStep('customers', withoutUsualTerms(values));
    await save(step);
    showSaved(step.id);
  };

  const edit = async ({jobsFollow, ...values}, {initialValues}) => {
    const following = jobsFollow
      ? jobsToFollow(jobs, initialValues, values)
      : [];
    await save([
      editStep('customers', id, initialValues, values),
      ...following.map(job =>
        updateStep('jobs', job.id, {address: values.address}),
      ),
    ]);
    navigation.goBack();
  };

  return (
    <FormPage
      title={id ? 'Edit customer' : 'New customer'}
      initialValues={
        id ? {jobsFollow: true} : valuesOf({name, phoneE164: phone}, country)
      }
      stored={id && valuesOf(customer, country)}
      schema={schemaOf('customers.create')}
      onSubmit={id ? edit : add}>
      {!!id && !record && <GoneBanner noun="customer" />}
      <TextField name="name" label="Name" kind="name" autoFocus={!id} />
      <PhoneField
        name="phoneE164"
        label="Phone"
        hint="For an extension, add # and its number."
      />
      {!id && (
        <Lookalikes
          onChoose={other => navigation.navigate('Customer', {id: other.id})}
        />
      )}
      <TextField
        name="email"
        label="Email"
        kind="email"
        hint="For several, put a comma or a space between them."
      />
      <TextField name="address" label="Address" kind="name" />
      {id && <JobsFollow jobs={jobs} />}
      <TextField
        multiline
        name="notes"
        label="Notes"
        hint="For the office. Technicians never see these."
      />
      <BillingTerms />
    </FormPage>
  );
};
