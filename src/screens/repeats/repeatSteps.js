// The step that saves a change to a repeating invoice.
import {editBillStep} from '~screens/billing/lines/billValues';
import {updateStep} from '~utils/steps';

const KIND = 'repeatingInvoices';

// Its turns stay drafts once the job has changed hands. Saving it, even as it is, agrees to the new customer.
export const editRepeatStep = ({id, customerId}, job, opened, values) =>
  editBillStep(KIND, id, opened, values) ??
  (customerId === job.customerId ? null : updateStep(KIND, id, {}));
