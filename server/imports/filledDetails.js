// Stores, and takes back, the details that an import gives customers who were already here.
// Their `stamps.filledBy` has, by import, each such detail and the stamp that it had then.
import {DETAILS} from '../../domain/imports/emptyDetails.js';
import {KINDS} from '../../domain/records/kinds.js';
import {pick} from '../../domain/records/pick.js';
import {selectRecords} from '../db/records.js';

const stampOf = ({stamps}, detail) => stamps?.[DETAILS[detail][0]] ?? null;

const fieldsOf = details => details.flatMap(detail => DETAILS[detail]);

// What someone has typed since the plan was made stays.
export const fillDetails = (books, importId, customer, given) => {
  const details = Object.keys(DETAILS).filter(detail => {
    const [field] = DETAILS[detail];
    return given[field] && !customer[field];
  });
  const {filledBy} = customer.stamps ?? {};
  const marks = {
    ...filledBy?.[importId],
    ...Object.fromEntries(details.map(each => [each, stampOf(customer, each)])),
  };
  books.change('customers', customer.id, {
    ...pick(given, fieldsOf(details)),
    updatedAt: books.at,
    stamps: {...customer.stamps, filledBy: {...filledBy, [importId]: marks}},
  });
};

export const customersFilledBy = (db, businessId, importId) =>
  selectRecords(db, businessId, 'customers', ['id']).where(
    'stamps',
    'like',
    `%${importId}%`,
  );

// Gives false if a detail stays, because it has been edited since.
export const emptyDetailsAgain = (books, importId, customer) => {
  const {
    filledBy: {[importId]: marks, ...others},
    ...stamps
  } = customer.stamps;
  const details = Object.keys(marks);
  const untouched = details.filter(
    each => marks[each] === stampOf(customer, each),
  );
  const left = Object.keys(others).length
    ? {...stamps, filledBy: others}
    : stamps;
  books.change('customers', customer.id, {
    ...pick(KINDS.customers.blank, fieldsOf(untouched)),
    updatedAt: books.at,
    // With none, it counts as never edited.
    stamps: Object.keys(left).length ? left : null,
  });
  return untouched.length === details.length;
};
