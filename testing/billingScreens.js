// Steps on the invoice screens that several browser tests take.
import fs from 'node:fs/promises';
import {button, input} from './browser.js';
import {pdfText} from './pdfText.js';
import {waitFor} from './waitFor.js';

export const lineCard = (page, number) =>
  page.getByRole('group', {name: `Line ${number}`, exact: true});

export const openLine = async (page, number) => {
  const line = lineCard(page, number);
  await line.waitFor();
  if (await button(line, /^Edit /).count()) {
    await button(line, /^Edit /).tap();
  }
  return line;
};

export const fillLine = async (page, number, [description, qty, price]) => {
  const line = await openLine(page, number);
  await input(line, 'Description').fill(description);
  await input(line, 'Quantity').fill(qty);
  await input(line, 'Unit price').fill(price);
};

// Waits until the totals on screen read so, such as `{Subtotal: '$349.99'}`.
export const seeTotals = async (page, figures) => {
  const totals = page.getByRole('group', {name: 'Totals'});
  for (const [label, value] of Object.entries(figures)) {
    await totals.filter({hasText: `${label}${value}`}).waitFor();
  }
};

export const answer = (page, label) =>
  button(page.getByRole('dialog').last(), label).tap();

export const invoiceAction = async (page, label) => {
  await button(page, 'Invoice actions').tap();
  await answer(page, label);
};

export const recordPayment = async (page, amount) => {
  await button(page, 'Record payment').tap();
  await input(page, 'Amount').fill(amount);
  await button(page, 'Save payment').tap();
};

export const sharedPdf = async page => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share PDF').tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: pdfText(await fs.readFile(await download.path())),
  };
};

export const startInvoice = async (page, job) => {
  await page.goto(`jobs/${job.id}`);
  await page.getByRole('tab', {name: 'Billing'}).tap();
  await button(page, 'New invoice').tap();
};

// Waits until the server has an invoice with these fields, and gives it.
export const invoiceReaches = (office, fields) =>
  waitFor(
    async () =>
      (await office.get('/invoices')).items.find(invoice =>
        Object.entries(fields).every(
          ([name, value]) => invoice[name] === value,
        ),
      ),
    `an invoice with ${JSON.stringify(fields)}`,
  );
