// What any step that emails a customer takes.
import {
  ADDRESS_LIST,
  addressListFault,
  readAddressList,
} from '../contacts/emailLists.js';
import {text} from '../records/fieldTypes.js';
import {fieldRefusal} from '../refusals.js';
import {field} from '../schemas/fields.js';

const recipientSchema = field(
  {anyOf: [ADDRESS_LIST, {type: 'boolean'}]},
  {
    read: readAddressList,
    fault: value => typeof value !== 'boolean' && addressListFault(value),
  },
);

export const MAIL_INPUTS = {
  // One or more addresses, or true for the customer's own.
  email: text({label: 'Email', keys: 'email', schema: recipientSchema}),
  message: text({label: 'Message', max: 2000, multiline: true, since: 16}),
};

export const recipientOf = (email, customer) => {
  const to = email === true ? customer.email : email;
  if (!to) {
    throw fieldRefusal('email', `${customer.name} has no email address.`);
  }
  return to;
};
