// After a restore from a backup, devices send their work again in any order.
import {Refusal} from '../refusals.js';

export const predatesRestore = (business, at) =>
  at < (business.restoredAt ?? '');

// A device takes "not found" for a delete that is done. This record may yet come back.
export function* demandRestored(books, kind, id) {
  if (
    predatesRestore(books.business, books.at) &&
    !(yield* books.find(kind, id))
  ) {
    throw new Refusal(
      'delete_blocked',
      'The server was restored from a backup that lacks this. If a device sends it again, it will be deleted then.',
    );
  }
}
