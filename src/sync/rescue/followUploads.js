// Keeps each unsent upload's values the same as its document's and expense's, whoever
// changes them. When those records are deleted, the upload is all that is left of them.
//
// An upload's `followed` has the feed's place when it was last changed, the job that the
// server had it on, and `takenAway` once the document has gone while that job stood.
// Its `editedAt` has, by record and field, when the server last took an edit.
import isSame from 'fast-deep-equal';
import {OPERATIONS} from '~domain/records/operations';
import {predatesRestore} from '~domain/records/restores';
import {expenseIdOf} from './receipts';
import {pieceOfFile} from './stranded';

const {expense: EXPENSE, ...DOCUMENT} = OPERATIONS['documents.create'].fields;

const JOB_DELETED = {code: 'not_found', message: 'Its job was deleted.'};

// What a body leaves out stays out while the record has its default.
const withValuesOf = (record, body, fields) => ({
  ...body,
  ...Object.fromEntries(
    Object.entries(fields)
      .filter(([name, field]) => name in body || record[name] !== field.default)
      .filter(([name]) => name in record)
      .map(([name]) => [name, record[name]]),
  ),
});

const hasLostItsJob = ({document, followed}, {jobs}) =>
  [document.jobId, followed.jobId].some(id => id && !jobs.get(id));

// With no `record` the document's values stay as they are. With no `expense`, it has none.
const bodyWith = (body, record, expense) => {
  const {expense: spent = {}, ...document} = body;
  // A document on a job takes that job's customer.
  const filed = record?.jobId ? {...record, customerId: null} : record;
  return {
    ...(filed ? withValuesOf(filed, document, DOCUMENT) : document),
    ...(expense && {expense: withValuesOf(expense, spent, EXPENSE.fields)}),
  };
};

const bodyAsShown = (
  {id, document: body},
  {documents, expenses},
  takenAway,
) => {
  const record = documents.get(id);
  if (record) {
    return bodyWith(body, record, expenses.by('documentId', id)[0]);
  }
  const kept = expenses.get(expenseIdOf({id, body}));
  // An expense that went with its job comes back with its receipt. Any other stays deleted.
  return kept || takenAway ? bodyWith(body, null, kept) : body;
};

// The upload's fields, from the server's word on its deleted document.
export const asLastStood = (upload, lastState, generation) => {
  const {document, expense, wentWithJob, counter, editedAt} = lastState;
  return {
    ...(wentWithJob && {failure: JOB_DELETED}),
    document: bodyWith(upload.document, document, expense),
    editedAt,
    followed: {
      jobId: document?.jobId ?? null,
      takenAway: !(document && wentWithJob),
      counter,
      generation,
    },
  };
};

// `seen` is `{tables, confirmed}`: what the screens show, and the cache behind it.
// Gives the upload's changed fields, or nothing.
export const followUpload = (upload, writes, {tables, confirmed}) => {
  const {id, at, document, unfiled, awaitsWrite} = upload;
  const {counter, generation} = confirmed;
  const record = tables.documents.get(id);
  const {followed = {jobId: document.jobId ?? null, takenAway: false}} = upload;
  // The server or another tab has told of more than this tab's feed has brought.
  const isBehind =
    followed.generation === generation && followed.counter > counter;
  if (unfiled || isBehind || (awaitsWrite && !record)) {
    return null;
  }
  const takenAway =
    !record &&
    (followed.takenAway ||
      !(
        hasLostItsJob({document, followed}, tables) ||
        predatesRestore(tables.business.all[0], at)
      ));
  const shown = bodyAsShown(upload, tables, takenAway);
  // Edits that are too late for the document are still the user's last word.
  const body = record
    ? shown
    : pieceOfFile(writes, {...upload, document: shown}).step.body;
  const {jobId} = confirmed.tables.documents.get(id) ?? followed;
  const isUnchanged =
    isSame(body, document) &&
    jobId === followed.jobId &&
    takenAway === followed.takenAway;
  return isUnchanged
    ? null
    : {document: body, followed: {jobId, takenAway, counter, generation}};
};
