// Saving a write: it is checked by the server's own rules, then stored.
import {v4 as newId} from 'uuid';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS, readStep} from '~domain/records/operations';
import {schemaNeededBy} from '~domain/records/versions';
import {demandFewSteps, demandSendable} from '~domain/records/writeSize';
import {asWritten} from '~domain/records/writtenValues';
import {Refusal} from '~domain/refusals';
import {subscriptionStateAsHeard} from '~domain/subscription/subscription';
import {writeQueued} from '~redux/outbox';
import {readingFor} from './clock';
import {changesToEarlier} from './earlierWrites';
import {mentionsOf} from './mentions';
import {Overlay} from './overlay';

// An edit or a delete says what its author saw: unless the step has its own `basedOn`, what the device
// has `shown`, or what an earlier step of the write has made of it.
const withBasis = (step, overlay, shown) => {
  const {kind, verb, keepsRecord} = OPERATIONS[step.op];
  const record =
    overlay.edits[kind]?.get(step.id) ??
    shown[kind].get(step.id) ??
    overlay.get(kind, step.id);
  if (!record || !['update', 'delete'].includes(verb) || keepsRecord) {
    return step;
  }
  const names = Object.keys(KINDS[kind].written.update).filter(
    name => name in (verb === 'update' ? step.body : record),
  );
  const seen = {...record, ...step.basedOn};
  return {...step, basedOn: asWritten(kind, seen, names)};
};

export const createOutbox = ({commit, cache, view, now}) => {
  // Gives the write's clean steps, schema and mentions, or throws what the server would answer.
  const checkSteps = (state, given, at, shown = view.get().tables) => {
    const {loaded, tables} = view.get();
    const {memberId} = state.account;
    if (!loaded) {
      throw new Refusal('unauthenticated');
    }
    const [business] = tables.business.all;
    if (
      subscriptionStateAsHeard(business, cache.get().syncedAt) === 'expired'
    ) {
      throw new Refusal('read_only');
    }
    demandFewSteps(given.length);
    const overlay = new Overlay(tables, memberId);
    const steps = given
      .map(step => readStep(tables.members.get(memberId), step))
      .map(read => {
        const step = withBasis(read, overlay, shown);
        overlay.applyStep(step, at);
        return step;
      });
    demandSendable(steps, at);
    return {
      steps,
      schema: schemaNeededBy(steps),
      mentions: mentionsOf(steps, overlay),
    };
  };

  // An edit comes after every edit that the user could see, whatever the clock says.
  const stampFor = steps => {
    const {tables} = view.get();
    const seen = steps.map(
      ({op, id}) => tables[OPERATIONS[op].kind].get(id)?.updatedAt ?? '',
    );
    return [now(), ...seen].sort().pop();
  };

  // Resolves to the write's key once it is on disk. Its steps are saved whole or not at all,
  // together with any other redux actions in `alongside`. Null steps are skipped.
  // `undoing` is the key of the write that this one takes back.
  const save = async (given, {alongside = [], undoing} = {}) => {
    const key = newId();
    // Another's change may arrive while this waits for the disk.
    const shown = view.get().tables;
    await commit(state => {
      const wanted = [given].flat().filter(Boolean);
      if (!wanted.length) {
        return alongside;
      }
      const at = stampFor(wanted);
      const {memberId, user} = state.account;
      const write = {
        key,
        at,
        ...checkSteps(state, wanted, at, shown),
        userId: user.id,
        reading: readingFor(state, now(), cache.get()),
      };
      return [
        ...changesToEarlier(state, write.steps, undoing),
        writeQueued({memberId, write}),
        ...alongside,
      ];
    });
    return key;
  };

  return {save, checkSteps, stampFor};
};
