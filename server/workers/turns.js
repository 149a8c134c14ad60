// Shares something scarce between businesses. Each has a line of its own, and only
// the front of a line competes, so a long line delays nobody else.
import fastq from 'fastq';
import {Refusal} from '../../domain/refusals.js';

const lineOf = atOnce => fastq.promise(work => work(), atOnce);

// Gives `(businessId, work) => promise`. At most `atOnce` run in all, and `each` for one business.
export const takingTurns = ({atOnce, each = 1, mostWaiting = Infinity}) => {
  const front = atOnce && lineOf(atOnce);
  const lines = new Map();
  return async (businessId, work) => {
    if (!lines.has(businessId)) {
      const line = lineOf(each);
      line.drain = () => lines.delete(businessId);
      lines.set(businessId, line);
    }
    const line = lines.get(businessId);
    if (line.length() >= mostWaiting) {
      throw new Refusal(
        'rate_limited',
        'Your business has a lot under way. Please try again in a moment.',
        {retryAfter: 5},
      );
    }
    return line.push(front ? () => front.push(work) : work);
  };
};
