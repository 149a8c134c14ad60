// Holds each invoice, reminder and receipt to what was true once its device's whole queue was in.
import {MINUTE_MS, msBetween} from '~domain/calendar/calendar';
import {isUnpaid} from '~domain/billing/invoicing';
import {mailsTo} from '../mailbox';
import {waitFor} from '../waitFor';
import {readHistory} from './history';

// After this long a mail stops waiting for a device that has dropped off.
const PATIENCE_MS = 2 * MINUTE_MS;

const balanceOf = invoice => (isUnpaid(invoice) ? invoice.balance : '0.00');

// By operation: the record that its mail is about, the words before its amount, and what that should be.
const LETTERS = {
  'invoices.send': {
    about: ({id}) => id,
    label: 'Balance due:',
    amountOf: balanceOf,
  },
  'customers.remind': {
    about: ({body}) => body.invoiceIds[0],
    label: 'Total overdue:',
    amountOf: balanceOf,
  },
  'payments.emailReceipt': {
    about: ({id}) => id,
    label: 'your payment of',
    amountOf: ({amount}) => amount,
  },
};

const amountAfter = (label, {text}) =>
  new RegExp(`${label} \\$([\\d,.]+\\d)`).exec(text)?.[1].replaceAll(',', '') ??
  '0.00';

// Gives a line for each mail that went twice, or told of an amount that was already past.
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
      const step = steps.find(({op, body}) => LETTERS[op] && body.email);
      const mails = step ? await mailsTo(site, step.body.email) : [];
      if (!mails.length) {
        continue;
      }
      const {about, label, amountOf} = LETTERS[step.op];
      const said = mails.map(mail => amountAfter(label, mail));
      const [sent, ...behind] = [
        key,
        ...phone.queuedBehind
          .get(key)
          .filter(
            each =>
              !phone.everSetAside.has(each) && !phone.turnedAway.has(each),
          ),
      ]
        .map(each => applied.get(each))
        .filter(Boolean);
      const inTime = [sent, ...behind].filter(
        ({at}) => msBetween(sent.at, at) < PATIENCE_MS,
      );
      const last = Math.max(...inTime.map(({counter}) => counter));
      const states = changes.filter(change => change.id === about(step));
      const truths = states
        .slice(states.findLastIndex(({counter}) => counter <= last))
        .filter(({after}) => after.status !== 'void')
        .map(({after}) => amountOf(after));
      world.count('mails');
      if (inTime.length <= behind.length) {
        world.count('mails whose device dropped off');
      }
      const asSent = states.findLast(({counter}) => counter <= sent.counter);
      if (truths[0] !== amountOf(asSent.after)) {
        world.count('mails changed by the queue behind them');
      }
      if (mails.length > 1 || !truths.includes(said[0])) {
        faults.push({step, said, truths});
      }
    }
  }
  return faults;
};
