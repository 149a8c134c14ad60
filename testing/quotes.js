// Quotes for tests, over HTTP.
import {clientFor, freshEmail, newJob} from './api.js';
import {linkFor} from './mailbox.js';

// 1,157.50 at 8.25%.
export const QUOTE_LINES = [
  {description: 'Water heater, fitted', qty: 1, unitPrice: 1000},
  {description: 'Permit', qty: 1, unitPrice: 75, taxable: false},
];

export const sentQuote = async (office, jobId, fields, sending) => {
  const {id} = await office.post('/quotes', {
    jobId,
    lines: QUOTE_LINES,
    ...fields,
  });
  return office.post(`/quotes/${id}/send`, sending);
};

// A quote on a job of its own, with its link. `say(verb, body)` calls as its customer.
export const emailedQuote = async (
  site,
  office,
  fields,
  name = 'Dana Ruiz',
) => {
  const email = freshEmail('customer');
  const customer = await office.post('/customers', {name, email});
  const job = await newJob(office, {customerId: customer.id});
  const quote = await sentQuote(office, job.id, fields, {email: true});
  const {link, token} = await linkFor(site, email, 'quote');
  const say = (verb, body) =>
    clientFor(site).send('POST', `/customer/quote${verb}`, {token, ...body});
  return {email, job, quote, link, token, say};
};
