// The owner's copy of a whole business, as a ZIP that is made only as fast as it is read.
import fs from 'node:fs/promises';
import {Readable} from 'node:stream';
import {makeZip} from 'client-zip';
import {distinctNames, safeFileName} from '../../domain/documents/fileNames.js';
import {KIND_NAMES, KINDS} from '../../domain/records/kinds.js';
import {present} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {businessById, recordById, selectRecords} from '../db/records.js';
import {pathOf} from '../files/store.js';
import {storedInvoicePaper} from '../invoices/pdf.js';
import {printPaper} from '../paper/print.js';
import {giveWay} from '../workers/giveWay.js';
import {csvOf} from './csv.js';
import {documentsOf} from './documentFolders.js';
import {pagesOf} from './pages.js';

const CHUNK_BYTES = 256 * 1024;

// A column for each field that the API gives, so a new kind or field needs nothing here.
async function* csvOfKind({db, clock}, owner, kind) {
  yield csvOf([KINDS[kind].publicFields]);
  for await (const records of pagesOf(db, owner.businessId, kind)) {
    const rows = records.map(record =>
      Object.values(present(owner, kind, record, clock.now())),
    );
    yield Buffer.from(csvOf(rows, {isStart: false}));
  }
}

async function* invoicePdfs(server, businessId, leaveOut) {
  const {db} = server;
  const listed = await selectRecords(db, businessId, 'invoices', [
    'id',
    'number',
  ]).execute();
  const names = distinctNames(
    listed.map(({id, number}) =>
      safeFileName(`${number ?? `Draft ${id}`}.pdf`),
    ),
  );
  for (const [at, {id}] of listed.entries()) {
    const name = `Invoices/${names[at]}`;
    // A draft may have been deleted since.
    const invoice = await recordById(db, businessId, 'invoices', id);
    try {
      if (invoice) {
        const paper = await storedInvoicePaper(db, invoice);
        yield {
          name,
          input: (await printPaper(server, businessId, paper)).bytes,
        };
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      leaveOut(name, error.message);
    }
  }
}

// In pieces, so that other requests get in while a large file's checksum is worked out.
async function* piecesOf(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}

const nullIfMissing = error =>
  error.code === 'ENOENT' ? null : Promise.reject(error);

async function* documentFiles(server, businessId, leaveOut) {
  const business = await businessById(server.db, businessId);
  for await (const {name, document} of documentsOf(server.db, business)) {
    const {storageKey, createdAt} = document;
    // Read whole, one at a time, so that a download that is dropped leaves no file open.
    const bytes =
      storageKey &&
      (await fs.readFile(pathOf(server, storageKey)).catch(nullIfMissing));
    if (bytes) {
      yield {name, input: piecesOf(bytes), lastModified: createdAt};
    } else {
      leaveOut(
        name,
        storageKey
          ? 'It is missing from the server.'
          : 'It has not been uploaded yet.',
      );
    }
  }
}

async function* entriesOf(server, owner) {
  for (const kind of KIND_NAMES) {
    const name = `Records${KINDS[kind].path}.csv`;
    yield {name, input: csvOfKind(server, owner, kind), compress: true};
  }
  const leftOut = [];
  const leaveOut = (...row) => leftOut.push(row);
  yield* invoicePdfs(server, owner.businessId, leaveOut);
  yield* documentFiles(server, owner.businessId, leaveOut);
  if (leftOut.length) {
    yield {name: 'Left out.csv', input: csvOf([['File', 'Why'], ...leftOut])};
  }
}

async function* givingWay(chunks) {
  for await (const chunk of chunks) {
    await giveWay({isLong: true});
    yield chunk;
  }
}

export const zipOfEverything = (server, owner) =>
  Readable.from(givingWay(makeZip(entriesOf(server, owner))), {
    objectMode: false,
  });
