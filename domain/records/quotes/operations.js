// What can be done to a quote, and what each verb takes.
import {signaturePathField} from '../../documents/signatures.js';
import {MAIL_INPUTS} from '../../paper/mailInputs.js';
import {QUOTE_STATUS_NAMES} from '../../quotes/standing.js';
import {choice, money, text} from '../fieldTypes.js';
import {SEND_INPUTS} from '../invoices/sendInputs.js';
import {answerAs} from './answers.js';
import {create, remove, update} from './drafts.js';
import {send} from './sending.js';

const {expectedTotal, expectedCustomerId} = SEND_INPUTS;

// The status that the sender saw.
const expectedStatus = choice(QUOTE_STATUS_NAMES, {label: false});

export const ANSWER_INPUTS = {
  name: text({label: 'Name'}),
  reason: text({label: 'Reason', max: 2000, multiline: true}),
};

const marking =
  status =>
  ({subject}) => ['Mark', subject, 'as', status];

export default {
  create: {run: create},
  update: {run: update},
  delete: {run: remove},
  send: {
    inputs: {
      ...MAIL_INPUTS,
      expectedTotal,
      expectedCustomerId,
      formerNumber: text({label: false}),
    },
    run: send,
  },
  accept: {
    inputs: {
      name: ANSWER_INPUTS.name,
      signature: text({label: false, schema: signaturePathField()}),
      // The total that the customer agreed to, which a draft may no longer have.
      agreedTotal: money({label: false}),
      expectedStatus,
    },
    run: answerAs('accepted'),
    title: marking('accepted'),
  },
  decline: {
    inputs: {reason: ANSWER_INPUTS.reason, expectedStatus},
    run: answerAs('declined'),
    title: marking('declined'),
  },
};
