// What a simulated user does about stranded work, and the check that it came back as last seen.
import {expenseIdOf} from '~sync/rescue/receipts';
import {tablesOf} from '../device';

const WAYS_OUT = {
  retry: ({repairs, uploads}, {key, upload}) =>
    upload ? uploads.retry([key]) : repairs.retry(key),
  discard: ({rescue}, {key}, random) =>
    rescue.discard(key, {keepExpense: random.chance(0.5)}),
  fix: async (device, piece, random) => {
    const {rescue} = device;
    const remedy = rescue.remedyFor(piece);
    if (remedy !== 'form') {
      return remedy && rescue.keepAsDraft(piece.key);
    }
    const jobId = random.pick(tablesOf(device).jobs.all.slice(-6))?.id ?? null;
    const hasJob = rescue.formFor(piece).paths.includes('jobId');
    const others = rescue.othersLike(piece.key, jobId);
    await rescue.fix(piece.key, hasJob ? {jobId} : {});
    await rescue.moveAll(others, jobId);
  },
};

// Gives the name of the way that was taken, if anything was stranded.
export const takeWayOut = async (device, random) => {
  const pieces = device.rescue.list();
  const piece =
    random.pick(pieces.filter(({step}) => step.body.checksum)) ??
    random.pick(pieces);
  const way = random.pick(['retry', 'discard', 'fix', 'fix']);
  if (piece) {
    await WAYS_OUT[way](device, piece, random);
  }
  return piece && way;
};

const FOLLOWED = [
  ['documents', 'officeOnly', ({id}) => id, body => body],
  ['documents', 'caption', ({id}) => id, body => body],
  ['expenses', 'amount', expenseIdOf, body => body.expense],
];

// Gives a line for each file that reached the server with other values than it last had:
// those of its author's last edit that never arrived, or else the server's own last.
export const rescuesGoneStale = (world, {applied, changes}) => {
  const faults = [];
  for (const phone of world.phones) {
    // By checksum, the create under which the file was last known.
    const former = new Map();
    for (const [turn, {step: create, key}] of phone.typed.entries()) {
      const {checksum} = create.body;
      const earlier = checksum && former.get(checksum);
      if (checksum) {
        former.set(checksum, {create, turn});
      }
      const isLast =
        phone.typed.findLastIndex(
          each => each.step.id === create.id && each.step.body.checksum,
        ) === turn;
      const isRescue =
        earlier &&
        (earlier.create.id !== create.id || phone.everSetAside.has(key));
      if (!isRescue || !isLast || !applied.has(key)) {
        continue;
      }
      world.count('files rescued');
      for (const [kind, name, idOf, valuesOf] of FOLLOWED) {
        const [oldId, newId] = [earlier.create, create].map(idOf);
        const arrived = changes.find(
          change =>
            change.id === newId && change.counter === applied.get(key).counter,
        );
        const edit = phone.typed
          .slice(earlier.turn + 1, turn)
          .findLast(({step}) => step.id === oldId && name in step.body);
        const stored = changes.findLast(
          change =>
            change.id === oldId && change.counter < applied.get(key).counter,
        );
        const standing = stored?.after ?? valuesOf(earlier.create.body);
        const isUnsent = edit && !applied.has(edit.key);
        const isOverruled =
          isUnsent &&
          (phone.discarded.has(edit.key) ||
            (stored && standing[name] !== edit.step.basedOn[name]));
        const hasOtherExpense =
          kind === 'expenses' &&
          changes.some(
            ({id, after}) =>
              after.documentId === earlier.create.id && id !== oldId,
          );
        // A later mark of Office only reaches back to the writes before it.
        const wasHidden =
          name === 'officeOnly' &&
          phone.typed.some(
            ({step}) =>
              step.id === newId &&
              step.op === 'documents.update' &&
              step.body.officeOnly,
          );
        const allowed = [
          ...(wasHidden ? [true] : []),
          ...(isUnsent ? [edit.step.body[name]] : []),
          ...(isUnsent && !isOverruled ? [] : [standing?.[name]]),
        ];
        if (
          arrived &&
          !hasOtherExpense &&
          // No other technician sees a receipt, and the mark hides none from its own taker.
          !(name === 'officeOnly' && arrived.after.kind === 'receipt') &&
          !allowed.some(
            value => (value || null) === (arrived.after[name] || null),
          )
        ) {
          faults.push(
            JSON.stringify({
              kind,
              name,
              allowed,
              got: arrived.after,
              earlier,
              create,
            }),
          );
        }
      }
    }
  }
  return faults;
};
