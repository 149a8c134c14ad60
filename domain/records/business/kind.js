// The business's own details, numbering and subscription.
import {zoneNamed} from '../../calendar/calendar.js';
import {isSamePhone} from '../../contacts/phoneNumbers.js';
import {LIMITS} from '../../limits.js';
import {RULE_FIELDS, RULE_STATE} from '../../reminders/fields.js';
import {
  currencyField,
  decimalField,
  field,
  integerField,
  textField,
} from '../../schemas/fields.js';
import {subscriptionStateAt} from '../../subscription/subscription.js';
import {defineKind} from '../defineKind.js';
import {
  flag,
  instant,
  integer,
  json,
  link,
  longText,
  money,
  percent,
  text,
} from '../fieldTypes.js';
import {everyRow} from '../rowRules.js';
import {WEEK_FIELDS} from './weekFields.js';

const phoneSchema = textField(40).test(
  'has digits',
  'Enter a full phone number.',
  phone => typeof phone !== 'string' || /(\d\D*){5}/.test(phone),
);

const zoneSchema = field(
  {type: 'string'},
  {
    read: name => zoneNamed(name.replace(/\s+/g, '_')) ?? name,
    fault: name =>
      !(typeof name === 'string' && zoneNamed(name)) &&
      'Choose a time zone, like America/New_York.',
  },
);

const plainSequence = integerField(1, 999999999);

// People copy the number as it is printed: INV-0042.
const sequenceAfter = prefix =>
  plainSequence.transform(value =>
    typeof value === 'string'
      ? plainSequence.cast(value.replace(prefix, ''))
      : value,
  );
export const invoiceSequenceSchema = sequenceAfter(/^inv[\s-]*(?=\d)/i);
export const quoteSequenceSchema = sequenceAfter(/^q[\s-]*(?=\d)/i);

export default defineKind({
  noun: 'business',
  single: true,
  ability: 'manageBusiness',
  verbs: ['update'],
  fields: {
    name: text({label: 'Name', required: 'Enter the name of your business.'}),
    phone: text({
      label: 'Phone',
      keys: 'phone',
      isSameAs: isSamePhone,
      schema: phoneSchema,
      required: 'Enter the phone number of your business.',
    }),
    address: text({label: 'Address', max: LIMITS.address, default: ''}),
    logoId: link('logos', {label: 'Logo', only: 'update', since: 16}),
    taxRatePct: percent({
      label: 'Tax rate %',
      required: 'Enter your tax rate, or 0.',
    }),
    laborCostPerHour: money({
      label: 'Labor cost per hour',
      max: 99999,
      required: 'Enter what an hour of labor costs you, or 0.',
    }),
    chargePerHour: money({label: 'Charge per hour', max: 9999999, since: 11}),
    expenseMarkupPct: percent({
      label: 'Markup on expenses %',
      schema: decimalField({max: 1000}),
      default: '0',
      since: 11,
    }),
    taxNumber: text({label: 'Tax number', default: ''}),
    paymentInstructions: longText({
      label: 'Payment instructions',
      max: 2000,
      default: '',
    }),
    paymentTermsDays: integer({
      label: 'Payment terms, in days',
      max: 365,
      default: 14,
      notEmpty: 'Enter a number of days.',
    }),
    nextInvoiceNumber: integer({
      label: 'First invoice number',
      schema: invoiceSequenceSchema,
      default: 1,
      notEmpty: 'Enter a number.',
    }),
    timeZone: text({
      label: 'Time zone',
      schema: zoneSchema,
      default: 'UTC',
      notEmpty: 'Choose a time zone.',
    }),
    currency: text({
      label: 'Currency',
      schema: currencyField(),
      default: 'USD',
      notEmpty: 'Choose a currency.',
    }),
    ...WEEK_FIELDS,
    ...RULE_FIELDS,
  },
  together: [{names: ['workStartsAt', 'workEndsAt']}],
  readOnly: {
    country: text(),
    laborRates: json(),
    currencyLocked: flag(),
    invoiceNumberLocked: flag(),
    nextQuoteNumber: integer({default: 1, since: 17}),
    restoredAt: instant(),
    numberingUnconfirmed: flag(),
    trialEndsAt: instant(),
    plan: text({default: 'none'}),
    planPeriod: text(),
    subscriptionState: text({default: 'trial'}),
    graceStartedAt: instant(),
    ...RULE_STATE,
    // `{store, paidUntil, renews, endsAt}`. With no later word, read-only begins at `endsAt`.
    planTerm: json({since: 23}),
  },
  technician: {
    rows: everyRow,
    fields: [
      'id',
      'createdAt',
      'name',
      'phone',
      'address',
      'country',
      'timeZone',
      'currency',
      'trialEndsAt',
      'plan',
      'planPeriod',
      'subscriptionState',
      'graceStartedAt',
      'planTerm',
      'restoredAt',
      ...Object.keys(WEEK_FIELDS),
    ],
  },
  describe: () => ['the business details'],
  // The labor cost is asked for at setup, when the currency may still be a wrong guess.
  holdsMoney: () => false,
  asOf: (business, now) => ({
    ...business,
    subscriptionState: subscriptionStateAt(business, now),
  }),
});
