// The days on which a repeating invoice falls, and whether each is sent or left as a draft.
import moment from 'moment-timezone';
import {daysBetween} from '../calendar/calendar.js';
import {restoreDayOf} from './daytime.js';

export const EVERY_NAMES = {
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

// The first turn on or after a day, or null once it has ended. Each is counted from the
// start, so the 31st falls on a short month's last day and then comes back.
export const turnFrom = ({startsOn, every, endsOn}, from) => {
  const turn = count =>
    moment.utc(startsOn).add(count, every).format('YYYY-MM-DD');
  let count = Math.max(0, moment.utc(from).diff(moment.utc(startsOn), every));
  while (turn(count) < from) {
    count += 1;
  }
  return endsOn && turn(count) > endsOn ? null : turn(count);
};

// A finished job's contract goes on. A cancelled one's does not.
export const isRunning = ({nextOn}, job) =>
  !!nextOn && job?.status !== 'cancelled';

const LATE_DAYS = 7;

export const HELD_BECAUSE = {
  restored:
    'The server was restored from a backup. Check that the customer does not have it already.',
  numbering: 'The next invoice number had not been confirmed.',
  late: `It was made more than ${LATE_DAYS} days late.`,
  otherCustomer: 'The job has gone to another customer.',
  noEmail: 'The customer has no email address.',
};

// Why the next turn, made `today`, would be a draft though it is set to be sent.
export const whyHeld = ({business, customer, repeat}, today) => {
  const holds = {
    restored: repeat.nextOn <= restoreDayOf(business),
    numbering: business.numberingUnconfirmed,
    late: daysBetween(repeat.nextOn, today) > LATE_DAYS,
    otherCustomer: customer?.id !== repeat.customerId,
    noEmail: !customer?.email,
  };
  // A draft may have been sent by hand before the restore, too.
  return (
    Object.keys(holds).find(
      reason => holds[reason] && (repeat.sends || reason === 'restored'),
    ) ?? null
  );
};

export const isTurnToSend = ({status, turn}) => status === 'draft' && !!turn;
