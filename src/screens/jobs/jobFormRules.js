// The job form's values, rules and steps.
import {
  customerFrom,
  newJobSchema,
  newJobSteps,
  newJobValues,
  siteFrom,
} from '~components/jobs/newJob';
import {isPositive} from '~domain/money/money';
import {schemaOf} from '~domain/records/operations';
import {editStep} from '~utils/steps';

const detailsOf = ({description, assigneeIds, quotedAmount}) => ({
  description,
  assigneeIds,
  quotedAmount,
});

export const blankJobValues = (customer, site) => ({
  ...newJobValues(customer, site),
  description: '',
  assigneeIds: [],
  quotedAmount: '',
});

export const valuesOfJob = job => ({
  ...newJobValues({id: job.customerId, address: job.address}),
  ...detailsOf(job),
  title: job.title,
  siteId: job.siteId,
  quotedAmount: isPositive(job.quotedAmount) ? job.quotedAmount : '',
});

export const jobFormSchema = values =>
  newJobSchema(values).shape(detailsOf(schemaOf('jobs.create').fields));

export const stepsToAdd = (values, business) =>
  newJobSteps(values, business, detailsOf(values));

export const stepsToEdit = (id, opened, values, business) => {
  // A job's new customer, such as its landlord, need not live where the work is.
  const {customerId, step} = customerFrom({...values, address: ''}, business);
  const {siteId, step: siteStep} = siteFrom(values, customerId);
  const {title, address} = values;
  const edited = {customerId, title, address, siteId, ...detailsOf(values)};
  return [step, siteStep, editStep('jobs', id, opened, edited)];
};
