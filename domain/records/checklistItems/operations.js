// Anyone on a job adds and ticks items. Only the office or its author rewords or deletes one.
import {
  addToJob,
  changesOnly,
  demandAuthor,
  needOnJob,
  removeOwn,
} from '../sharedRules.js';

// Of two people who ticked it, the earlier did the work.
const noteTick = (books, {id, done, doneAt}) => {
  if (!done) {
    books.change('checklistItems', id, {doneBy: null, doneAt: null});
  } else if (!doneAt || books.at < doneAt) {
    books.change('checklistItems', id, {
      doneBy: books.member.id,
      doneAt: books.at,
    });
  }
};

function* create(books, id, body) {
  noteTick(books, yield* addToJob(books, 'checklistItems', id, body));
}

function* update(books, id, body) {
  const before = yield* needOnJob(books, 'checklistItems', id);
  const item = books.edit('checklistItems', id, body);
  if (item.text !== before.text) {
    demandAuthor(books, before);
  }
  if ('done' in body) {
    noteTick(books, item);
  }
}

const editTitle = ({subject, body}) =>
  changesOnly(body, 'done')
    ? [body.done ? 'Tick' : 'Untick', subject]
    : ['Change to', subject];

export default {
  create: {run: create},
  update: {run: update, title: editTitle},
  delete: {run: removeOwn('checklistItems')},
};
