// The one catalogue of errors: a code, its HTTP status and a default sentence.
export const REFUSALS = {
  unauthenticated: [401, 'Please sign in again.'],
  bad_credentials: [401, 'That email and password do not match.'],
  read_only: [403, 'This business is read-only until it has a subscription.'],
  forbidden: [403, 'Not available for your role.'],
  removed: [403, 'You are no longer a member of this business.'],
  email_unconfirmed: [403, 'Confirm your email address first.'],
  not_found: [404, 'That record was not found. It may have been deleted.'],
  seat_limit: [409, 'Every seat on your plan is taken.'],
  delete_blocked: [409, 'This cannot be deleted while other records need it.'],
  numbering_unconfirmed: [
    409,
    'The server was restored from a backup. This can be sent once the owner has confirmed the next invoice number.',
  ],
  storage_full: [409, 'This business has used all of its storage for files.'],
  mail_limit: [409, 'A free trial can send no more email today.'],
  too_large: [413, 'That is too large to send.'],
  too_much_work: [413, 'That is too much to do at once. Try a smaller part.'],
  invalid: [422, 'Some details need correcting.'],
  bad_status_move: [422, 'That status change is not allowed.'],
  invoice_locked: [422, 'A sent invoice cannot be changed. Void it instead.'],
  not_payable: [422, 'This invoice cannot take a payment.'],
  exceeds_balance: [422, 'That is more than the balance of this invoice.'],
  already_clocked_in: [422, 'Clock out before you clock in again.'],
  rate_limited: [429, 'Too many tries. Please wait a moment.'],
  server_error: [500, 'Something went wrong on the server. Please try again.'],
  unavailable: [503, 'The server cannot do that just now. Please try again.'],
};

// What a refusal may say beside its code and message.
const DETAILS = [
  'fields',
  'retryAfter',
  // Which write of a batch was refused.
  'step',
  // The kind of the record that was not found.
  'missing',
  // How an upload's document stood when it was deleted.
  'lastState',
  // What signs in once the address is confirmed.
  'pendingToken',
  // How an imported file's columns were matched.
  'columns',
];

export const detailsOf = refusal =>
  Object.fromEntries(DETAILS.map(name => [name, refusal[name]]));

export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message ?? REFUSALS[code][1]);
    this.code = code;
    this.status = REFUSALS[code]?.[0];
    Object.assign(this, detailsOf(details));
  }
}

export const fieldRefusal = (field, message, code = 'invalid') =>
  new Refusal(code, message, {fields: {[field]: message}});

// These are about the account or the moment, not the write, so it keeps its place.
const HOLDS = ['read_only', 'unauthenticated', 'removed', 'rate_limited'];

export const isRefusedForGood = error =>
  error.status < 500 && !HOLDS.includes(error.code);
