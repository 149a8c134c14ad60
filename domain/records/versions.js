// App and server are upgraded on different days, so each tells the other its schema
// version: the highest `since` among its kinds, fields and operations.
import {keysIn} from '../schemas/bodyKeys.js';
import {byKind, KINDS} from './kinds.js';
import {OPERATIONS} from './operations.js';

// That of 0.1.0, which tells none.
export const FIRST_SCHEMA = 1;

const sinceOf = schema => schema.meta()?.since ?? FIRST_SCHEMA;

const newestIn = schema =>
  Math.max(
    sinceOf(schema),
    ...Object.values(schema.fields ?? {}).map(newestIn),
    schema.innerType ? newestIn(schema.innerType) : FIRST_SCHEMA,
  );

const FIELDS = byKind(kind => Object.entries(KINDS[kind].fields));

export const SCHEMA_VERSION = Math.max(
  ...Object.values(KINDS).map(({since}) => since),
  ...Object.values(FIELDS)
    .flat()
    .map(([, {since}]) => since),
  ...Object.values(OPERATIONS).flatMap(({since, schema}) => [
    since,
    newestIn(schema),
  ]),
);

// The oldest server that stores these steps whole.
export const schemaNeededBy = steps => {
  let needed = FIRST_SCHEMA;
  for (const {op, body} of steps) {
    const {since, schema} = OPERATIONS[op];
    needed = Math.max(needed, since);
    for (const {keySchema} of keysIn(schema, body)) {
      needed = Math.max(needed, keySchema ? sinceOf(keySchema) : FIRST_SCHEMA);
    }
  }
  return needed;
};

// Records from an older server lack the later fields, which get their defaults.
export const withLaterFields = (kind, records, serverSchema) => {
  if (serverSchema >= SCHEMA_VERSION) {
    return records;
  }
  const later = FIELDS[kind].filter(([, {since}]) => since > serverSchema);
  const defaults = Object.fromEntries(
    later.map(([name, field]) => [name, field.default]),
  );
  return later.length
    ? records.map(record => ({...defaults, ...record}))
    : records;
};
