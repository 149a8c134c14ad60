// The building blocks of every schema. Each reads what people really type, and
// names the fault when it cannot. Forms and the server share them.
import Big from 'big.js';
import {array, mixed, object, ValidationError} from 'yup';
import {toInstant} from '../calendar/calendar.js';
import {LIMITS} from '../limits.js';
import {isCurrency} from '../money/currencies.js';
import {toAmount} from '../money/money.js';
import {readTypedDecimal} from '../money/typedNumbers.js';
import {Refusal} from '../refusals.js';

const isText = value => typeof value === 'string';

const tidy = value =>
  isText(value) || typeof value === 'number'
    ? String(value).replaceAll('\0', '').trim() || null
    : value;

// `read` gives the clean value. `fault` gives a sentence when a value is wrong.
// Empty input is null, which `.required(message)` refuses.
export const field = (meta, {read = value => value, fault}) =>
  mixed()
    .nullable()
    .meta(meta)
    .transform(value => {
      const typed = tidy(value);
      return isText(typed) ? read(typed) : typed;
    })
    .test((value, {createError}) => {
      const message = value !== undefined && value !== null && fault(value);
      // As a function, so that yup does not treat it as a template.
      return !message || createError({message: () => message});
    });

export const textField = (max = LIMITS.name) =>
  field(
    {type: 'string', maxLength: max},
    {
      fault: value =>
        isText(value)
          ? value.length > max && `Use at most ${max} characters.`
          : 'Enter text.',
    },
  );

const patternField = (meta, pattern, message, read) =>
  field(
    {type: 'string', ...meta},
    {read, fault: value => !(isText(value) && pattern.test(value)) && message},
  );

export const emailField = () =>
  patternField(
    {format: 'email'},
    new RegExp(
      `^(?=.{1,${LIMITS.email}}$)[^\\s@<>(),;:"\\\\]+@([^\\s@<>(),;:"\\\\.]+\\.)+[^\\s@<>(),;:"\\\\.]{2,}$`,
    ),
    'Enter an email address, like name@example.com.',
    value => value.toLowerCase(),
  );

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idField = () =>
  patternField({format: 'uuid'}, UUID_PATTERN, 'That is not a valid id.', id =>
    id.toLowerCase(),
  );

export const currencyField = () =>
  field(
    {type: 'string', description: 'An ISO 4217 code'},
    {
      read: code => code.toUpperCase(),
      fault: code => !isCurrency(code) && "Use a currency's code, like USD.",
    },
  );

export const choiceField = choices =>
  field(
    {type: 'string', enum: choices},
    {
      read: value => value.toLowerCase().replace(/[\s-]+/g, '_'),
      fault: value =>
        !choices.includes(value) && `Choose one of: ${choices.join(', ')}.`,
    },
  );

const FLAGS = new Map([
  ['true', true],
  ['false', false],
]);

export const flagField = () =>
  field(
    {type: 'boolean'},
    {
      read: value => FLAGS.get(value.toLowerCase()) ?? value,
      fault: value => typeof value !== 'boolean' && 'Use true or false.',
    },
  ).nonNullable('Use true or false.');

const CANONICAL = /^-?(0|[1-9]\d{0,19})(\.\d{1,20})?$/;
const isDecimal = value => isText(value) && CANONICAL.test(value);

const readDecimal = value =>
  isDecimal(value) ? value : (readTypedDecimal(value) ?? value);

const placesOf = value => Big(value).toFixed().split('.')[1]?.length ?? 0;

const NOT_WHOLE = 'Enter a whole number.';

const decimalFault = (value, {places, min, max, zero}) => {
  if (!isDecimal(value)) {
    if (isText(value) && readTypedDecimal(value, '.')?.length < 20) {
      return `${value} can be read two ways. Leave out the thousands mark, and use a point for decimals.`;
    }
    return places ? 'Enter a number, like 12.50.' : NOT_WHOLE;
  }
  if (placesOf(value) > places) {
    return places ? `Use at most ${places} decimals.` : NOT_WHOLE;
  }
  if (zero && (Big(value).eq(0) || (min === 0 && Big(value).lt(0)))) {
    return zero;
  }
  return (
    (Big(value).lt(min) && `Enter ${min} or more.`) ||
    (Big(value).gt(max) && `Enter ${max} or less.`)
  );
};

// `zero` is the message for a field that may not be 0. `write` spells a good value.
export const decimalField = ({
  places = 4,
  min = 0,
  max = LIMITS.amount,
  zero,
  type = 'string',
  write = value => Big(value).toFixed(),
} = {}) => {
  const fault = value =>
    decimalFault(typeof value === 'number' ? String(value) : value, {
      places,
      min,
      max,
      zero,
    });
  const read = typed => {
    const value = readDecimal(typed);
    return fault(value) ? value : write(value);
  };
  return field({type}, {read, fault});
};

export const amountField = options =>
  decimalField({places: 2, write: toAmount, ...options});

export const priceField = () =>
  decimalField({
    write: value => Big(value).toFixed(Math.max(2, placesOf(value))),
  });

export const percentField = () => decimalField({max: 100});

export const integerField = (min, max) =>
  decimalField({places: 0, min, max, type: 'integer', write: Number});

export const degreesField = limit =>
  decimalField({
    places: 20,
    min: -limit,
    max: limit,
    type: 'number',
    write: value => Number(Big(value).toFixed(6)),
  });

const isDay = value =>
  /^\d{4}-\d\d-\d\d$/.test(value) &&
  !Number.isNaN(Date.parse(value)) &&
  toInstant(value).startsWith(value);

const yearFault = value => {
  const year = Number(value.slice(0, 4));
  return (
    (year < LIMITS.firstYear || year > LIMITS.lastYear) &&
    `Use a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`
  );
};

export const dayField = () =>
  field(
    {type: 'string', format: 'date'},
    {
      fault: value =>
        isText(value) && isDay(value)
          ? yearFault(value)
          : 'Enter a real date as year-month-day, like 2027-03-09.',
    },
  );

export const clockTimeField = () =>
  patternField({}, /^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:30.');

const isInstant = value =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
  isDay(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

export const instantField = () =>
  field(
    {type: 'string', format: 'date-time'},
    {
      read: value => (isInstant(value) ? toInstant(value) : value),
      fault: value =>
        isText(value) && isInstant(value)
          ? yearFault(value)
          : 'Give a date and time with its offset, like 2027-03-09T08:00:00-05:00.',
    },
  );

export const listField = (item, max) =>
  array(item)
    .typeError('Give a list.')
    .nonNullable('Give a list.')
    // Cut first, so that a huge list is refused without reading all of it.
    .transform(list => (Array.isArray(list) ? list.slice(0, max + 1) : list))
    .max(max, `Use at most ${max}.`);

export const isObject = value =>
  !!value && typeof value === 'object' && !Array.isArray(value);

// Unknown keys are dropped before yup sees them: it throws on `constructor`.
export const recordOf = shape =>
  object(shape)
    .default(undefined)
    .typeError('Give an object.')
    .nonNullable('Give an object.')
    .transform((value, _typed, schema) =>
      isObject(value)
        ? Object.fromEntries(
            Object.keys(schema.fields)
              .filter(key => value[key] !== undefined)
              .map(key => [key, value[key]]),
          )
        : value,
    );

// Gives the clean values, or throws a Refusal with a message for each field.
export const parseWith = (schema, input) => {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fields = {};
    for (const {path, message} of error.inner) {
      fields[path || 'body'] ??= message;
    }
    const messages = Object.values(fields);
    throw new Refusal('invalid', messages.length > 1 ? null : messages[0], {
      fields,
    });
  }
};

// The same, for a plain `recordOf` whose fields do not depend on each other. Most of a
// write's fields are absent, and yup would spend most of its time on those.
export const parseGiven = (schema, input) => {
  if (!isObject(input)) {
    return parseWith(schema, input);
  }
  try {
    const clean = {};
    for (const [name, each] of Object.entries(schema.fields)) {
      if (input[name] !== undefined || !each.spec.optional) {
        clean[name] = each.validateSync(input[name], {disableStackTrace: true});
      }
    }
    return clean;
  } catch {
    // It names every fault, each by its place.
    return parseWith(schema, input);
  }
};
