// The types that a kind's fields are declared with. Every type takes:
//   label      its name on Unsent work, or false when users never see it
//   required   the message when a create leaves it out, or an edit empties it
//   notEmpty   the same, for a field that a create may leave out
//   default    what it holds when left out or emptied
//   only       'create' or 'update', when the other may not write it
//   search     true, or `value => texts`. On a link, the linked record is searched too
//   filter     true when a list can be narrowed to one value of it
//   merge      joins two people's changes to it. See ../edits/merges.js
//   typedAs    `record => value`, where what is typed into it is stored in several fields
//   isSameAs   `(one, other, business) => boolean`, where one value has several spellings
//   byRule     true when its kind's rule decides on a change, not the later edit
//   since      the number of the migration that added it
//   private    true when it never leaves the server
//   schema     a yup schema in place of the type's own
import {mergeSets, mergeText} from '../edits/merges.js';
import {LIMITS} from '../limits.js';
import {
  amountField,
  choiceField,
  dayField,
  decimalField,
  degreesField,
  flagField,
  idField,
  instantField,
  integerField,
  listField,
  percentField,
  priceField,
  recordOf,
  textField,
} from '../schemas/fields.js';

// `type` is how a value is shown and edited, and `storage` is its column.
const fieldOf = (type, storage, schema, options) => ({
  type,
  storage,
  schema,
  default: null,
  since: 1,
  ...options,
});

// `keys` chooses the keypad, and `multiline` a taller field.
export const text = ({max, ...options} = {}) =>
  fieldOf('text', 'text', textField(max), options);

export const longText = options =>
  text({max: LIMITS.longText, multiline: true, merge: mergeText, ...options});

// Two decimals. `zero` is the message when it may not be 0.
export const money = ({min, max, zero, ...options} = {}) =>
  fieldOf('money', 'decimal', amountField({min, max, zero}), options);

// Money with up to four decimals.
export const price = options =>
  fieldOf('money', 'decimal', priceField(), {places: 4, ...options});

export const percent = options =>
  fieldOf('decimal', 'decimal', percentField(), options);

export const quantity = options =>
  fieldOf(
    'decimal',
    'decimal',
    decimalField({
      max: LIMITS.quantity,
      zero: 'The quantity must be more than 0.',
    }),
    options,
  );

export const integer = ({min, max, ...options} = {}) =>
  fieldOf('text', 'integer', integerField(min, max), {
    keys: 'integer',
    ...options,
  });

export const degrees = (limit, options) =>
  fieldOf('text', 'number', degreesField(limit), options);

// `hides` is true when turning it on hides the record from technicians.
export const flag = options =>
  fieldOf('flag', 'boolean', flagField(), {default: false, ...options});

export const day = options => fieldOf('day', 'text', dayField(), options);

export const instant = options =>
  fieldOf('instant', 'text', instantField(), options);

// `names` gives each value's name on screen.
export const choice = (names, options) =>
  fieldOf('choice', 'text', choiceField(Object.keys(names)), {
    names,
    ...options,
  });

// `onDelete` says what deleting the linked record does to this one: 'block' that
// delete, 'remove' this record with it, or 'clear' the link.
export const link = (kind, options) =>
  fieldOf('link', 'text', idField(), {kind, onDelete: 'block', ...options});

// The job that a record was made on. It never moves, and is deleted with that job.
export const ownJob = () =>
  link('jobs', {
    label: 'Job',
    required: 'Choose a job.',
    only: 'create',
    onDelete: 'remove',
    filter: true,
  });

// Members are never deleted, so these need no `onDelete`.
export const people = options =>
  fieldOf(
    'link',
    'json',
    listField(idField().required('Choose a person.'), LIMITS.assignees),
    {kind: 'members', default: [], merge: mergeSets, ...options},
  );

// A list or an object. If users write it, it needs a `schema`.
export const json = options => fieldOf('json', 'json', undefined, options);

const inputOf = ({schema, required, notEmpty, default: usual, since}) => {
  const dated = schema.meta({since});
  if (required) {
    return dated.required(required);
  }
  if (notEmpty) {
    return dated.nonNullable(notEmpty);
  }
  return usual !== null && schema.spec.nullable
    ? dated.transform(value => value ?? usual)
    : dated;
};

// The schema of a body that holds these fields.
export const schemaFrom = fields =>
  recordOf(
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, inputOf(field)]),
    ),
  );

// An object with fields of its own. `readOnly` names those that a write may bring in vain.
export const nested = (fields, readOnly) =>
  json({label: false, fields, schema: schemaFrom(fields).meta({readOnly})});
