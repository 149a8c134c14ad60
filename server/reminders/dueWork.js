// Sends what the rules ask for, and makes repeating invoices. Every process runs this.
import {addMs, dayOf, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {addressesIn} from '../../domain/contacts/emailLists.js';
import {whyRulesWait} from '../../domain/reminders/daytime.js';
import {planOf} from '../../domain/reminders/plan.js';
import {throttle} from '../accounts/throttle.js';
import {businessById} from '../db/records.js';
import {mailsToSpare} from '../mail/allowance.js';
import {ownerOf} from '../paper/letter.js';
import {commit} from '../records/commit.js';
import {ACTIONS} from './actions.js';
import {businessesWithRules, loadForPlan} from './load.js';

const LOOK_EVERY_MS = MINUTE_MS;
// A business gets one round this often, whichever process takes it. A backlog
// therefore goes at under half of its hourly mail limit.
export const ROUND = {times: 1, ms: 5 * MINUTE_MS, items: 20};
// A visit that has just been dropped on tomorrow may be moved again, or undone.
const SETTLING_MS = 15 * MINUTE_MS;

const takesRound = (db, now, businessId) =>
  throttle(db, now, `due work ${businessId}`, ROUND).then(
    () => true,
    error => (error.code === 'rate_limited' ? false : Promise.reject(error)),
  );

const isSettled = ({visits = []}, now) =>
  !visits.some(
    ({updatedAt}) => updatedAt > addMs(now, -SETTLING_MS) && updatedAt <= now,
  );

const carryOut = (server, member, {type, id}) =>
  commit(server, {member, request: 'due work'}, async ({books, run}) => {
    if (!whyRulesWait(books.business, books.now)) {
      await run(ACTIONS[type](books, id));
      books.effects = books.effects.map(mail => ({...mail, byRule: true}));
    }
  });

const doRound = async (server, businessId, isStopped) => {
  const {db, clock, log} = server;
  const now = clock.now();
  const business = await businessById(db, businessId);
  if (
    !business ||
    whyRulesWait(business, now) ||
    !(await takesRound(db, now, businessId))
  ) {
    return;
  }
  const today = dayOf(now, business.timeZone);
  const due = planOf(await loadForPlan(db, business, today), now).filter(
    item => item.day === today && isSettled(item, now),
  );
  const owner = due.length && (await ownerOf(db, businessId));
  let spare = due.length && (await mailsToSpare(server, business));
  let left = ROUND.items;
  for (const item of due) {
    const mails = item.isDraft ? 0 : addressesIn(item.customer.email).length;
    if (left > 0 && mails <= spare && !isStopped()) {
      left -= 1;
      spare -= mails;
      // Nothing was marked, so the next round tries again.
      await carryOut(server, owner, item).catch(error =>
        log.error(`The ${item.type} ${item.id} is waiting: ${error.message}`),
      );
    }
  }
};

export const createDueWork = server => {
  const {db, clock, log} = server;
  const report = error => log.error(`Reminders are waiting: ${error.message}`);
  let timer, underWay;

  const lookThrough = async () => {
    for (const businessId of await businessesWithRules(db, clock.now())) {
      if (timer) {
        await doRound(server, businessId, () => !timer).catch(report);
      }
    }
  };

  const look = () =>
    (underWay ??= lookThrough()
      .catch(report)
      .finally(() => {
        underWay = null;
      }));

  return {
    look,
    start: () => {
      timer = setInterval(look, LOOK_EVERY_MS);
    },
    stop: async () => {
      clearInterval(timer);
      timer = null;
      await underWay;
    },
  };
};
