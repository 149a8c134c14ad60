// Noting a call to make.
import {addMs, DAY_MS} from '../../calendar/calendar.js';

const KEPT_WHEN_DONE_MS = 30 * DAY_MS;

// Every office device holds all calls, so new ones clear out those made long ago.
function* create(books, id, body) {
  const longAgo = addMs(books.now, -KEPT_WHEN_DONE_MS);
  for (const call of yield* books.where('calls', {done: true})) {
    if (call.updatedAt < longAgo) {
      books.remove('calls', call.id);
    }
  }
  books.add('calls', {id, ...body});
}

export default {create: {run: create}};
