// Bounds on what a request may hold, set well above real use.
import {HOUR_MS, MINUTE_MS} from './calendar/calendar.js';

export const LIMITS = {
  name: 200,
  address: 500,
  email: 254,
  password: 200,
  longText: 20000,
  lineDescription: 10000,
  invoiceLines: 200,
  // In all the lines of one invoice or quote.
  invoiceCharacters: 100000,
  invoiceLineBreaks: 5000,
  amount: '9999999999.99',
  quantity: '9999999',
  assignees: 200,
  batchWrites: 2000,
  groupWrites: 100,
  idempotencyKey: 200,
  pageSize: 200,
  bodyBytes: 1024 * 1024,
  // Of records in a page of a list or of the feed, or in a batch's answer.
  answerBytes: 2 * 1024 * 1024,
  // Of stored records that one write may read, and how long it may take.
  writeReadBytes: 32 * 1024 * 1024,
  writeSeconds: 20,
  fileBytes: 25 * 1024 * 1024,
  reportYears: 10,
  reportRows: 1000,
  largeFileBytes: 2 * 1024 * 1024,
  // A small file can unpack to gigabytes. This admits a 50-megapixel camera.
  picturePixels: 52e6,
  pictureSide: 2048,
  thumbnailSide: 400,
  firstYear: 1970,
  lastYear: 2199,
};

const WRONG_PASSWORDS = {
  ms: 15 * MINUTE_MS,
  reason: 'Too many wrong passwords.',
};
const MAILS = {ms: HOUR_MS, reason: 'Too many emails in the last hour.'};

// How many `times` a thing may happen in `ms`. A right password never counts,
// so a crew behind one network address is not locked out.
export const RATES = {
  wrongPasswordsForAccount: {times: 15, ...WRONG_PASSWORDS},
  wrongPasswordsFromNetwork: {times: 200, ...WRONG_PASSWORDS},
  accountMailsToAddress: {times: 10, ...MAILS},
  accountMailsFromNetwork: {times: 100, ...MAILS},
  mailsFromBusiness: {times: 500, ...MAILS},
};
