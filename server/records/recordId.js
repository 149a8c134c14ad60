// The id in a route's path. One that cannot be an id is simply not found.
import {notFound} from '../../domain/records/books.js';
import {UUID_PATTERN} from '../../domain/schemas/fields.js';

export const recordIdFrom = (kind, text) => {
  const id = text.toLowerCase();
  if (!UUID_PATTERN.test(id)) {
    throw notFound(kind);
  }
  return id;
};
