// Puts a refused write back in the queue, with other steps.
import {v4 as newId} from 'uuid';
import {OPERATIONS} from '~domain/records/operations';
import {Refusal} from '~domain/refusals';
import {isFault} from '~utils/setAside';
import {idsMadeBy} from '../queue';
import {replacingQueue, requeued, verbOf} from './queueEdits';
import {offeringLostCost} from './rebook';

const isUpdate = step => verbOf(step) === 'update';

export const resending = (piece, given, context) => {
  const {state, tables, writeOf} = context;
  const {write} = piece;
  if (write.refusal && isFault(write.refusal)) {
    throw new Refusal('invalid', 'The server may have this. Retry it first.');
  }
  // An edit never brings a deleted record back. It is refused on its own, so that it shows.
  const made = idsMadeBy({steps: given});
  const lapsed = given.filter(
    step =>
      isUpdate(step) &&
      !made.includes(step.id) &&
      !tables[OPERATIONS[step.op].kind].get(step.id),
  );
  const steps = given.filter(step => !lapsed.includes(step));
  // A corrected edit is the user's latest word. Anything else keeps the time at which it happened.
  const at = steps.every(isUpdate) ? undefined : write.at;
  const fixed = {...writeOf(steps, at), key: write.key};
  const queue = [
    ...requeued(piece, fixed),
    ...lapsed.map(step => ({
      ...write,
      key: newId(),
      steps: [step],
      refusal: null,
    })),
  ];
  return replacingQueue(state, offeringLostCost(queue, piece, fixed, context));
};
