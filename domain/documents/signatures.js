// A signature is a picture with the name of who signed. Its `body` is the summary that
// they signed under, and its `createdAt` is when.
import {Refusal} from '../refusals.js';
import {field} from '../schemas/fields.js';

// While it is drawn, it is an SVG path of straight lines in this box: "M10 20L14 26".
export const SIGNATURE_BOX = {width: 600, height: 240};
export const SIGNATURE_PATH_LENGTH = 20000;

const PATH = /^(?:M\d{1,3} \d{1,3}(?:L\d{1,3} \d{1,3})*)*$/;

const pathFault = value =>
  !(
    typeof value === 'string' &&
    value.length <= SIGNATURE_PATH_LENGTH &&
    PATH.test(value)
  ) && 'Give a signature as an SVG path of M and L, in whole numbers.';

export const signaturePathField = () =>
  field(
    {
      type: 'string',
      description: 'An SVG path of M and L, in a box 600 by 240',
    },
    {fault: pathFault},
  );

export const isSignature = document => !!document.signedBy;

const SIGNED = ['jobId', 'customerId', 'title', 'caption', 'label', 'body'];

export const demandAsSigned = (before, after) => {
  if (
    isSignature(before) &&
    SIGNED.some(name => after[name] !== before[name])
  ) {
    throw new Refusal(
      'forbidden',
      'A signature cannot be changed or moved. Ask for a new one.',
    );
  }
};
