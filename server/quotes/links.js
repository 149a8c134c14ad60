// The secret link in a quote's email. It is stored hashed, and opens that quote alone.
import {
  addDays,
  MINUTE_MS,
  startOfDay,
} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';
import {hashToken, newToken} from '../accounts/secrets.js';
import {throttle} from '../accounts/throttle.js';
import {recordById} from '../db/records.js';
import {networkOf} from '../http/networkRates.js';

// After the quote's last day, or after the email if that is later.
const KEPT_DAYS = 365;

const USES_OF_LINK = {times: 100, ms: 15 * MINUTE_MS};
const WRONG_LINKS_FROM_NETWORK = {times: 60, ms: 15 * MINUTE_MS};

export const linkGone = () =>
  new Refusal(
    'not_found',
    'This link no longer opens a quote. Reply to the email to ask for a new one.',
  );

// Made as the mail leaves, so that the secret is never stored, not even in the mail queue.
export const issueLink = async ({db, clock, publicUrl}, quote, recipient) => {
  const token = newToken();
  const lastDay = [quote.validUntil, clock.now().slice(0, 10)].sort().pop();
  await db
    .insertInto('quoteLinks')
    .values({
      hash: hashToken(token),
      businessId: quote.businessId,
      quoteId: quote.id,
      recipient,
      expiresAt: startOfDay(addDays(lastDay, KEPT_DAYS), 'UTC'),
    })
    .execute();
  return `${publicUrl}/quote?token=${token}`;
};

// Gives `{quote, recipient}`.
export const followLink = async ({db, clock}, request, token) => {
  const now = clock.now();
  const link = await db
    .selectFrom('quoteLinks')
    .selectAll()
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const quote =
    link && (await recordById(db, link.businessId, 'quotes', link.quoteId));
  if (!quote) {
    const key = `quote links ${networkOf(request)}`;
    await throttle(db, now, key, WRONG_LINKS_FROM_NETWORK);
    throw linkGone();
  }
  await throttle(db, now, `quote link ${link.hash}`, USES_OF_LINK);
  return {quote, recipient: link.recipient};
};
