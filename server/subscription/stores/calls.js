// What the two stores' clients share.
import {fieldRefusal, Refusal} from '../../../domain/refusals.js';
import {PRODUCTS} from '../../../domain/subscription/plans.js';

const TIMEOUT_MS = 8000;
const RETRY_SECONDS = 60;

export const badReceipt = () =>
  fieldRefusal('receipt', 'The store does not confirm this purchase.');

export const badSender = () =>
  new Refusal('unauthenticated', 'The store did not sign this notification.');

export const productOf = productId => {
  if (!PRODUCTS.has(productId)) {
    throw fieldRefusal('receipt', 'This purchase is not one of the plans.');
  }
  return PRODUCTS.get(productId);
};

// The reason is for the operator, whose key may be what is wrong.
export const storeOutage = ({log}, host, reason) => {
  log.error(`The store at ${host} gave no answer: ${reason}`);
  return new Refusal(
    'unavailable',
    'The store cannot confirm purchases just now. Nothing is lost: try Restore purchases later.',
    {retryAfter: RETRY_SECONDS},
  );
};

// Gives the JSON answer, or null for a status that means no such purchase.
export const callStore = async (server, url, {unknownAt = [], ...request}) => {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const reply = await fetch(url, {...request, signal});
    const text = await reply.text();
    if (reply.ok) {
      return JSON.parse(text || '{}');
    }
    if (unknownAt.includes(reply.status)) {
      return null;
    }
    throw new Error(`status ${reply.status}`);
  } catch (error) {
    // The rest of the address holds the purchase's token.
    throw storeOutage(server, new URL(url).host, error.message);
  }
};
