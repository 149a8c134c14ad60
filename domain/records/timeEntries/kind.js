// Time that one person worked. With no end, their clock is running.
import {LIMITS} from '../../limits.js';
import {
  idField,
  instantField,
  listField,
  recordOf,
} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {flag, instant, json, link, money, text} from '../fieldTypes.js';
import {BILLED_ON} from '../invoices/workFields.js';
import {isMe} from '../rowRules.js';

const OVERLAP = recordOf({
  id: idField().required('Give the other entry.'),
  startAt: instantField().required('Give when the overlap starts.'),
  endAt: instantField().required('Give when the overlap ends.'),
});

export default defineKind({
  noun: 'time entry',
  plural: 'time entries',
  ability: 'work',
  held: 'withJobOrRecent',
  heldWhile: {flagged: true, reviewed: false},
  dated: ['startAt', 'endAt'],
  fields: {
    jobId: link('jobs', {
      label: 'Job',
      onDelete: 'clear',
      onCleared: ({endAt}, {title}) => !endAt && {deletedJobTitle: title},
      filter: true,
    }),
    memberId: link('members', {
      label: 'Person',
      notEmpty: 'Choose a person.',
      filter: true,
    }),
    startAt: instant({label: 'Start', required: 'Choose when it started.'}),
    endAt: instant({label: 'End'}),
    note: text({label: 'Note', max: 2000, default: ''}),
    reviewed: flag({label: 'Reviewed'}),
    // Each names what was seen, so no edit of it needs weighing against another.
    acceptedOverlaps: json({
      label: false,
      schema: listField(OVERLAP, LIMITS.batchWrites).nullable(),
      byRule: true,
      since: 10,
    }),
  },
  together: [{names: ['startAt', 'endAt', 'reviewed']}],
  readOnly: {
    laborRate: money(),
    flagged: flag(),
    ...BILLED_ON,
    // The job that was deleted while this clock ran, until someone says where the time belongs.
    deletedJobTitle: text({since: 8}),
  },
  technician: {
    rows: isMe('memberId'),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'memberId',
      'startAt',
      'endAt',
      'note',
      'reviewed',
      'acceptedOverlaps',
      'flagged',
      'deletedJobTitle',
    ],
  },
  describe: ({jobId}, {forJob}) => ['time', forJob(jobId)],
});
