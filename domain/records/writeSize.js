// What the server takes in one request. The device asks before it says Saved.
/* global TextEncoder */
import {LIMITS} from '../limits.js';
import {Refusal} from '../refusals.js';
import {requestOf} from './operations.js';

// For the key and the wrapping that a write travels in.
const ENVELOPE_BYTES = 1024;

export const demandFewSteps = count => {
  if (count > LIMITS.batchWrites) {
    throw new Refusal(
      'too_large',
      `Save at most ${LIMITS.batchWrites} changes at once.`,
    );
  }
};

export const demandSendable = (steps, at) => {
  const body = JSON.stringify(steps.map(step => requestOf(step, at)));
  const room = LIMITS.bodyBytes - ENVELOPE_BYTES;
  // No character takes more than 3 bytes, so most writes need no counting.
  if (body.length * 3 > room && new TextEncoder().encode(body).length > room) {
    throw new Refusal(
      'too_large',
      'That is too much to save at once. Shorten it, or save it in parts.',
    );
  }
};
