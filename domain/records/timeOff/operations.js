// Adding and changing time off.
import {fieldRefusal} from '../../refusals.js';
import {timeOffFault} from '../../schedule/timeOff.js';

const demandInOrder = off => {
  const fault = timeOffFault(off);
  if (fault) {
    throw fieldRefusal(...fault);
  }
};

function* create(books, id, body) {
  demandInOrder(books.add('timeOff', {id, ...body}));
}

function* update(books, id, body) {
  yield* books.need('timeOff', id);
  demandInOrder(books.edit('timeOff', id, body));
}

export default {create: {run: create}, update: {run: update}};
