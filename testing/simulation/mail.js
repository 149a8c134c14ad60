// Holds each invoice mail to what was true once its device's whole queue was in.
import {MINUTE_MS, msBetween} from '~domain/calendar/calendar';
import {isUnpaid} from '~domain/billing/invoicing';
import {mailsTo} from '../mailbox';
import {waitFor} from '../waitFor';
import {readHistory} from './history';

// After this long a mail stops waiting for a device that has dropped off.
const PATIENCE_MS = 2 * MINUTE_MS;

const balanceIn = ({text}) =>
  /Balance due: \$([\d,.]+\d)/.exec(text)?.[1].replaceAll(',', '') ?? '0.00';

const balanceOf = invoice => (isUnpaid(invoice) ? invoice.balance : '0.00');

// Gives a line for each mail that went twice, or told of a balance that was already past.
export const untrueMails = async world => {
  const {site, phones} = world;
  await world.pass(PATIENCE_MS);
  await waitFor(
    async () => !(await site.sql('select id from mails')).length,
    'the mail',
    60000,
  );
  const {applied, changes} = await readHistory(site);
  const faults = [];
  for (const phone of phones) {
    for (const {key, steps} of phone.saved.values()) {
      const {id, body} =
        steps.find(step => step.op === 'invoices.send' && step.body.email) ??
        {};
      const mails = id ? await mailsTo(site, body.email) : [];
      if (!mails.length) {
        continue;
      }
      const [sent, ...behind] = [
        key,
        ...phone.queuedBehind
          .get(key)
          .filter(each => !phone.everSetAside.has(each)),
      ]
        .map(each => applied.get(each))
        .filter(Boolean);
      const inTime = [sent, ...behind].filter(
        ({at}) => msBetween(sent.at, at) < PATIENCE_MS,
      );
      const last = Math.max(...inTime.map(({counter}) => counter));
      const states = changes.filter(change => change.id === id);
      const truths = states
        .slice(states.findLastIndex(({counter}) => counter <= last))
        .filter(({after}) => after.status !== 'void')
        .map(({after}) => balanceOf(after));
      world.count('mails');
      if (inTime.length <= behind.length) {
        world.count('mails whose device dropped off');
      }
      const asSent = states.findLast(({counter}) => counter <= sent.counter);
      if (truths[0] !== balanceOf(asSent.after)) {
        world.count('mails changed by the queue behind them');
      }
      if (mails.length > 1 || !truths.includes(balanceIn(mails[0]))) {
        faults.push({said: mails.map(balanceIn), truths});
      }
    }
  }
  return faults;
};
