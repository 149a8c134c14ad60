// Takes a device's queued writes in one request. Each is saved or refused on its own,
// and their mail waits until the last of that queue is in.
import {LIMITS} from '../../domain/limits.js';
import {demandFewSteps} from '../../domain/records/writeSize.js';
import {isRefusedForGood, Refusal} from '../../domain/refusals.js';
import {
  flagField,
  listField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {isAnyLogged} from '../changes/writeLog.js';
import {bodyOfRefusal} from '../http/errors.js';
import {commitAsCaller} from '../http/write.js';
import {keepMailWaiting, releaseWaitingMail} from '../mail/queue.js';
import {
  applyBatch,
  applyWrite,
  matchRoute,
  REQUEST_FIELDS,
} from './applyWrite.js';
import {demandKnownFields} from './knownFields.js';

const keyField = textField(LIMITS.idempotencyKey).required('Give a key.');

const queueSchema = recordOf({
  writes: listField(
    recordOf({
      key: keyField,
      ...REQUEST_FIELDS,
      needs: listField(keyField, LIMITS.groupWrites),
      stopIfRefused: flagField(),
    }),
    LIMITS.groupWrites,
  ).required('Give a list of writes.'),
  more: flagField(),
});

const stepsIn = writes =>
  writes.reduce((sum, {body}) => sum + (body?.writes?.length || 1), 0);

// An earlier copy of this request has gone past the write, and may have told its device
// that it was refused. If the device still wants it, it sends it again.
class AlreadyPassed extends Error {}

const apply = async (context, writes, index) => {
  const [write, ...later] = writes.slice(index);
  const laterKeys = later.map(({key}) => key);
  if (await isAnyLogged(context.tx, context.books.member, laterKeys)) {
    throw new AlreadyPassed();
  }
  if (write.path === '/batch') {
    return applyBatch(context, write.body, {goneIsDone: true});
  }
  const {op, id} = matchRoute(write, index);
  return [await applyWrite(context, op, id, write.body)];
};

// Stops at a failure that is not the write's own fault, since later ones must not pass it.
const commitEach = async (server, caller, writes) => {
  const results = [];
  const unsaved = new Set();
  const skip = key => {
    unsaved.add(key);
    results.push({key, skipped: true});
  };
  let isToComeAgain = false;
  for (const [index, write] of writes.entries()) {
    const {key, method, path, needs = []} = write;
    if (needs.some(needed => unsaved.has(needed))) {
      skip(key);
      continue;
    }
    try {
      const {counter} = await commitAsCaller(
        server,
        caller,
        {
          key,
          request: `${method} ${path}`,
          ability: 'work',
          mailWaitsFor: caller.family,
          rulesOnly: true,
        },
        context => apply(context, writes, index),
      );
      results.push({key, counter});
    } catch (error) {
      if (error instanceof AlreadyPassed) {
        skip(key);
        isToComeAgain = true;
        continue;
      }
      if (!(error instanceof Refusal && isRefusedForGood(error))) {
        if (index) {
          return {results, unfinished: true};
        }
        throw error;
      }
      unsaved.add(key);
      results.push({key, refusal: bodyOfRefusal(error)});
      if (write.stopIfRefused) {
        return {results, unfinished: true};
      }
    }
  }
  return {results, unfinished: isToComeAgain};
};

export const queueRoute = (app, server) => {
  app.post(
    '/queue',
    {
      config: {
        summary: "A device's queued writes, with a result for each",
        ability: 'work',
        body: queueSchema,
      },
    },
    async ({body, caller}) => {
      demandKnownFields({schema: queueSchema}, body);
      const {writes, more} = parseWith(queueSchema, body);
      demandFewSteps(stepsIn(writes));
      const {results, unfinished} = await commitEach(server, caller, writes);
      await (more || unfinished ? keepMailWaiting : releaseWaitingMail)(
        server,
        caller.family,
      );
      return {results};
    },
  );
};
