// An invoice as a PDF. The device and the server both make it here.
import {PageSizes, PDFDocument} from 'pdf-lib';
import {
  businessDetailsOf,
  customerDetailsOf,
  dateWordsOf,
  describePayment,
  howToPay,
  invoiceTitle,
  replacementNoteOf,
  taxLabelOf,
} from '../billing/invoiceWording.js';
import {inDateOrder, partiesOn, voidedOf} from '../billing/invoicing.js';
import {safeFileName} from '../documents/fileNames.js';
import {formatMoney, isPositive} from '../money/money.js';
import {ink, MARGIN, PageFlow} from './pageFlow.js';
import {createTypesetter, STAND_IN} from './typesetter.js';

const LETTER_COUNTRIES = 'US CA MX PR GU VI PH CL CO CR DO GT NI PA SV VE BZ';

const NAVY = ink('#10375C');
const GREY = ink('#52627A');
const WHITE = ink('#FFFFFF');
const ORANGE = ink('#F2A154');
const RULE = ink('#E2E8F0');
const BAND = ink('#ECF6FF');
const STAMP_INKS = {DRAFT: GREY, VOID: ink('#B91C1C'), PAID: ink('#166534')};

const BODY = {weight: 'regular', size: 9.5, color: NAVY};
const QUIET = {...BODY, color: GREY};
const STRONG = {...BODY, weight: 'bold'};
const LABEL = {weight: 'bold', size: 8, color: GREY};
const SMALL = {...QUIET, size: 8};
const LARGE = {...STRONG, size: 13};
const TITLE = {...STRONG, size: 10.5};
const HEADING = {...STRONG, size: 20, color: WHITE};
const ON_NAVY = {...BODY, color: RULE};

const UNDER_LETTERHEAD = 28;
const PAD = 10;
const GUTTER = 18;

const stampOf = ({status, number}) =>
  (status === 'void' && 'VOID') ||
  (!number && 'DRAFT') ||
  (status === 'paid' && 'PAID');

const leftCell = (x, width, ...texts) => ({x, width, texts});
const rightCell = (x, width, ...texts) => ({x, width, texts, right: true});

const drawLetterhead = (flow, {parties}) => {
  const side = 130;
  const main = flow.width - side - GUTTER;
  // Each as one paragraph, so that the light letters never outrun their band.
  const name = parties.business.name.replace(/\s+/g, ' ');
  const details = businessDetailsOf(parties)
    .replace(/\s*\n\s*/g, ' · ')
    .replace(/\s+/g, ' ');
  const height =
    flow.heightOf(name, HEADING, main) +
    flow.heightOf(details, ON_NAVY, flow.width);
  flow.bleed(height + UNDER_LETTERHEAD, NAVY, MARGIN);
  flow.row([
    leftCell(0, main, [name, HEADING]),
    rightCell(flow.width - side, side, [
      'INVOICE',
      {...HEADING, color: ORANGE},
    ]),
  ]);
  flow.row([leftCell(0, flow.width, [details, ON_NAVY])]);
  flow.skip(UNDER_LETTERHEAD);
  flow.bleed(4, ORANGE);
  flow.skip(28);
};

const drawStamp = (flow, stamp) => {
  const style = {...LARGE, color: WHITE};
  const width = flow.widthOf(stamp, style) + 2 * PAD;
  const x = flow.width - width;
  const {y} = flow;
  flow.box(26, STAMP_INKS[stamp], x);
  flow.skip(3.5);
  flow.row([leftCell(x + PAD, width, [stamp, style])]);
  flow.y = y;
};

// Each column is `[label, title, details]`, and the page has room for `across` of them.
const drawColumns = (flow, across, columns) => {
  const step = (flow.width + GUTTER) / across;
  flow.row(
    columns.map(([label, title, details], at) =>
      leftCell(
        at * step,
        step - GUTTER,
        [label, LABEL],
        [title, TITLE],
        [details, QUIET],
      ),
    ),
  );
};

const drawParticulars = (flow, {invoice, parties, dates}) => {
  const {customer, job} = parties;
  const stamp = stampOf(invoice);
  if (stamp) {
    drawStamp(flow, stamp);
  }
  drawColumns(flow, 4, [
    ['NUMBER', invoice.number ?? 'To follow'],
    ['ISSUED', dates.issued],
    ['DUE', dates.due],
  ]);
  flow.skip(12);
  flow.box(0.75, RULE);
  flow.skip(14);
  drawColumns(flow, 2, [
    ['BILL TO', customer.name, customerDetailsOf(parties)],
    ['JOB', job.title, job.address],
  ]);
  flow.skip(22);
};

const drawLines = (flow, {invoice, money}) => {
  const titles = ['DESCRIPTION', 'QTY', 'UNIT PRICE', 'AMOUNT'];
  const rows = invoice.lines.map(line => [
    line.description,
    line.qty,
    money(line.unitPrice, 4),
    money(line.lineTotal),
  ]);
  // A column of figures is as wide as its longest, and the words get the rest.
  let edge = flow.width - PAD;
  const columns = [];
  for (const at of [3, 2, 1]) {
    const width = Math.max(
      at > 1 ? 62 : 26,
      ...rows.map(row => flow.widthOf(row[at], BODY) + 1),
    );
    columns[at] = rightCell(edge - width, width);
    edge -= width + GUTTER;
  }
  columns[0] = leftCell(PAD, edge - PAD);
  const drawRow = (texts, style) =>
    flow.row(
      columns.map((cell, at) => ({...cell, texts: [[texts[at], style]]})),
    );
  const drawTitles = () => {
    flow.box(24, NAVY);
    flow.skip(6);
    drawRow(titles, {...LABEL, color: WHITE});
    flow.skip(13);
  };

  flow.needRoom(100);
  drawTitles();
  flow.onContinue = drawTitles;
  for (const row of rows) {
    drawRow(row, BODY);
    flow.skip(6);
    flow.box(0.75, RULE);
    flow.skip(7);
  }
  flow.onContinue = null;
};

const drawTotals = (flow, {invoice, payments, money}) => {
  const x = flow.width * 0.42;
  const figures = flow.widthOf(money(invoice.total), LARGE) + GUTTER;
  const split = flow.width - PAD - figures;
  const drawSum = (label, amount, labelStyle, style) => {
    flow.row([
      leftCell(x + PAD, split - x - 2 * PAD, [label, labelStyle]),
      rightCell(split, figures, [amount, style]),
    ]);
    flow.skip(4);
  };

  const deductions = [
    ...inDateOrder(payments).map(payment => [
      `Paid ${describePayment(payment)}`,
      payment.amount,
    ]),
    ['Voided', voidedOf(invoice, payments)],
  ].filter(([, amount]) => isPositive(amount));

  flow.needRoom(100 + 19 * Math.min(deductions.length, 6));
  flow.skip(2);
  drawSum('Subtotal', money(invoice.subtotal), QUIET, BODY);
  drawSum(taxLabelOf(invoice), money(invoice.tax), QUIET, BODY);
  drawSum('Total', money(invoice.total), STRONG, STRONG);
  for (const [label, amount] of deductions) {
    drawSum(label, money(`-${amount}`), QUIET, BODY);
  }
  flow.needRoom(40);
  flow.skip(4);
  flow.box(34, BAND, x);
  flow.skip(7);
  drawSum('Balance due', money(invoice.balance), LARGE, LARGE);
  flow.skip(8);
};

const drawNote = (flow, label, text, style = BODY) => {
  if (text) {
    flow.skip(14);
    flow.row([leftCell(0, flow.width, [label, LABEL], [text, style])]);
  }
};

const drawFooters = (flow, {invoice, parties}) => {
  const side = 100;
  const text = [stampOf(invoice), invoice.number, parties.business.name]
    .filter(Boolean)
    .join(' · ');
  flow.footers((number, count) => [
    {...leftCell(0, flow.width - side - GUTTER), text, style: SMALL},
    {
      ...rightCell(flow.width - side, side),
      text: `Page ${number} of ${count}`,
      style: SMALL,
    },
  ]);
};

const layOut = async (records, readFont, fontChoice) => {
  const {invoice, payments} = records;
  const parties = partiesOn(records);
  const {business, customer} = parties;
  const money = (amount, places) =>
    formatMoney(amount, invoice.currency, {places});
  const content = {
    invoice,
    payments,
    parties,
    money,
    dates: dateWordsOf(records),
  };

  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(invoiceTitle(invoice));
  document.setAuthor(business.name);
  const typesetter = await createTypesetter(document, readFont, fontChoice);
  const onLetter = LETTER_COUNTRIES.split(' ').includes(business.country);
  const size = onLetter ? PageSizes.Letter : PageSizes.A4;
  const flow = new PageFlow(document, typesetter, size);

  drawLetterhead(flow, content);
  drawParticulars(flow, content);
  drawLines(flow, content);
  drawTotals(flow, content);
  drawNote(flow, 'CORRECTION', replacementNoteOf(invoice));
  drawNote(flow, 'HOW TO PAY', howToPay(invoice, parties));
  drawNote(flow, 'NOTES', invoice.notes);
  const missing = [...typesetter.missing];
  if (missing.length) {
    const notice = `Some characters could not be printed, and show as “${STAND_IN}”.`;
    drawNote(flow, null, notice, SMALL);
  }
  drawFooters(flow, content);

  const name = safeFileName(`${invoiceTitle(invoice)} ${customer.name}.pdf`);
  return {document, name, missing};
};

// `records` is `{invoice, payments, business, customer, job}`; the last three matter only
// for a draft. `readFont(name)` gives a font file's bytes or base64.
// Gives `{name, mimeType, bytes}`, and the `missing` letters that no font has.
export const invoicePdf = async (records, readFont) => {
  // The wide fonts take longer to load than a whole invoice does to set, and few need them.
  const plain = await layOut(records, readFont, {wide: false});
  const {document, name, missing} = plain.missing.length
    ? await layOut(records, readFont, {wide: true})
    : plain;
  return {
    name,
    mimeType: 'application/pdf',
    bytes: await document.save(),
    missing,
  };
};
