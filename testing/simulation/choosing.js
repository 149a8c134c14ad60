// Chooses a simulated user's next work from what their device shows.
import {isOffice} from '~domain/records/permissions';
import {OFFICE_BILLED_WORK} from './billedWork';
import {BOOKING_WORK} from './bookings';
import {CALENDAR_WORK} from './calendarWork';
import {GETTING_PAID} from './gettingPaid';
import {CHASING_WORK} from './chasing';
import {FIELD_MEETINGS, OFFICE_MEETINGS} from './meetings';
import {PAPER_WORK} from './paperWork';
import {OFFICE_QUOTING} from './quoting';
import {FIELD_SITE_WORK, OFFICE_SITE_WORK} from './siteWork';
import {FIELD_WORK, OFFICE_WORK} from './work';

// A few of the newest, so that devices often meet on one record.
const RECORDS_IN_PLAY = 6;

export const byWeight = choices =>
  choices.flatMap(([weight, choice]) => Array(weight).fill(choice));

const IN_THE_FIELD = byWeight([
  ...FIELD_WORK,
  ...FIELD_SITE_WORK,
  ...FIELD_MEETINGS,
]);
const IN_THE_OFFICE = byWeight([
  ...OFFICE_WORK,
  ...OFFICE_SITE_WORK,
  ...OFFICE_BILLED_WORK,
  ...OFFICE_QUOTING,
  ...BOOKING_WORK,
  ...PAPER_WORK,
  ...GETTING_PAID,
  ...CALENDAR_WORK,
  ...CHASING_WORK,
  ...OFFICE_MEETINGS,
]);

// A business gives half of its office's time to one of these, so that rare writes meet too.
const FAVOURITES = [
  [...OFFICE_BILLED_WORK, ...FIELD_SITE_WORK, ...OFFICE_MEETINGS],
  null,
  OFFICE_QUOTING,
  GETTING_PAID,
  OFFICE_SITE_WORK,
  [...BOOKING_WORK, ...CALENDAR_WORK],
  [...CHASING_WORK, ...PAPER_WORK],
];

export const favouriteOf = seed => {
  const work = FAVOURITES[seed % FAVOURITES.length];
  return work && byWeight(work);
};

class NothingToDo extends Error {}

// Gives the steps of one write, or `{inTurn}` with those of several, or null when there was nothing to do it to.
export const chooseWork = (device, random, favourite) => {
  const {tables} = device.view.get();
  const me = tables.members.get(device.store.getState().account.memberId);
  const some = (kind, test = () => true) => {
    const candidates = tables[kind].all.filter(test);
    if (!candidates.length) {
      throw new NothingToDo();
    }
    return random.pick(candidates.slice(-RECORDS_IN_PLAY));
  };
  const now = device.now();
  const inTheOffice =
    favourite && random.chance(0.5) ? favourite : IN_THE_OFFICE;
  const work = random.pick(isOffice(me) ? inTheOffice : IN_THE_FIELD);
  try {
    return work({some, random, me, tables, now, today: now.slice(0, 10)});
  } catch (error) {
    if (error instanceof NothingToDo) {
      return null;
    }
    throw error;
  }
};
