// The page that a quote's link opens. It is one small document with no script, and Mustache
// escapes every value in it. Only a form's POST changes anything, so a mail scanner cannot.
import {hash} from 'node:crypto';
import fs from 'node:fs';
import Mustache from 'mustache';
import {
  businessDetailsOf,
  sumRowsOf,
  untaxedNoteOf,
} from '../../domain/billing/invoiceWording.js';
import {LIMITS} from '../../domain/limits.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {quotePaper} from '../../domain/paper/quotePaper.js';
import {
  answerNoteOf,
  quoteDatesOf,
  quoteNotesOf,
  quoteTitle,
} from '../../domain/quotes/quoteWording.js';
import {ANSWER_INPUTS} from '../../domain/records/quotes/operations.js';
import {Refusal} from '../../domain/refusals.js';
import {parseWith} from '../../domain/schemas/fields.js';
import {asRefusal} from '../http/errors.js';
import {replyWithPaper} from '../paper/print.js';
import {
  ANSWER_SCHEMAS,
  answerAsCustomer,
  storedStateForCustomer,
  whyClosed,
} from './customerAnswers.js';
import {followLink} from './links.js';

const read = name => fs.readFileSync(new URL(name, import.meta.url), 'utf8');
const TEMPLATE = read('customerPage.mustache');
const STYLE = read('customerPage.css');

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'x-robots-tag': 'noindex',
};

const labelled = pairs => pairs.map(([label, text]) => ({label, text}));

const outcomeOf = (quote, state, {day}) =>
  state !== 'sent' && {
    state,
    headline: state === quote.status && answerNoteOf(quote, day),
    text:
      state === 'accepted'
        ? `Thank you. ${quote.frozen.business.name} has your answer.`
        : whyClosed(quote, state),
  };

const pageOf = (quote, state) => {
  const {business, customer, job} = quote.frozen;
  const words = localWordsOf(quote.frozen, quote.currency);
  const {money} = words;
  return {
    title: `${quoteTitle(quote)} from ${business.name}`,
    quote: {
      heading: quoteTitle(quote),
      business: business.name,
      businessDetails: businessDetailsOf(quote.frozen),
      phone: business.phone,
      dial: business.phone?.replace(/[a-z].*|[^\d+]/gi, ''),
      customer: customer.name,
      job,
      dates: labelled(quoteDatesOf(quote, words.day)),
      lines: quote.lines.map(line => ({
        description: line.description,
        workings: [
          `${line.qty} × ${money(line.unitPrice, 4)}`,
          untaxedNoteOf(line, quote),
        ]
          .filter(Boolean)
          .join(' · '),
        amount: money(line.lineTotal),
      })),
      sums: sumRowsOf(quote, words).map(({label, amount}) => ({
        label,
        amount: money(amount),
      })),
      total: money(quote.total),
      notes: labelled(quoteNotesOf(quote, words)),
      outcome: outcomeOf(quote, state, words),
      isOpen: state === 'sent',
      nameLength: LIMITS.name,
      reasonLength: ANSWER_INPUTS.reason.schema.meta().maxLength,
    },
  };
};

const show = (reply, view) =>
  reply.headers(HEADERS).send(Mustache.render(TEMPLATE, {...view, STYLE}));

const tokenOf = ({query}) => String(query.token ?? '');

export const customerPageRoutes = (app, server) => {
  const config = {access: 'public'};
  const follow = request => followLink(server, request, tokenOf(request));
  const showQuote = async (request, reply, {quote}, form) => {
    const state = await storedStateForCustomer(server, quote);
    const token = tokenOf(request);
    return show(reply, {...pageOf(quote, state), token, form});
  };

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  app.setErrorHandler((error, request, reply) => {
    const {status, message} = asRefusal(error, request, server.log);
    return show(reply.code(status), {title: 'Quote', failure: message});
  });

  app.get('/quote', {config}, async (request, reply) =>
    showQuote(request, reply, await follow(request)),
  );

  app.get('/quote/pdf', {config}, async (request, reply) => {
    const {quote} = await follow(request);
    return replyWithPaper(server, reply, quote.businessId, quotePaper({quote}));
  });

  app.post('/quote', {config}, async (request, reply) => {
    const link = await follow(request);
    const typed = request.body ?? {};
    const status = Object.keys(ANSWER_SCHEMAS).find(
      each => each === typed.answer,
    );
    try {
      if (status) {
        const given = parseWith(ANSWER_SCHEMAS[status], typed);
        await answerAsCustomer(server, link, status, given);
      }
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 500) {
        throw error;
      }
      // Any other refusal is about the quote's state, which the page explains.
      if (error.fields) {
        const form = {typed, faults: error.fields};
        return showQuote(request, reply.code(error.status), link, form);
      }
    }
    return reply.redirect(`quote?token=${tokenOf(request)}`, 303);
  });
};
