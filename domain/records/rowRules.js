// The rules that say which rows of a kind a technician sees. Each is tested here
// on a record, and server/records/visibility.js turns the same rule into SQL.
//
// `holds(record, me, reach)` is given the member's id, and `reach(jobField, value)`,
// which tells whether they are on a job with that value. `reads` names the
// record's fields that it depends on, and `jobLinks` the ways to such jobs.

const rule = (type, holds, details) => ({
  type,
  holds,
  reads: details.field ? [details.field] : [],
  jobLinks: [],
  ...details,
});

const combining =
  (type, method) =>
  (...rules) =>
    rule(type, (...given) => rules[method](each => each.holds(...given)), {
      rules,
      reads: [...new Set(rules.flatMap(each => each.reads))],
      jobLinks: rules.flatMap(each => each.jobLinks),
    });

export const allOf = combining('allOf', 'every');
export const anyOf = combining('anyOf', 'some');
export const everyRow = allOf();

export const isMe = field =>
  rule('isMe', (record, me) => record[field] === me, {field});

export const listsMe = field =>
  rule('listsMe', (record, me) => record[field].includes(me), {field});

export const equals = (field, value) =>
  rule('equals', record => record[field] === value, {field, value});

export const differs = (field, value) =>
  rule('differs', record => record[field] !== value, {field, value});

const viaMyJob = (jobField, field) =>
  rule('viaMyJob', (record, _me, reach) => reach(jobField, record[field]), {
    field,
    jobField,
    jobLinks: [{jobField, field}],
  });

export const onMyJob = viaMyJob('id', 'jobId');

// For a record that jobs link to, such as their customer.
export const linkedFromMyJob = jobField => viaMyJob(jobField, 'id');
