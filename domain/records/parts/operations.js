// Recording the parts that were used.
import {addToJob, demandAuthor, needOnJob, removeOwn} from '../sharedRules.js';

// The part was used, even if the office has since taken it off the price list.
function* dropMissingItem(books, {id, priceItemId}) {
  if (priceItemId && !(yield* books.find('priceItems', priceItemId))) {
    books.change('parts', id, {priceItemId: null});
  }
}

function* create(books, id, body) {
  yield* dropMissingItem(books, yield* addToJob(books, 'parts', id, body));
}

function* update(books, id, body) {
  demandAuthor(books, yield* needOnJob(books, 'parts', id));
  yield* dropMissingItem(books, books.edit('parts', id, body));
}

export default {
  create: {run: create},
  update: {run: update},
  delete: {run: removeOwn('parts')},
};
