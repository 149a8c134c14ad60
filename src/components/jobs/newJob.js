// The values, rules and steps of NewJobFields: a job for a new or an existing customer.
import {toE164} from '~domain/phoneNumbers';
import {recordOf} from '~domain/schemas/fields';
import {customerSchema, jobSchema} from '~domain/schemas/work';
import {createStep} from '~utils/steps';

export const newJobValues = customer => ({
  customerId: customer?.id ?? null,
  customerName: '',
  customerPhone: '',
  customerEmail: '',
  title: '',
  address: customer?.address ?? '',
});

export const newJobSchema = ({customerId}) =>
  recordOf({
    ...(!customerId && {
      customerName: customerSchema.fields.name,
      customerPhone: customerSchema.fields.phoneE164,
      customerEmail: customerSchema.fields.email,
    }),
    title: jobSchema.fields.title,
    address: jobSchema.fields.address,
  });

// Gives `{jobId, steps}`. `more` holds any other fields of the job.
export const newJobSteps = (values, business, more) => {
  const {customerId, customerName, customerEmail, title, address} = values;
  const phone = values.customerPhone.trim();
  const customer =
    !customerId &&
    createStep('customers', {
      name: customerName,
      phoneE164: phone && toE164(phone, business.country, 'customerPhone'),
      email: customerEmail,
      address,
    });
  const job = createStep('jobs', {
    customerId: customerId ?? customer.id,
    title,
    address,
    ...more,
  });
  return {jobId: job.id, steps: customer ? [customer, job] : [job]};
};
