// What a statement's PDF says.
import {partiesOf} from '../billing/invoicing.js';
import {daysBetween} from '../calendar/calendar.js';
import {isPositive, ZERO} from '../money/money.js';
import {
  balanceLabelOf,
  entryWordsOf,
  heldNoteOf,
  howToSettle,
  invoiceNameOf,
  siteOf,
  statementSumsOf,
} from '../payments/statementWording.js';
import {localWordsOf} from './localWords.js';
import {
  addressees,
  facts,
  list,
  note,
  paperOf,
  sums,
  table,
} from './sections.js';

const entryTable = ({from, opening, entries}, words) =>
  table(
    ['Date', 'Details', 'Amount', 'Balance'],
    [
      [words.day(from), 'Opening balance', '', words.money(opening)],
      ...entries.map(entry => [
        words.day(entry.day),
        entryWordsOf(entry, words),
        entry.change === ZERO ? '' : words.money(entry.change),
        words.money(entry.balance),
      ]),
    ],
    {wide: 1},
  );

const overdueList = ({overdue, overdueInvoices, asOf}, {money, day}) =>
  list(
    `Overdue on ${day(asOf)}: ${money(overdue)}`,
    overdueInvoices.map(({invoice, amount}) => {
      const days = daysBetween(invoice.dueDate, asOf);
      return {
        text: `${money(amount)} on ${invoiceNameOf(invoice)}, ${days} ${days === 1 ? 'day' : 'days'} late`,
        remark: siteOf(invoice),
      };
    }),
  );

// `statement` comes from ../payments/statement.js.
export const statementPaper = (statement, {business, customer}) => {
  const parties = partiesOf({business, customer});
  const words = localWordsOf(parties, business.currency);
  const {from, to, balance, overdue} = statement;
  return paperOf({parties, heading: 'Statement', title: `Statement ${to}`}, [
    facts([
      ['From', words.day(from)],
      ['To', words.day(to)],
      ['Balance', words.money(balance)],
      isPositive(overdue) && ['Overdue', words.money(overdue)],
    ]),
    addressees(parties, 'Account of'),
    entryTable(statement, words),
    sums([
      ...statementSumsOf(statement).map(({label, amount}) => [
        label,
        words.money(amount),
      ]),
      [balanceLabelOf(statement, words), words.money(balance)],
    ]),
    overdueList(statement, words),
    note('Held for you', heldNoteOf(statement, words)),
    note('How to pay', howToSettle(statement, business)),
  ]);
};
