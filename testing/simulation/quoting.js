// Simulated work on quotes and on the invoices that start from them, in the form of work.js.
import {stillCounts, takerOf} from '~domain/billing/invoicing';
import {
  depositInvoiceFor,
  invoiceFromQuotes,
} from '~domain/quotes/invoiceStart';
import {isAccepted} from '~domain/quotes/standing';
import {answerSteps, sendQuoteStep} from '~screens/quotes/quoteSteps';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {linesFor, withStatus, words} from './typing';

const sentInvoice = (jobId, fields) => {
  const draft = createStep('invoices', {jobId, ...fields});
  return [draft, actionStep('invoices.send', draft.id)];
};

const write = ({some, random}) =>
  createStep('quotes', {jobId: some('jobs').id, lines: linesFor(random)});

const changeDraft = ({some, random}) => {
  const draft = some('quotes', withStatus('draft'));
  return random.pick([
    updateStep('quotes', draft.id, {lines: linesFor(random)}),
    sendQuoteStep(draft),
    sendQuoteStep(draft, {email: 'quotes@example.test'}),
    deleteStep('quotes', draft.id),
  ]);
};

const answer = ({some, random}) =>
  answerSteps(
    some('quotes'),
    ...random.pick([
      ['accept'],
      ['accept'],
      ['accept', {name: words(random), signature: 'M10 20L14 26'}],
      ['decline'],
    ]),
  );

const revise = ({some, random}) => {
  const {id, jobId} = some('quotes', withStatus('sent', 'declined'));
  const lines = linesFor(random);
  const draft = createStep('quotes', {jobId, lines, revisesQuoteId: id});
  return [draft, actionStep('quotes.send', draft.id)];
};

const bill = ({some, random, tables: {quotes, invoices}}) => {
  const quote = some('quotes', isAccepted);
  const {jobId} = quote;
  const whole = invoiceFromQuotes(
    quotes.by('jobId', jobId),
    invoices.by('jobId', jobId),
  );
  return whole && random.chance(0.5)
    ? sentInvoice(jobId, whole).slice(0, random.pick([1, 2]))
    : sentInvoice(jobId, depositInvoiceFor([quote], {depositPct: '20'}));
};

export const OFFICE_QUOTING = [
  [2, write],
  [1, changeDraft],
  [2, answer],
  [1, revise],
  [3, bill],
];

// Gives a line for each thing that quotes and final invoices must never come to.
export const unsoundQuoting = (quotes, invoices) => [
  ...quotes
    .filter(quote => isAccepted(quote) && quote.replacedAt)
    .map(({number}) => `${number} is both accepted and replaced`),
  ...invoices
    .filter(each => !stillCounts(each) && takerOf(each, invoices))
    .map(({number}) => `${number} is taken off, and does not stand`),
];
