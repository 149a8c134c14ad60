// The values, rules and steps of NewJobFields: a job for a new or an existing customer.
import {toE164} from '~domain/contacts/phoneNumbers';
import {schemaOf} from '~domain/records/operations';
import {recordOf} from '~domain/schemas/fields';
import {createStep} from '~utils/steps';

export const newJobValues = (customer, site) => ({
  customerId: customer?.id ?? null,
  customerName: '',
  customerPhone: '',
  customerEmail: '',
  nameIsTaken: false,
  isNamesake: false,
  title: '',
  address: (site ?? customer)?.address ?? '',
  siteId: site?.id ?? null,
  contactName: '',
  contactPhone: '',
  crewNotes: '',
});

const siteDetailsOf = ({contactName, contactPhone, crewNotes}) => ({
  contactName,
  contactPhone,
  crewNotes,
});

export const isNewSite = values =>
  !values.siteId &&
  Object.values(siteDetailsOf(values)).some(typed => typed?.trim());

// Gives the job's `siteId`, and the `step` that makes the site when it is new.
export const siteFrom = (values, customerId) => {
  const step = isNewSite(values)
    ? createStep('sites', {
        customerId,
        address: values.address,
        ...siteDetailsOf(values),
      })
    : null;
  return {siteId: step?.id ?? values.siteId, step};
};

// Two customers may share a name, but only when the user says so.
const nameSchema = ({nameIsTaken, isNamesake}) =>
  schemaOf('customers.create').fields.name.test(
    'is meant',
    'You already have a customer with this name. Choose them, or say that this is someone else.',
    () => !nameIsTaken || isNamesake,
  );

export const newJobSchema = values =>
  recordOf({
    ...(!values.customerId && {
      customerName: nameSchema(values),
      customerPhone: schemaOf('customers.create').fields.phoneE164,
      customerEmail: schemaOf('customers.create').fields.email,
    }),
    title: schemaOf('jobs.create').fields.title,
    address: schemaOf(isNewSite(values) ? 'sites.create' : 'jobs.create').fields
      .address,
    ...(isNewSite(values) && siteDetailsOf(schemaOf('sites.create').fields)),
  });

// Gives the job's `customerId`, and the `step` that makes them when they are new.
export const customerFrom = (values, business) => {
  if (values.customerId) {
    return {customerId: values.customerId, step: null};
  }
  const phone = values.customerPhone.trim();
  const step = createStep('customers', {
    name: values.customerName,
    phoneE164: phone && toE164(phone, business.country, 'customerPhone'),
    email: values.customerEmail,
    address: values.address,
  });
  return {customerId: step.id, step};
};

// Gives `{jobId, steps}`. `more` holds any other fields of the job.
export const newJobSteps = (values, business, more) => {
  const {customerId, step} = customerFrom(values, business);
  const {siteId, step: siteStep} = siteFrom(values, customerId);
  const {title, address} = values;
  const job = createStep('jobs', {
    customerId,
    title,
    address,
    ...(siteId && {siteId}),
    ...more,
  });
  return {jobId: job.id, steps: [step, siteStep, job].filter(Boolean)};
};
