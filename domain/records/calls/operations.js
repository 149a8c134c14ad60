// Noting a call to make.
import {addMs, DAY_MS} from '../../calendar/calendar.js';

const KEPT_MS = 30 * DAY_MS;

function* isSpent(books, {done, visitId}) {
  const visit = !done && (yield* books.find('visits', visitId));
  return !visit || visit.endAt < books.now;
}

// Every office device holds all calls, so new ones clear out those long finished with.
function* create(books, id, body) {
  const longAgo = addMs(books.now, -KEPT_MS);
  for (const call of yield* books.where('calls', {})) {
    if (call.updatedAt < longAgo && (yield* isSpent(books, call))) {
      books.remove('calls', call.id);
    }
  }
  books.add('calls', {id, ...body});
}

export default {create: {run: create}};
