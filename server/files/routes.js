// Sending and fetching a document's file.
import fs from 'node:fs/promises';
import contentDisposition from 'content-disposition';
import {fileNameOf, isPicture} from '../../domain/documents/files.js';
import {LIMITS} from '../../domain/limits.js';
import {notFound} from '../../domain/records/books.js';
import {
  attachFile,
  demandUploader,
} from '../../domain/records/documents/operations.js';
import {Refusal} from '../../domain/refusals.js';
import {choiceField, parseWith, recordOf} from '../../domain/schemas/fields.js';
import {recordById} from '../db/records.js';
import {write} from '../http/write.js';
import {recordIdFrom} from '../records/recordId.js';
import {needVisible} from '../records/visibility.js';
import {lastStateFor} from './deletedDocuments.js';
import {acceptUploads, demandMayUpload, receiveFile} from './receive.js';
import {demandRoomFor} from './storageUse.js';
import {
  moveIntoStore,
  pathOf,
  storageKeyOf,
  withTemporaryFile,
} from './store.js';
import {needThumbnail} from './thumbnails.js';

const FILE_PATH = '/documents/:id/file';
const downloadQuery = recordOf({size: choiceField(['thumb'])});

const needUploadable = async (server, {caller, params}) => {
  await demandMayUpload(server, caller);
  const {db, settings} = server;
  const {member} = caller;
  const id = recordIdFrom('documents', params.id);
  const found = await recordById(db, member.businessId, 'documents', id);
  const document =
    found?.createdBy === member.id
      ? found
      : await needVisible(db, member, 'documents', id);
  demandUploader(member, document);
  await demandRoomFor(db, settings, document, 1);
  return document;
};

const upload = async (server, request, reply) => {
  const document = await needUploadable(server, request);
  const {businessId, id} = document;
  await withTemporaryFile(server, async file => {
    const arrived = await receiveFile(request, reply, file, {
      declared: document.mimeType,
    });
    const storageKey = storageKeyOf(document, arrived.checksum);
    await write(server, request, reply, async ({books, tx, run}) => {
      const before = await run(books.find('documents', id));
      await run(attachFile(books, id, {...arrived, storageKey}));
      await demandRoomFor(tx, server.settings, before, arrived.sizeBytes);
      await moveIntoStore(server, file, storageKey);
    });
  });
  const stored = await recordById(server.db, businessId, 'documents', id);
  if (!stored) {
    throw notFound('documents');
  }
  const {storageKey, checksum, sizeBytes, mimeType, uploadState} = stored;
  return {storageKey, checksum, sizeBytes, mimeType, uploadState};
};

const explainRefusal = async (server, {caller, params}, error) => {
  if (error instanceof Refusal && error.code === 'not_found') {
    const id = recordIdFrom('documents', params.id);
    error.lastState = await lastStateFor(server, caller.member, id);
  }
  throw error;
};

const download = async (server, {caller, params, query}, reply) => {
  const {size} = parseWith(downloadQuery, query);
  const {db} = server;
  const document = await needVisible(db, caller.member, 'documents', params.id);
  if (!document.storageKey) {
    throw new Refusal('not_found', 'This file has not been uploaded yet.');
  }
  const key = size
    ? await needThumbnail(server, document)
    : document.storageKey;
  const served = size ? {...document, mimeType: 'image/jpeg'} : document;
  const disposition = contentDisposition(fileNameOf(served), {
    type: isPicture(served) ? 'inline' : 'attachment',
    fallback: fileNameOf(served).replace(/[^ -~]/g, '_'),
  });
  const handle = await fs.open(pathOf(server, key)).catch(error => {
    throw error.code === 'ENOENT'
      ? new Refusal('not_found', 'This file is missing from the server.')
      : error;
  });
  return reply
    .headers({
      'Content-Type': served.mimeType,
      'Content-Length': (await handle.stat()).size,
      'Content-Disposition': disposition,
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'private, no-store',
    })
    .send(handle.createReadStream());
};

export const fileRoutes = async (app, server) => {
  await acceptUploads(app, {fileSize: LIMITS.fileBytes, fieldSize: 1024});

  app.post(
    FILE_PATH,
    {
      config: {
        summary: "Upload a document's file: multipart, in a field named file",
        ability: 'work',
      },
    },
    (request, reply) =>
      upload(server, request, reply).catch(error =>
        explainRefusal(server, request, error),
      ),
  );

  app.get(
    FILE_PATH,
    {
      config: {
        summary: "Download a document's file, or a picture's thumbnail",
        ability: 'work',
        query: downloadQuery,
      },
    },
    (request, reply) => download(server, request, reply),
  );
};
