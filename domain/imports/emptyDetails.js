// Gives a customer who is already here the details that a row has and they lack.
import {phoneOf} from '../contacts/phoneNumbers.js';
import {pick} from '../records/pick.js';
import {nameKeyOf} from './directory.js';

// Each detail's fields. The first tells whether it is empty.
export const DETAILS = {
  phone: ['phoneE164', 'phoneExtension'],
  email: ['email'],
  address: ['address'],
  notes: ['notes'],
};

// A shared phone, or a name that two customers have, may be someone else's.
const isSurely = (customer, person, directory) => {
  const found = directory.find(person);
  return (
    found?.customer === customer &&
    nameKeyOf(customer.name) === nameKeyOf(person.name) &&
    (found.by !== 'name' || directory.named(person.name).length === 1)
  );
};

// An earlier import of the same file put a later row's details into the notes, or made a site.
const isKeptElsewhere = (detail, customer, person, directory) =>
  detail === 'address'
    ? directory.hasSite({customerId: customer.id, address: person.address})
    : customer.notes.includes(
        detail === 'phone' ? phoneOf(person) : person[detail],
      );

// Gives the preview's sentence about it, or nothing.
export const fillEmptyDetails = ({plan, directory}, customer, person) => {
  const gained = Object.keys(DETAILS).filter(detail => {
    const [field] = DETAILS[detail];
    return (
      person[field] &&
      !customer[field] &&
      !isKeptElsewhere(detail, customer, person, directory)
    );
  });
  if (!gained.length || !isSurely(customer, person, directory)) {
    return null;
  }
  const fields = gained.flatMap(detail => DETAILS[detail]);
  plan.fill(customer, pick(person, fields));
  directory.enterDetails(customer);
  return `Fills in their ${new Intl.ListFormat('en').format(gained)}.`;
};
