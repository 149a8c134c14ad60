// Recording the parts that were used.
import {Refusal} from '../../refusals.js';
import {isOffice} from '../permissions.js';
import {addToJob, demandAuthor, needOnJob} from '../sharedRules.js';

// The part was used, even if the office has since taken it off the price list.
function* dropMissingItem(books, {id, priceItemId}) {
  if (priceItemId && !(yield* books.find('priceItems', priceItemId))) {
    books.change('parts', id, {priceItemId: null});
  }
}

function* create(books, id, body) {
  yield* dropMissingItem(books, yield* addToJob(books, 'parts', id, body));
}

// A technician cannot see that a part is billed. More of it would never be
// charged, and one that they deleted and added again would be charged twice.
function* demandChangeable(books, id) {
  const part = yield* needOnJob(books, 'parts', id);
  demandAuthor(books, part);
  if (part.invoiceId && !isOffice(books.member)) {
    throw new Refusal(
      'forbidden',
      `The office has already counted ${part.quantity} × ${part.name}, so only they can change it. If you used more, add that as another part.`,
    );
  }
}

function* update(books, id, body) {
  yield* demandChangeable(books, id);
  yield* dropMissingItem(books, books.edit('parts', id, body));
}

function* remove(books, id) {
  yield* demandChangeable(books, id);
  books.remove('parts', id);
}

export default {
  create: {run: create},
  update: {run: update},
  delete: {run: remove},
};
