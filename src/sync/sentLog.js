// A week of the writes that the server acknowledged. After the server is restored
// from a backup, this device may hold their only copy.
import {addDays} from '~domain/calendar/calendar';
import {OPERATIONS} from '~domain/records/operations';
import {connectionNoted} from '~redux/connection';
import {DEVICE_FORMAT, upgraded} from '~redux/deviceFormat';
import {writesBroughtBack} from '~redux/outbox';

const KEPT_DAYS = 7;

// A key is `sent/<member>/<generation>/<day sent>/<counter>`.
const partsOf = key => {
  const [, , generation, day] = key.split('/');
  return {generation, day};
};

const readLogged = text => {
  const {format = 1, ...write} = JSON.parse(text);
  return upgraded('write', format, write);
};

// The files that sending any member's work again would need.
export const checksumsInSentLogs = async ({storage, store}) => {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith('sent/'),
  );
  const logged = Object.values(await storage.getMany(keys)).map(readLogged);
  const {outbox, account} = store.getState();
  // These reach the log at the next sign-in.
  const queued = account.expired ? Object.values(outbox).flat() : [];
  return new Set(
    [...logged, ...queued].flatMap(({steps}) =>
      steps.map(({body}) => body.checksum),
    ),
  );
};

// What a step tells a restored server of its first time: the number that its customer
// already has for an invoice or quote, or that its email has gone.
const pastOf = ({op, id}, tables) => {
  const {kind, verb, fields = {}} = OPERATIONS[op] ?? {};
  const formerNumber = verb === 'send' && tables[kind].get(id)?.number;
  return {
    ...(formerNumber && {formerNumber}),
    ...(fields.wasEmailed && {wasEmailed: true}),
  };
};

const withItsPast = (write, tables) => ({
  ...write,
  steps: write.steps.map(step => ({
    ...step,
    body: {...step.body, ...pastOf(step, tables)},
  })),
});

export const createSentLog = (
  {storage, store, commit, cache, now},
  memberId,
) => {
  const prefix = `sent/${memberId}/`;
  const keys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const offeredKeys = async () =>
    (await keys()).filter(
      key => partsOf(key).generation !== cache.get().generation,
    );

  const keep = async writes => {
    const {tables, generation} = cache.get();
    await storage.setMany(
      Object.fromEntries(
        writes.map(({sent, ...write}) => [
          `${prefix}${sent.generation}/${now().slice(0, 10)}/${String(sent.counter).padStart(15, '0')}`,
          JSON.stringify({
            ...withItsPast(write, tables),
            format: DEVICE_FORMAT,
          }),
        ]),
      ),
    );
    if (writes.some(({sent}) => sent.generation !== generation)) {
      await review();
    }
  };

  // Drops what is old, and counts what a restore may have lost. That is kept
  // until the user has answered.
  const review = async () => {
    const oldest = addDays(now().slice(0, 10), -KEPT_DAYS);
    const offered = new Set(await offeredKeys());
    await storage.removeMany(
      (await keys()).filter(
        key => !offered.has(key) && partsOf(key).day < oldest,
      ),
    );
    store.dispatch(connectionNoted({offered: offered.size}));
  };

  const dismissOffer = async () => {
    await storage.removeMany(await offeredKeys());
    await review();
  };

  const writesUnder = async found => {
    const stored = await storage.getMany(found);
    return found
      .sort()
      .map(key => readLogged(stored[key]))
      .sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  };

  const read = async () => writesUnder(await keys());

  // They go under their old keys, so one that the backup does have is not doubled.
  const sendAgain = async () => {
    const earlier = await writesUnder(await offeredKeys());
    await commit(() => writesBroughtBack({memberId, earlier}));
    await dismissOffer();
  };

  // Forgets what that generation of the server holds. An offer that is still unanswered stays.
  const clear = async generation =>
    storage.removeMany(
      (await keys()).filter(key => partsOf(key).generation === generation),
    );

  return {keep, read, review, sendAgain, dismissOffer, clear};
};
