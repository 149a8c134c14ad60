import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {OPERATIONS} from '../records/operations.js';
import {Refusal} from '../refusals.js';
import {
  amountField,
  choiceField,
  dayField,
  emailField,
  instantField,
  integerField,
  parseGiven,
  parseWith,
  recordOf,
  textField,
} from './fields.js';

const read = (field, value) =>
  parseWith(recordOf({value: field}), {value}).value;

const faultOf = (field, value) => {
  try {
    return `accepted as ${read(field, value)}`;
  } catch (error) {
    return error.fields.value;
  }
};

test('untidy input gives the same value as clean input', () => {
  assert.equal(read(amountField(), ' $1,250.5 '), '1250.50');
  assert.equal(read(amountField(), 42.1), '42.10');
  assert.equal(read(emailField(), ' Dana@Example.COM '), 'dana@example.com');
  assert.equal(
    read(choiceField(['bank_transfer']), 'Bank transfer'),
    'bank_transfer',
  );
  assert.equal(
    read(instantField(), '2027-03-09T08:00-05:00'),
    '2027-03-09T13:00:00.000Z',
  );
  assert.equal(read(textField(), '  '), null);
});

test('a fault is named', () => {
  assert.match(faultOf(amountField(), '1.005'), /at most 2 decimals/);
  assert.match(faultOf(amountField(), '1,250'), /two ways/);
  assert.match(faultOf(amountField(), '-1'), /0 or more/);
  assert.match(faultOf(amountField(), '1 2'), /Enter a number/);
  assert.match(faultOf(integerField(0, 9), 'two'), /whole number/);
  assert.match(faultOf(dayField(), '2027-02-30'), /real date/);
  assert.match(faultOf(dayField(), '01/02/2027'), /year-month-day/);
  assert.match(faultOf(instantField(), '2027-03-09T08:00:00'), /offset/);
  assert.match(faultOf(emailField(), 'a@b.co, c@d.co'), /email address/);
  assert.match(faultOf(textField(3), 'four'), /at most 3/);
});

test('any JSON is either refused, or read into values that read the same again', () => {
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('1,5', '2027-03-09', {toString: 1}, [{constructor: 1}]),
  );
  for (const {schema} of Object.values(OPERATIONS).filter(
    each => each.schema,
  )) {
    const keys = fc.constantFrom(...Object.keys(schema.fields), 'constructor');
    fc.assert(
      fc.property(fc.dictionary(keys, values, {maxKeys: 2}), body => {
        let clean;
        try {
          clean = parseWith(schema, body);
        } catch (error) {
          return error instanceof Refusal;
        }
        assert.deepEqual(parseWith(schema, clean), clean);
        return true;
      }),
      {seed: 2},
    );
  }
});

const soundValueOf = field =>
  [
    '1',
    '2027-03-09',
    '2027-03-09T08:00:00Z',
    '09:30',
    'dana@example.test',
    '00000000-0000-4000-8000-000000000000',
    field.meta()?.enum?.[0],
    [],
  ].find(value => field.isValidSync(value));

test('reading only the given fields of a write gives what reading them all does', () => {
  const values = [undefined, null, '', ' 12,5 ', 1, true, '2027-03-09', [], {}];
  const outcomeOf = (parse, schema, body) => {
    try {
      return parse(schema, body);
    } catch ({fields}) {
      return {faults: fields};
    }
  };
  for (const [op, {schema}] of Object.entries(OPERATIONS)) {
    const names = Object.keys(schema.fields);
    const required = Object.fromEntries(
      names
        .filter(name => !schema.fields[name].spec.optional)
        .map(name => [name, soundValueOf(schema.fields[name])]),
    );
    const bodies = names.flatMap(name =>
      values.map(value => ({...required, [name]: value})),
    );
    for (const body of [...values, ...bodies]) {
      assert.deepEqual(
        outcomeOf(parseGiven, schema, body),
        outcomeOf(parseWith, schema, body),
        `${op} ${JSON.stringify(body)}`,
      );
    }
  }
});
