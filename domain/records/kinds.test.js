// What must be true of every declaration, so that a slip in one is never silent.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {KINDS, LINKED_FROM_JOBS, LINKS} from './kinds.js';
import {OPERATIONS} from './operations.js';
import {can} from './permissions.js';
import {FIRST_SCHEMA, schemaNeededBy} from './versions.js';

const KIND_KEYS = `noun plural since ability verbs technician held heldWhile dated neededOn namedBy describe
  together whyKept holdsMoney asOf single fields written publicFields searchedFields blank path`;
const FIELD_KEYS = `type storage schema default since label required notEmpty only search
  merge typedAs isSameAs byRule hides filter private keys multiline places names kind onDelete onCleared fields`;

const strayKeys = (object, known) =>
  Object.keys(object).filter(key => !known.split(/\s+/).includes(key));

for (const [name, kind] of Object.entries(KINDS)) {
  test(`${name} names only options and fields that exist`, () => {
    const {fields, technician, dated, namedBy, publicFields} = kind;
    assert.deepEqual(strayKeys(kind, KIND_KEYS), []);
    assert.deepEqual(
      Object.values(fields).flatMap(field => strayKeys(field, FIELD_KEYS)),
      [],
    );
    const named = [
      ...namedBy,
      ...Object.values(dated).filter(Boolean),
      ...(technician?.fields ?? []),
      ...(technician?.rows.reads ?? []),
    ];
    assert.deepEqual(
      named.filter(field => !publicFields.includes(field)),
      [],
    );
  });

  test(`${name} can be held, and let go of, by a device`, () => {
    const {fields, technician, held, dated} = kind;
    const underJob = ['withJob', 'withJobOrRecent'].includes(held);
    assert.equal(underJob, fields.jobId?.kind === 'jobs');
    assert.equal(held === 'whileActive', name === 'jobs');
    // A technician's device runs the same rules, and lists can be narrowed by day.
    const needed = [
      'id',
      ...(underJob ? ['jobId'] : []),
      ...(technician?.rows.reads ?? []),
      ...Object.values(dated).filter(
        field => field && (underJob || field !== 'createdAt'),
      ),
    ];
    assert.deepEqual(
      technician
        ? needed.filter(field => !technician.fields.includes(field))
        : [],
      [],
    );
  });
}

test('every link leads to a kind, and says what its delete does', () => {
  for (const {kind, field, to, onDelete} of LINKS) {
    assert.ok(KINDS[to], `${kind}.${field}`);
    assert.ok(
      ['block', 'remove', 'clear'].includes(onDelete),
      `${kind}.${field}`,
    );
  }
});

test('a technician can tell which of their jobs links to a record', () => {
  for (const {jobField} of LINKED_FROM_JOBS) {
    assert.ok(KINDS.jobs.technician.fields.includes(jobField), jobField);
  }
});

test('every operation names an ability that exists', () => {
  for (const [op, {ability}] of Object.entries(OPERATIONS)) {
    assert.doesNotThrow(
      () => can({role: 'owner'}, ability),
      `${op} needs "${ability}"`,
    );
  }
});

test('whatever a write takes has a label for Unsent work, or says that it has none', () => {
  const unlabelled = Object.entries(OPERATIONS).flatMap(([op, {fields}]) =>
    Object.keys(fields)
      .filter(name => fields[name].label === undefined)
      .map(name => `${op} ${name}`),
  );
  assert.deepEqual(unlabelled, []);
});

// A body for each key that a schema takes, at any depth, as `[path, body]`.
const bodiesFor = schema =>
  schema.innerType
    ? bodiesFor(schema.innerType).map(([path, item]) => [path, [item]])
    : Object.entries(schema.fields ?? {}).flatMap(([key, inner]) => [
        [key, {[key]: null}],
        ...bodiesFor(inner).map(([path, value]) => [
          `${key}.${path}`,
          {[key]: value},
        ]),
      ]);

// That release drops what it does not know, and answers as if it had stored it.
test('only what a 0.1.0 server takes is sent to one', () => {
  const taken = JSON.parse(
    fs.readFileSync('testing/releases/firstWrites.json'),
  );
  for (const [op, {schema}] of Object.entries(OPERATIONS)) {
    for (const [path, body] of [['', {}], ...bodiesFor(schema)]) {
      assert.equal(
        schemaNeededBy([{op, body}]) === FIRST_SCHEMA,
        op in taken && (!path || taken[op].split(' ').includes(path)),
        `${op} ${path}: give it the \`since\` of its migration`,
      );
    }
  }
});
