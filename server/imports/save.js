// Stores what an import adds, a part at a time, so that other writes go on between.
import {inflateSync} from 'node:zlib';
import {Refusal} from '../../domain/refusals.js';
import {fillDetails} from './filledDetails.js';

const overtaken = what =>
  new Refusal(
    'invalid',
    `${what} during the import, so it stopped part-way. Import the same file again to finish.`,
  );

// The plan was made from the books as they were a moment ago.
function* addPart(books, records, {importId, currency}) {
  if (books.business.currency !== currency) {
    throw overtaken('The currency was changed');
  }
  for (const [kind, record, isFill] of records) {
    const {number} = record;
    const customerId = isFill ? record.id : record.customerId;
    const customer = customerId && (yield* books.find('customers', customerId));
    if (customerId && !customer) {
      throw overtaken('A customer was deleted');
    }
    if (number && (yield* books.where('invoices', {number})).length) {
      throw overtaken(`${number} was given to a new invoice`);
    }
    if (isFill) {
      fillDetails(books, importId, customer, record);
    } else {
      books.add(kind, record);
    }
  }
}

export const savePlan = async (
  {parts, added, records, ...plan},
  {note, commitPart},
) => {
  let saved = 0;
  await note({added, records});
  for (const packed of parts) {
    const part = JSON.parse(inflateSync(packed));
    await commitPart(({books, run}) => run(addPart(books, part, plan)), {
      rulesOnly: true,
    });
    saved += part.length;
    await note({saved});
  }
};
