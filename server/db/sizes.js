// About how many bytes a record takes. The database can tell without reading its long
// columns, so a page or a write is cut to size before it is in memory.
import {sql} from 'kysely';
import {LIMITS} from '../../domain/limits.js';
import {byKind, KINDS} from '../../domain/records/kinds.js';

// For a record's ids, dates, figures and short texts.
const LEAST_BYTES = 400;

const mayBeLong = ({storage, schema}) =>
  storage === 'json' || schema?.meta()?.maxLength >= LIMITS.address;

const LONG_FIELDS = byKind(kind =>
  KINDS[kind].publicFields.filter(name => mayBeLong(KINDS[kind].fields[name])),
);

export const bytesInSql = kind =>
  sql.join(
    [
      sql.lit(LEAST_BYTES),
      ...LONG_FIELDS[kind].map(
        field => sql`coalesce(octet_length(${sql.ref(field)}), 0)`,
      ),
    ],
    sql` + `,
  );

// For a row that has been read, before `fromRow`.
export const bytesOfRow = (kind, row) =>
  LONG_FIELDS[kind].reduce(
    (sum, field) => sum + (row[field]?.length ?? 0),
    LEAST_BYTES,
  );

// What to select for a list of `{id, bytes}`.
export const sizeColumns = kind => ['id', bytesInSql(kind).as('bytes')];

// This many records are sure to take more than `bytes`.
export const rowsPast = bytes => Math.floor(bytes / LEAST_BYTES) + 1;

export const totalBytes = sizes =>
  sizes.reduce((sum, {bytes}) => sum + bytes, 0);

// The first of `sizes`, up to and with the one that fills `room`.
export const leadingWithin = (sizes, room) => {
  let count = 0;
  for (let left = room; left > 0 && count < sizes.length; count += 1) {
    left -= sizes[count].bytes;
  }
  return sizes.slice(0, count);
};
