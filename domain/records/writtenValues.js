// Stored values as a write would bring them, such as lines without their totals.
import {KINDS} from './kinds.js';

export const asWritten = (kind, record, names) =>
  Object.fromEntries(
    names.map(name => {
      const {schema, storage, typedAs} = KINDS[kind].fields[name];
      const value = typedAs ? typedAs(record) : record[name];
      const isRead = storage === 'json' && value && schema?.isValidSync(value);
      return [name, isRead ? schema.cast(value) : value];
    }),
  );
