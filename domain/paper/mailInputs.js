// What any step that emails a customer takes.
import {
  ADDRESS_LIST,
  addressListFault,
  readAddressList,
} from '../contacts/emailLists.js';
import {flag, text} from '../records/fieldTypes.js';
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

// For a step whose only work is its email.
export const LETTER_INPUTS = {
  ...MAIL_INPUTS,
  // The server had taken this very step before it was restored from a backup.
  wasEmailed: flag({label: false}),
};

// Asks for the `letter`, and notes that in the record's field `note`.
export const queueLetter = (
  books,
  [kind, id, note],
  letter,
  {message, wasEmailed},
) => {
  const {at} = books;
  const state = wasEmailed ? 'unknown' : 'queued';
  books.change(kind, id, {[note]: {to: letter.to, state, at}});
  if (!wasEmailed) {
    books.effects.push({...letter, at, message});
  }
};
