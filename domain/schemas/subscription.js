// A store's receipt for a subscription.
import {PLAN_PERIODS, PLANS, STORE_NAMES} from '../subscription/plans.js';
import {choiceField, recordOf, textField} from './fields.js';

// The App Store's holds three certificates.
const LONGEST_TOKEN = 20000;

const neededBy = (stores, schema, message) =>
  schema.when('store', ([store]) =>
    stores.includes(store) ? schema.required(message) : schema,
  );

const local = (schema, message) => neededBy(['local'], schema, message);

export const verifySchema = recordOf({
  receipt: recordOf({
    store: choiceField([...Object.keys(STORE_NAMES), 'local']).required(
      'Name the store.',
    ),
    token: neededBy(
      Object.keys(STORE_NAMES),
      textField(LONGEST_TOKEN),
      "Give the store's purchase token.",
    ),
    transactionId: local(textField(), "Give the purchase's id."),
    plan: local(choiceField(Object.keys(PLANS)), 'Choose a plan.'),
    period: local(
      choiceField(Object.keys(PLAN_PERIODS)),
      'Choose monthly or yearly.',
    ),
    state: local(
      choiceField(['active', 'grace', 'expired']),
      "Give the subscription's state.",
    ),
  }).required("Send the store's receipt."),
});
