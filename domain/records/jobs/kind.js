// A piece of work for a customer. What a device holds, and what a technician sees, follows it.
import {mergeSets} from '../../edits/merges.js';
import {JOB_STATUS_NAMES} from '../../jobs/jobStatus.js';
import {LIMITS} from '../../limits.js';
import {ZERO} from '../../money/money.js';
import {REMINDED} from '../../reminders/fields.js';
import {defineKind} from '../defineKind.js';
import {
  choice,
  day,
  degrees,
  flag,
  instant,
  json,
  link,
  longText,
  money,
  people,
  text,
} from '../fieldTypes.js';
import {listsMe} from '../rowRules.js';
import {reportIds} from './report.js';

export default defineKind({
  noun: 'job',
  // See workingSet.js.
  held: 'whileActive',
  fields: {
    customerId: link('customers', {
      label: 'Customer',
      required: 'Choose a customer.',
      filter: true,
      search: true,
    }),
    assigneeIds: people({label: 'Assigned to'}),
    title: text({
      label: 'Title',
      required: 'Give the job a title.',
      search: true,
    }),
    status: choice(JOB_STATUS_NAMES, {
      label: 'Status',
      default: 'lead',
      notEmpty: 'Choose a status.',
      byRule: true,
      filter: true,
    }),
    quotedAmount: money({label: 'Quote', default: ZERO}),
    siteId: link('sites', {
      label: 'Site',
      onDelete: 'clear',
      filter: true,
      since: 12,
    }),
    address: text({
      label: 'Address',
      max: LIMITS.address,
      default: '',
      search: true,
    }),
    latitude: degrees(90, {label: 'Latitude'}),
    longitude: degrees(180, {label: 'Longitude'}),
    description: longText({label: 'Description', default: ''}),
    noInvoiceNeeded: flag({label: 'Needs no invoice'}),
    // See ../../paper/reportContents.js.
    reportExceptions: reportIds({
      default: [],
      merge: mergeSets,
      only: 'update',
    }),
  },
  together: [{names: ['latitude', 'longitude']}],
  readOnly: {
    // How the job's report was last emailed.
    reportDelivery: json({since: 16}),
    // When each person was last taken off it.
    formerAssignees: json({private: true}),
    completedAt: instant(),
    settled: flag(),
    touchedOn: day(),
    // How the last emailed confirmation of its visits went.
    delivery: json({since: 20}),
    ...REMINDED,
  },
  technician: {
    rows: listsMe('assigneeIds'),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'customerId',
      'assigneeIds',
      'title',
      'status',
      'siteId',
      'address',
      'latitude',
      'longitude',
      'description',
      'completedAt',
      'touchedOn',
    ],
  },
});
