// The note on a record of how its latest email went: `delivery: {to, at, state, reason}`.
// When it reached some addresses and not others, `refused` lists those.
import {recordsAmong} from '../db/records.js';
import {commit} from '../records/commit.js';
import {ownerOf} from './letter.js';

const REASON_LENGTH = 200;

const isLatest = ({delivery}, {recipient, details}) =>
  delivery?.to === recipient && delivery.at === details.at;

// "Email again" replaces a mail that was still being retried, or still waiting on a device.
export const isReplaced = (record, mail) =>
  (mail.attempts > 1 || mail.details.wasQueued) && !isLatest(record, mail);

// Only what was said about this address or message is shown. The rest is the operator's.
const reasonOf = ({error, couldNotBeMade}) => {
  if (couldNotBeMade) {
    return 'The PDF could not be made. It may be too long.';
  }
  if (error.isEarly) {
    return error.message;
  }
  return ['RCPT TO', 'DATA'].includes(error.command) && error.response
    ? error.response.slice(0, REASON_LENGTH)
    : 'The mail server is not available.';
};

// Gives a letter's `report`. `idKey` is where the mail's details hold the record's id, or several, and `field` where the record has its note.
export const reportDeliveryOn =
  (kind, idKey, field = 'delivery') =>
  async (server, mail, outcome) => {
    const {businessId, details} = mail;
    const ids = [details[idKey]].flat();
    // With no mail service the letter only reaches a folder, and the customer has nothing.
    const filed = outcome.state === 'sent' && !server.settings.smtpUrl;
    const state = filed ? 'filed' : outcome.state;
    const refusals = outcome.refused ?? [];
    const error = outcome.error ?? refusals[0];
    const reason = error ? reasonOf({...outcome, error}) : null;
    const refused = refusals.length > 0 && {
      refused: refusals.map(({recipient}) => recipient),
    };
    const isNews = record =>
      record &&
      isLatest({delivery: record[field]}, mail) &&
      (record[field].state !== state || record[field].reason !== reason);
    const records = await recordsAmong(server.db, businessId, kind, 'id', ids);
    if (!records.some(isNews)) {
      return;
    }
    const member = await ownerOf(server.db, businessId);
    await commit(server, {member, request: 'mail'}, async ({books, run}) => {
      for (const {id} of records) {
        const record = await run(books.find(kind, id));
        if (isNews(record)) {
          books.change(kind, id, {
            [field]: {
              ...record[field],
              state,
              reason,
              ...refused,
              reportedAt: books.now,
            },
          });
        }
      }
    });
  };
