// Setting up a business and changing its details.
import {dayOf, startOfDay} from '../../calendar/calendar.js';
import {countryOfBusiness} from '../../contacts/phoneNumbers.js';
import {fieldRefusal} from '../../refusals.js';
import {businessSchema, numberingSchema} from '../../schemas/accounts.js';
import {trialEndFor} from '../../subscription/subscription.js';
import {withLaborRate} from '../../time/labor.js';
import {resumeNumbering} from '../invoices/numbering.js';
import {BLANK_RECORDS} from '../kinds.js';

export const newBusiness = ({id, details, confirmedAt, now}) => {
  const business = {
    ...BLANK_RECORDS.business,
    id,
    address: '',
    taxNumber: '',
    paymentInstructions: '',
    paymentTermsDays: 14,
    timeZone: 'UTC',
    currency: 'USD',
    ...details,
    laborRates: [{from: null, rate: details.laborCostPerHour}],
    nextInvoiceNumber: 1,
    trialEndsAt: trialEndFor(confirmedAt),
    plan: 'none',
    subscriptionState: 'trial',
    createdAt: now,
    updatedAt: now,
  };
  return {...business, country: countryOfBusiness(business)};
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

function* update(books, _id, {laborRateFrom, ...body}) {
  const before = books.business;
  const edits = books.winning(before, body);
  const changes = field => field in edits && edits[field] !== before[field];
  if (changes('currency') && before.currencyLocked) {
    throw fieldRefusal(
      'currency',
      'The currency cannot change once money has been recorded.',
    );
  }
  if (changes('nextInvoiceNumber') && before.invoiceNumberLocked) {
    throw fieldRefusal(
      'nextInvoiceNumber',
      'The numbering cannot change once an invoice has been sent.',
    );
  }
  const business = books.edit('business', before.id, edits);
  books.change('business', before.id, {country: countryOfBusiness(business)});
  if (
    changes('laborCostPerHour') ||
    (edits.laborCostPerHour && laborRateFrom)
  ) {
    yield* changeLaborRate(books, edits.laborCostPerHour, laborRateFrom);
  }
}

export const businessOperations = {
  update: {ability: 'manageBusiness', schema: businessSchema, run: update},
  resume: {
    ability: 'resumeNumbering',
    schema: numberingSchema,
    run: resumeNumbering,
  },
};
