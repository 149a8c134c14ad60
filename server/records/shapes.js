// What a record looks like in an answer, as JSON Schema.
import {KINDS} from '../../domain/records/kinds.js';

const TYPES = {
  text: {type: 'string', nullable: true},
  decimal: {type: 'string', format: 'decimal'},
  integer: {type: 'integer'},
  number: {type: 'number', nullable: true},
  boolean: {type: 'boolean'},
  json: {},
};

// Only `id` is sure to be there: a role may be shown fewer fields.
export const recordShape = kind => ({
  type: 'object',
  required: ['id'],
  properties: Object.fromEntries(
    KINDS[kind].publicFields.map(field => [
      field,
      TYPES[KINDS[kind].fields[field].storage],
    ]),
  ),
});

export const pageShape = kind => ({
  type: 'object',
  properties: {
    items: {type: 'array', items: recordShape(kind)},
    nextCursor: TYPES.text,
  },
});
