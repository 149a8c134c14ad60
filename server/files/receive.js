// Streams the `file` part of a request to disk, and says what arrived.
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import {finished} from 'node:stream';
import multipart from '@fastify/multipart';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {fileTooLarge} from '../../domain/documents/files.js';
import {LIMITS} from '../../domain/limits.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {isReadOnly} from '../../domain/subscription/subscription.js';
import {businessById} from '../db/records.js';
import {demandActive} from '../http/caller.js';

// Up to here an oversize upload is read to its end, so that its sender hears the 413.
const DRAINED_BYTES = 2 * LIMITS.fileBytes;
const SILENCE_MS = 5 * MINUTE_MS;
// Text has no signature to go by. These two are harmless whatever they hold.
const TEXT_TYPES = ['text/plain', 'text/csv'];

// For the scope of routes that take a file.
export const acceptUploads = async (app, limits) => {
  // Any other body is left unread, and the handler says what was wanted.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: {parts: 20, ...limits},
  });
};

// Refuses before a byte is stored. The write checks again, since an upload takes time.
export const demandMayUpload = async ({db, clock}, caller) => {
  demandActive(caller);
  const business = await businessById(db, caller.member.businessId);
  if (isReadOnly(business, clock.now())) {
    throw new Refusal('read_only');
  }
};

const noFile = () =>
  fieldRefusal('file', 'Send one file as multipart, in a field named "file".');

// A fault of the disk is ours. Any other is the request's.
const asRefusal = error =>
  error.syscall === 'write' || error.syscall === 'fsync' || error.status
    ? error
    : fieldRefusal('file', 'The file was cut short. Send it again.');

const writePart = async (part, handle) => {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of part.file) {
    hash.update(chunk);
    sizeBytes += chunk.length;
    await handle.writeFile(chunk);
  }
  if (part.file.truncated) {
    throw fileTooLarge();
  }
  await handle.sync();
  return {checksum: hash.digest('hex'), sizeBytes, claimed: part.mimetype};
};

const readParts = async (request, handle, onPart) => {
  let arrived;
  for await (const part of request.parts()) {
    onPart?.(part);
    if (part.file && (part.fieldname !== 'file' || arrived)) {
      part.file.resume();
    } else if (part.file) {
      arrived = await writePart(part, handle);
    }
  }
  return arrived;
};

// The parser waits for ever on a request that was cut before it began to listen.
const untilCut = raw =>
  new Promise((_resolve, reject) =>
    finished(raw, error => error && reject(error)),
  );

const guardConnection = ({raw}) => {
  const {socket} = raw;
  const before = socket.bytesRead;
  raw.setTimeout(SILENCE_MS, () => raw.destroy());
  // After the parser is attached, since a listener sets the body flowing.
  raw.once('resume', () =>
    raw.on('data', () => {
      if (socket.bytesRead - before > DRAINED_BYTES) {
        raw.destroy();
      }
    }),
  );
};

// `declared` is the type that the document was given. iOS replaces a part's own.
// `onPart` is shown each part, for a form that has fields too.
export const receiveFile = async (request, reply, file, {declared, onPart}) => {
  if (!request.isMultipart()) {
    throw noFile();
  }
  if (request.headers['content-length'] > DRAINED_BYTES) {
    reply.header('Connection', 'close');
    throw fileTooLarge();
  }
  guardConnection(request);
  const handle = await fs.open(file, 'wx');
  const arrived = await Promise.race([
    readParts(request, handle, onPart),
    untilCut(request.raw),
  ])
    .catch(error => {
      request.raw.unpipe().resume();
      throw asRefusal(error);
    })
    .finally(() => handle.close());
  if (!arrived) {
    throw noFile();
  }
  const {claimed, ...facts} = arrived;
  if (!facts.sizeBytes) {
    throw fieldRefusal('file', 'That file is empty.');
  }
  const {fileTypeFromFile} = await import('file-type');
  const detected = await fileTypeFromFile(file).catch(() => null);
  const plain =
    [claimed, declared].find(type => TEXT_TYPES.includes(type)) ??
    'application/octet-stream';
  return {...facts, mimeType: detected?.mime ?? plain};
};
