// A store's receipt for a subscription.
import {PLAN_PERIODS, PLANS} from '../subscription/plans.js';
import {choiceField, recordOf, textField} from './fields.js';

export const verifySchema = recordOf({
  receipt: recordOf({
    store: choiceField(['local']).required('Name the store.'),
    transactionId: textField().required("Give the purchase's id."),
    plan: choiceField(Object.keys(PLANS)).required('Choose a plan.'),
    period: choiceField(Object.keys(PLAN_PERIODS)).required(
      'Choose monthly or yearly.',
    ),
    state: choiceField(['active', 'grace', 'expired']).required(
      "Give the subscription's state.",
    ),
  }).required("Send the store's receipt."),
});
