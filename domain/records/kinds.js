// Every kind of record, by the name of its folder, and how kinds link to each other.
import * as declared from './kindList.js';

const pathOf = name =>
  `/${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;

export const KINDS = Object.fromEntries(
  Object.entries(declared).map(([name, kind]) => [
    name,
    {...kind, path: pathOf(name)},
  ]),
);

export const KIND_NAMES = Object.keys(KINDS).sort();

// An object with `build(kind's name)` for each kind.
export const byKind = build =>
  Object.fromEntries(KIND_NAMES.map(kind => [kind, build(kind)]));

export const kindsWhere = test => KIND_NAMES.filter(kind => test(KINDS[kind]));

// What a program may get from us and send back, to no effect.
export const readOnlyFieldsOf = kind => {
  const {publicFields, written} = KINDS[kind];
  return publicFields.filter(
    name => !(written.create[name] && written.update[name]),
  );
};

// The kinds that hang under a job.
export const JOB_PARTS = kindsWhere(({fields}) => fields.jobId);

// Each is `{kind, field, to, onDelete}`.
export const LINKS = KIND_NAMES.flatMap(kind =>
  Object.entries(KINDS[kind].fields)
    .filter(([, {onDelete}]) => onDelete)
    .map(([field, {kind: to, onDelete}]) => ({kind, field, to, onDelete})),
);

export const LINKS_TO = byKind(kind => LINKS.filter(({to}) => to === kind));

// What a technician gets with a job because the job links to it: `{kind, jobField}`.
export const LINKED_FROM_JOBS = KIND_NAMES.flatMap(kind =>
  (KINDS[kind].technician?.rows.jobLinks ?? [])
    .filter(({field}) => field === 'id')
    .map(({jobField}) => ({kind, jobField})),
);
