// How much mail one business may send.
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {addressesIn} from '../../domain/contacts/emailLists.js';
import {RATES} from '../../domain/limits.js';
import {throttle, triesSoFar} from '../accounts/throttle.js';

const trialKey = ({id}) => `trial mail ${id}`;

// Rules may use half of a trial's day, so that its people can still send their own mail.
export const mailsToSpare = async ({db, clock, settings}, business) =>
  business.plan === 'none'
    ? Math.ceil(settings.trialMailsPerDay / 2) -
      (await triesSoFar(db, clock.now(), trialKey(business)))
    : Infinity;

// Runs inside the write, so that a refusal uses none of the allowance.
export const spendMailAllowance = async (tx, settings, books, mails) => {
  const {business, now} = books;
  const {trialMailsPerDay} = settings;
  // A day's wait must not hold up a device's whole queue, so this one is refused for good.
  if (business.plan === 'none') {
    const rate = {
      times: trialMailsPerDay,
      ms: DAY_MS,
      code: 'mail_limit',
      reason: `A free trial can send ${trialMailsPerDay} emails a day, and a subscription has no daily limit.`,
    };
    const addresses = mails.flatMap(({to}) => addressesIn(to));
    await throttle(tx, now, trialKey(business), rate, addresses.length);
  }
  await throttle(
    tx,
    now,
    `mail ${business.id}`,
    RATES.mailsFromBusiness,
    mails.length,
  );
};
