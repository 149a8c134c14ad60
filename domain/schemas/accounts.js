// What signing up, signing in and setting up a business take.
import {mixed} from 'yup';
import {zoneNamed} from '../calendar/calendar.js';
import {LIMITS} from '../limits.js';
import {
  amountField,
  currencyField,
  dayField,
  emailField,
  field,
  instantField,
  integerField,
  percentField,
  plainText,
  recordOf,
  textField,
} from './fields.js';

export const accountEmail = () =>
  emailField().required('Enter your email address.');

// Never trimmed: a space is part of a password.
const passwordField = (min, message) =>
  mixed()
    .meta({type: 'string', format: 'password'})
    .required(message)
    .test(
      'long enough',
      message,
      value =>
        value === undefined ||
        (typeof value === 'string' && value.length >= min),
    )
    .test(
      'short enough',
      `Use at most ${LIMITS.password} characters.`,
      value => !(value?.length > LIMITS.password),
    );

export const newPassword = () => passwordField(8, 'Use at least 8 characters.');
const knownPassword = () => passwordField(1, 'Enter your password.');

export const linkToken = () =>
  textField().required('Open the link in your email again.');

export const signUpSchema = recordOf({
  email: accountEmail(),
  password: newPassword(),
  name: textField(),
});

export const signInSchema = recordOf({
  email: accountEmail(),
  password: knownPassword(),
});

export const emailOnlySchema = recordOf({email: accountEmail()});
export const tokenOnlySchema = recordOf({token: linkToken()});

export const passwordResetSchema = recordOf({
  token: linkToken(),
  password: newPassword(),
});

export const passwordChangeSchema = recordOf({
  currentPassword: knownPassword(),
  password: newPassword(),
});

const zoneField = () =>
  field(
    {type: 'string'},
    {
      read: name => zoneNamed(name.replace(/\s+/g, '_')) ?? name,
      fault: name =>
        !(typeof name === 'string' && zoneNamed(name)) &&
        'Choose a time zone, like America/New_York.',
    },
  );

export const businessSetupSchema = recordOf({
  name: textField().required('Enter the name of your business.'),
  phone: textField(40)
    .required('Enter the phone number of your business.')
    .test(
      'has digits',
      'Enter a full phone number.',
      phone => typeof phone !== 'string' || /(\d\D*){5}/.test(phone),
    ),
  taxRatePct: percentField().required('Enter your tax rate, or 0.'),
  laborCostPerHour: amountField({max: 99999}).required(
    'Enter what an hour of labor costs you, or 0.',
  ),
  timeZone: zoneField().nonNullable('Choose a time zone.'),
  currency: currencyField().nonNullable('Choose a currency.'),
  address: plainText(LIMITS.address),
  taxNumber: plainText(),
  paymentInstructions: plainText(2000),
  paymentTermsDays: integerField(0, 365).nonNullable('Enter a number of days.'),
});

// People copy the number as it is printed: INV-0042.
const invoiceSequence = () => {
  const plain = integerField(1, 999999999);
  return plain.transform(value =>
    typeof value === 'string'
      ? plain.cast(value.replace(/^inv[\s-]*(?=\d)/i, ''))
      : value,
  );
};

export const businessSchema = businessSetupSchema.shape({
  laborRateFrom: dayField(),
  nextInvoiceNumber: invoiceSequence().nonNullable('Enter a number.'),
});

export const numberingSchema = recordOf({
  nextInvoiceNumber: invoiceSequence().required('Enter a number.'),
  restoredAt: instantField().required("Give the business's restoredAt."),
});
