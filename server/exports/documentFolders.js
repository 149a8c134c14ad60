// Where each document's file goes in the ZIP: in its job's folder, or else its customer's.
import {dayOf} from '../../domain/calendar/calendar.js';
import {distinctNames, safeFileName} from '../../domain/documents/fileNames.js';
import {fileNameOf} from '../../domain/documents/files.js';
import {momentOf} from '../../domain/documents/takenAt.js';
import {finderOf} from '../../domain/exports/table.js';
import {groupedBy} from '../../domain/financials/rows.js';
import {fetchRecords, recordsAmong, selectRecords} from '../db/records.js';
import {pagesOf} from './pages.js';

const FIELDS = [
  'id',
  'jobId',
  'customerId',
  'createdAt',
  'takenAt',
  'kind',
  'title',
  'mimeType',
  'storageKey',
];

// Its id tells two of one name apart, and finds it in the CSVs.
const folderOf = ({id}, name) =>
  safeFileName(name) + ` (${id.slice(0, 8)}${id.slice(-4)})`;

// Yields `{folder, documents}`.
async function* foldersOf(db, {id: businessId, timeZone}) {
  const filesWhere = narrow =>
    fetchRecords(
      'documents',
      narrow(selectRecords(db, businessId, 'documents', FIELDS)),
    );
  const filesOf = (field, owners) =>
    recordsAmong(
      db,
      businessId,
      'documents',
      field,
      owners.map(({id}) => id),
      FIELDS,
    );

  for await (const jobs of pagesOf(db, businessId, 'jobs')) {
    const filesOn = groupedBy(await filesOf('jobId', jobs), 'jobId');
    const customerIds = jobs.map(job => job.customerId);
    const customer = finderOf(
      await recordsAmong(db, businessId, 'customers', 'id', customerIds, [
        'id',
        'name',
      ]),
    );
    for (const job of jobs) {
      const name = `${dayOf(job.createdAt, timeZone)} ${customer(job.customerId).name} - ${job.title}`;
      yield {folder: `Jobs/${folderOf(job, name)}`, documents: filesOn(job.id)};
    }
  }

  const filesWith = groupedBy(
    await filesWhere(query => query.where('jobId', 'is', null)),
    'customerId',
  );
  for await (const customers of pagesOf(db, businessId, 'customers')) {
    for (const customer of customers) {
      yield {
        folder: `Customers/${folderOf(customer, customer.name)}`,
        documents: filesWith(customer.id),
      };
    }
  }
  yield {folder: 'Other files', documents: filesWith(null)};
}

// Yields `{name, document}`. A note has no file: its text is in documents.csv.
export async function* documentsOf(db, business) {
  for await (const {folder, documents} of foldersOf(db, business)) {
    const files = documents.filter(({kind}) => kind !== 'note');
    const names = distinctNames(
      files.map(document =>
        safeFileName(
          `${dayOf(momentOf(document), business.timeZone)} ${fileNameOf(document)}`,
        ),
      ),
    );
    for (const [at, document] of files.entries()) {
      yield {name: `${folder}/${names[at]}`, document};
    }
  }
}
