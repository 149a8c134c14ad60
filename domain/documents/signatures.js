// A signature is a picture with the name of who signed. Its `body` is the summary that
// they signed under, and its `createdAt` is when.
import {Refusal} from '../refusals.js';

export const isSignature = document => !!document.signedBy;

const SIGNED = ['jobId', 'customerId', 'title', 'caption', 'label', 'body'];

export const demandAsSigned = (before, after) => {
  if (isSignature(before) && SIGNED.some(name => after[name] !== before[name])) {
    throw new Refusal(
      'forbidden',
      'A signature cannot be changed or moved. Ask for a new one.',
    );
  }
};
