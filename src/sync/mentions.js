// What a write needs to be put into words later, when the records that it is
// about have been deleted, or the cache has been cleared.
import {OPERATIONS} from '~domain/records/operations';

const NAMING_FIELDS = [
  'name',
  'title',
  'number',
  'kind',
  'amount',
  'startAt',
  'jobId',
  'customerId',
  'invoiceId',
];

const LINKED_KINDS = {
  jobId: 'jobs',
  customerId: 'customers',
  invoiceId: 'invoices',
  assigneeId: 'members',
  memberId: 'members',
};

export const mentionsOf = (steps, overlay) => {
  const records = {};
  const noteLinks = fields =>
    Object.entries(LINKED_KINDS).forEach(([field, kind]) =>
      note(kind, fields[field]),
    );
  const note = (kind, id) => {
    const record =
      id &&
      !records[id] &&
      (overlay.get(kind, id) ?? overlay.base[kind].get(id));
    if (record) {
      records[id] = Object.fromEntries(
        NAMING_FIELDS.filter(field => record[field]).map(field => [
          field,
          record[field],
        ]),
      );
      noteLinks(records[id]);
    }
  };
  for (const {op, id, body} of steps) {
    note(OPERATIONS[op].kind, id);
    noteLinks(body);
  }
  const {currency, timeZone} = overlay.get('business', overlay.businessId);
  return {records, currency, timeZone};
};
