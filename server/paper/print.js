// Turns a paper (../../domain/paper/sections.js) into a PDF.
import contentDisposition from 'content-disposition';
import {workerTask} from '../workers/pool.js';

const draw = workerTask(new URL('printTask.js', import.meta.url));

// Gives `{name, mimeType, bytes}`.
export const printPaper = async (server, businessId, paper) => {
  const pdf = await draw(server, businessId, paper);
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
