// A logo that was ever the business's may be on something that was sent.
import {Refusal} from '../../refusals.js';

function* remove(books, id) {
  if ((yield* books.need('logos', id)).wasUsed) {
    throw new Refusal(
      'delete_blocked',
      'This logo has been in use, and what was sent with it keeps it.',
    );
  }
  books.remove('logos', id);
}

export default {delete: {run: remove}};
