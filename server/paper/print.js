// Turns a paper (../../domain/paper/sections.js) into a PDF.
import contentDisposition from 'content-disposition';
import {pictureIdsOf} from '../../domain/paper/sections.js';
import {recordById} from '../db/records.js';
import {pathOf} from '../files/store.js';
import {workerTask} from '../workers/pool.js';

const draw = workerTask(new URL('printTask.js', import.meta.url));

// Gives `{name, mimeType, bytes}`.
export const printPaper = async (server, businessId, paper) => {
  const find = (kind, id) => id && recordById(server.db, businessId, kind, id);
  const logo = (await find('logos', paper.business.logoId))?.data;
  const files = {};
  for (const id of pictureIdsOf(paper)) {
    const key = (await find('documents', id))?.storageKey;
    files[id] = key && pathOf(server, key);
  }
  const pdf = await draw(server, businessId, {paper, logo, files});
  return {...pdf, bytes: Buffer.from(pdf.bytes)};
};

export const replyWithPaper = async (server, reply, businessId, paper) => {
  const {name, mimeType, bytes} = await printPaper(server, businessId, paper);
  return reply
    .type(mimeType)
    .header('Content-Disposition', contentDisposition(name))
    .header('Cache-Control', 'private, no-store')
    .send(bytes);
};
