// Setting up a business and changing its details.
import {formatInvoiceNumber} from '../../billing/invoicing.js';
import {dayOf, startOfDay} from '../../calendar/calendar.js';
import {countryOfBusiness} from '../../contacts/phoneNumbers.js';
import {fieldRefusal} from '../../refusals.js';
import {trialEndFor} from '../../subscription/subscription.js';
import {withLaborRate} from '../../time/labor.js';
import {day, instant, integer, schemaFrom} from '../fieldTypes.js';
import {resumeNumbering} from '../invoices/numbering.js';
import {KINDS} from '../kinds.js';
import {isCurrencyFixed} from './currencyLock.js';
import {invoiceSequenceSchema, quoteSequenceSchema} from './kind.js';
import {hoursFault} from './weekFields.js';

export const businessSetupSchema = schemaFrom(KINDS.business.written.create);

const demandHours = business => {
  if (hoursFault(business)) {
    throw fieldRefusal('workEndsAt', hoursFault(business));
  }
};

export const newBusiness = (
  {id, details, confirmedAt, now},
  usualWeekStart,
) => {
  const business = {
    ...KINDS.business.blank,
    id,
    ...details,
    laborRates: [{from: null, rate: details.laborCostPerHour}],
    trialEndsAt: trialEndFor(confirmedAt),
    createdAt: now,
    updatedAt: now,
  };
  demandHours(business);
  const country = countryOfBusiness(business);
  const weekStartsOn = details.weekStartsOn ?? usualWeekStart(country);
  return {...business, country, weekStartsOn};
};

function* changeLaborRate(books, rate, chosenDay) {
  const {id, laborRates, timeZone} = books.business;
  const today = dayOf(books.at, timeZone);
  const from = chosenDay ?? today;
  if (from > today) {
    throw fieldRefusal('laborRateFrom', 'Choose today or an earlier day.');
  }
  books.change('business', id, {
    laborRates: withLaborRate(laborRates, from, rate),
  });
  const startAt = {from: startOfDay(from, timeZone)};
  for (const entry of yield* books.where('timeEntries', {startAt})) {
    books.change('timeEntries', entry.id, {laborRate: rate});
  }
}

function* update(books, _id, {laborRateFrom, ...edits}) {
  const before = books.business;
  const changes = field => field in edits && edits[field] !== before[field];
  if (changes('currency') && isCurrencyFixed(before)) {
    throw fieldRefusal(
      'currency',
      'The currency cannot change while money is on record.',
    );
  }
  if (changes('nextInvoiceNumber') && before.invoiceNumberLocked) {
    throw fieldRefusal(
      'nextInvoiceNumber',
      'The numbering cannot change once an invoice has been sent.',
    );
  }
  const business = books.edit('business', before.id, edits);
  demandHours(business);
  books.change('business', before.id, {country: countryOfBusiness(business)});
  if (edits.overdueReminderDays && !before.overdueReminderDays.length) {
    books.change('business', before.id, {overdueRuleSince: books.at});
  }
  if (edits.logoId) {
    yield* books.need('logos', edits.logoId);
    books.change('logos', edits.logoId, {wasUsed: true});
  }
  if (changes('currency')) {
    for (const {id} of yield* books.where('invoices', {status: 'draft'})) {
      books.change('invoices', id, {currency: business.currency});
    }
  }
  if (
    changes('laborCostPerHour') ||
    (edits.laborCostPerHour && laborRateFrom)
  ) {
    yield* changeLaborRate(books, edits.laborCostPerHour, laborRateFrom);
  }
}

// A rate that lost keeps its day, so that putting it back prices the same hours.
const dayOfLostRate = (books, {laborCostPerHour: lost}, before, body) =>
  lost && {
    laborRateFrom:
      (lost === before.laborCostPerHour
        ? before.laborRates.at(-1).from
        : body.laborRateFrom) ?? dayOf(books.at, before.timeZone),
  };

export default {
  update: {
    inputs: {laborRateFrom: day({label: 'New rate applies from'})},
    run: update,
    lostInputs: dayOfLostRate,
  },
  resume: {
    ability: 'resumeNumbering',
    inputs: {
      nextInvoiceNumber: integer({
        label: 'Next invoice number',
        schema: invoiceSequenceSchema,
        required: 'Enter a number.',
      }),
      nextQuoteNumber: integer({
        label: 'Next quote number',
        schema: quoteSequenceSchema,
        since: 17,
      }),
      restoredAt: instant({
        label: false,
        required: "Give the business's restoredAt.",
      }),
    },
    run: resumeNumbering,
    title: ({body}) => [
      'Next invoice number',
      formatInvoiceNumber(body.nextInvoiceNumber),
    ],
  },
};
