// A photo, receipt, file or note, kept with a job or a customer.
import {LIMITS} from '../../limits.js';
import {field} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {
  choice,
  flag,
  instant,
  integer,
  link,
  longText,
  text,
} from '../fieldTypes.js';
import {allOf, anyOf, differs, equals, isMe, onMyJob} from '../rowRules.js';

const DOCUMENT_KIND_NAMES = {
  photo: 'Photo',
  receipt: 'Receipt',
  file: 'File',
  note: 'Note',
};

export const PHOTO_LABEL_NAMES = {before: 'Before', after: 'After'};

const checksumSchema = field(
  {type: 'string', description: "The file's SHA-256, in hex"},
  {
    read: value => value.toLowerCase(),
    fault: value =>
      !(typeof value === 'string' && /^[0-9a-f]{64}$/.test(value)) &&
      'Give a SHA-256 in hex.',
  },
);

const SET_AT_CAPTURE = {label: false, only: 'create'};

export default defineKind({
  noun: 'document',
  ability: 'work',
  held: 'withJobOrRecent',
  fields: {
    jobId: link('jobs', {label: 'Job', onDelete: 'remove', filter: true}),
    customerId: link('customers', {
      label: 'Customer',
      onDelete: 'remove',
      filter: true,
    }),
    title: text({label: 'Title', max: 255, default: '', search: true}),
    caption: text({label: 'Caption', max: LIMITS.address, search: true}),
    label: choice(PHOTO_LABEL_NAMES, {label: 'Label'}),
    body: longText({label: 'Text', search: true}),
    officeOnly: flag({label: 'Office only', hides: true}),
    kind: choice(DOCUMENT_KIND_NAMES, {
      ...SET_AT_CAPTURE,
      required: 'Choose a kind of document.',
      filter: true,
    }),
    mimeType: text({...SET_AT_CAPTURE, default: ''}),
    sizeBytes: integer({...SET_AT_CAPTURE, max: LIMITS.fileBytes, default: 0}),
    checksum: text({...SET_AT_CAPTURE, schema: checksumSchema}),
    // See domain/documents/signatures.js.
    signedBy: text({label: 'Signed by', only: 'create', since: 12}),
    takenAt: instant({...SET_AT_CAPTURE, since: 13}),
    uploadState: choice(
      {pending: 'Pending', uploaded: 'Uploaded', failed: 'Failed'},
      {label: false, only: 'update', byRule: true},
    ),
  },
  readOnly: {storageKey: text(), createdBy: link('members')},
  technician: {
    rows: anyOf(
      allOf(equals('kind', 'receipt'), isMe('createdBy')),
      allOf(
        differs('kind', 'receipt'),
        equals('officeOnly', false),
        anyOf(isMe('createdBy'), onMyJob),
      ),
    ),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'customerId',
      'title',
      'caption',
      'label',
      'body',
      'officeOnly',
      'kind',
      'mimeType',
      'sizeBytes',
      'checksum',
      'signedBy',
      'takenAt',
      'uploadState',
      'storageKey',
      'createdBy',
    ],
  },
  namedBy: ['kind', 'title', 'jobId'],
  describe: ({kind = 'document', title, expense, jobId}, words) => [
    kind,
    title && `“${title}”`,
    words.ofAmount(expense?.amount),
    words.forJob(jobId),
  ],
});
