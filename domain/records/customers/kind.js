// Someone whom the business works for.
import {emailListField} from '../../contacts/emailLists.js';
import {isSamePhone, phoneOf} from '../../contacts/phoneNumbers.js';
import {LIMITS} from '../../limits.js';
import {LEFT_OUT} from '../../reminders/fields.js';
import {defineKind} from '../defineKind.js';
import {flag, integer, json, longText, text} from '../fieldTypes.js';
import {linkedFromMyJob} from '../rowRules.js';

export default defineKind({
  noun: 'customer',
  fields: {
    name: text({
      label: 'Name',
      required: "Enter the customer's name.",
      search: true,
    }),
    phoneE164: text({
      label: 'Phone',
      keys: 'phone',
      max: 40,
      search: true,
      typedAs: phoneOf,
      isSameAs: isSamePhone,
    }),
    email: text({
      label: 'Email',
      keys: 'email',
      schema: emailListField(),
      search: true,
    }),
    address: text({label: 'Address', max: LIMITS.address, search: true}),
    notes: longText({label: 'Notes', default: ''}),
    // Left empty, the business's terms apply.
    paymentTermsDays: integer({
      label: 'Payment terms, in days',
      max: 365,
      since: 11,
    }),
    taxExempt: flag({label: 'Tax exempt', since: 11}),
    ...LEFT_OUT,
    archived: flag({label: 'Archived', filter: true}),
  },
  readOnly: {
    // It is typed as part of the phone number.
    phoneExtension: text({since: 16}),
    statementDelivery: json({since: 22}),
  },
  technician: {
    rows: linkedFromMyJob('customerId'),
    fields: [
      'id',
      'businessId',
      'name',
      'phoneE164',
      'phoneExtension',
      'address',
    ],
  },
  whyKept: (name, plural) =>
    `${name} has ${plural}, so they cannot be deleted. Archive them instead.`,
});
