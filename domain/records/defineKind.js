// Completes a kind's declaration. All that is not given takes the safe default.
//   noun, plural  what users call it
//   since         the number of the migration that added it
//   fields        what users write, in the order shown. See fieldTypes.js
//   readOnly      what rules work out
//   together      fields that win or lose as one when two edits meet: the first of
//                 `[{names, merge}]` that an edit has whole
//   ability       who writes it: the office by default
//   verbs         which of create, update and delete it has
//   technician    `{rows, fields}`: a rule of rowRules.js, and the fields by name.
//                 Without it, technicians neither read nor write the kind
//   held          which rows a device keeps: 'always'; 'withJob', and all that have
//                 no job; or 'withJobOrRecent', and recent ones that have none
//   dated         the field that dates it, or a `[start, end]` pair
//   heldWhile     `{flag: value}`. A 'withJobOrRecent' row that has them all is kept at any age
//   neededOn      `record => day`, when it keeps its job on devices longer than its date would
//   namedBy       the fields that tell one record from another in a sentence
//   describe      `(those fields, words) => parts` of that sentence. See wording.js
//   whyKept       `(name, plural) => message` when other records block its delete
//   holdsMoney    `record => boolean`. Such a record locks the currency
//   asOf          `(record, now) => record`, for what changes with time alone
//   single        true for the business itself
import {compareAmounts, ZERO} from '../money/money.js';
import {instant, json, text} from './fieldTypes.js';

const namesWhere = (fields, test) =>
  Object.keys(fields).filter(name => test(fields[name]));

export const defineKind = ({fields: written = {}, readOnly, ...declared}) => {
  const {noun, single, dated = 'createdAt'} = declared;
  const fields = {
    id: text(),
    createdAt: instant(),
    updatedAt: instant(),
    // When each field was last edited, and under `editors` by whom.
    stamps: json({private: true}),
    ...(!single && {businessId: text()}),
    ...written,
    ...readOnly,
  };
  const writtenBy = verb =>
    Object.fromEntries(
      Object.entries(written).filter(([, {only = verb}]) => only === verb),
    );
  const amounts = namesWhere(written, ({type}) => type === 'money');
  const [startField, endField] = [dated].flat();
  return {
    plural: `${noun}s`,
    since: 1,
    ability: 'runJobs',
    verbs: ['create', 'update', 'delete'],
    together: [],
    held: fields.jobId ? 'withJob' : 'always',
    namedBy: ['name', 'title', 'jobId'].filter(name => name in fields),
    describe: ({name, title, jobId}, {forJob}) => [
      noun,
      name ?? title,
      forJob(jobId),
    ],
    whyKept: (name, plural) =>
      `${name} has ${plural}, so it cannot be deleted.`,
    holdsMoney: record =>
      amounts.some(name => compareAmounts(record[name] ?? ZERO, ZERO) !== 0),
    asOf: record => record,
    ...declared,
    dated: {startField, endField},
    fields,
    written: {create: writtenBy('create'), update: writtenBy('update')},
    publicFields: namesWhere(fields, field => !field.private),
    searchedFields: namesWhere(fields, field => field.search && !field.kind),
    blank: Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, field.default]),
    ),
  };
};
