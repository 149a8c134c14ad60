// A wrap-up is its author's word. It moves no status: the office does that.
import {
  addToJob,
  demandAuthor,
  needOnJob,
  removeOwn,
  titledBySubject,
} from '../sharedRules.js';

function* create(books, id, body) {
  yield* addToJob(books, 'wrapUps', id, body);
}

function* update(books, id, body) {
  const before = yield* needOnJob(books, 'wrapUps', id);
  demandAuthor(books, before);
  const {outcome} = books.edit('wrapUps', id, body);
  // What the office dismissed was the other outcome.
  if (outcome !== before.outcome) {
    books.change('wrapUps', id, {dismissed: false});
  }
}

export default {
  create: {run: create, title: titledBySubject},
  update: {run: update},
  delete: {run: removeOwn('wrapUps')},
};
