// The work that needs its author's decision, each piece as they last saw it.
//
// A piece is `{key, write, step, original, upload, earlier, later}`. `key` is a refused write's,
// or an upload's id. `step` is what the piece is about, folded from `original`, and `write`
// holds it. `earlier` and `later` are the rest of the queue, less the edits that were folded in;
// they are as long as the queue, so they are made only when read.
// A file's piece also has the edits that lost to a later one, as `overtaken`.
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {OPERATIONS} from '~domain/records/operations';
import {selectWrites} from '~redux/outbox';
import {isFault} from '~utils/setAside';
import {createStep} from '~utils/steps';
import {isUnfinished, selectUnsentUploads} from '../files/uploadList';
import {idsMadeBy, placesNaming, placesTouching, queueOf} from '../queue';
import {lastSeen} from './lastSeen';
import {verbOf, withSteps} from './queueEdits';

const NOTHING = [];

// A later edit may be the only one to have named the job that the record is on now.
const mentionsIn = (write, others) => ({
  ...write.mentions,
  records: Object.assign(
    {},
    ...[write, ...others].map(({mentions}) => mentions?.records),
  ),
});

// The `writes`, with the `rest` in place of those that were `folded`.
const afterFolding = (writes, folded, rest) => {
  const gone = new Set(folded.map(({key}) => key));
  const left = new Map(rest.map(each => [each.key, each]));
  return writes.flatMap(
    each => left.get(each.key) ?? (gone.has(each.key) ? [] : each),
  );
};

const pieceOfWrite = (writes, write, index) => {
  const original = write.steps[index];
  const place = placesNaming(writes, original.id).find(
    at => writes[at].key === write.key,
  );
  // The server may have taken it after all, so it must stay as it was sent.
  const mayChange = !(write.refusal && isFault(write.refusal));
  const isFolded = verbOf(original) === 'create' && mayChange;
  const related = placesTouching(
    writes,
    isFolded ? idsMadeBy({steps: [original]}) : [],
  )
    .filter(at => at > place)
    .map(at => writes[at]);
  const {step, rest, tookIn} = isFolded
    ? lastSeen(write, original, related)
    : {step: original, rest: [], tookIn: []};
  const steps = write.steps.map(each => (each === original ? step : each));
  return {
    key: write.key,
    write: {
      ...write,
      steps: steps.filter(Boolean),
      refusal: write.refusal && {...write.refusal, step: index},
      mentions: mentionsIn(write, tookIn),
    },
    step,
    original,
    get earlier() {
      return writes.slice(0, place);
    },
    get later() {
      return afterFolding(writes.slice(place + 1), related, rest);
    },
  };
};

// A rescue may have taken steps out of it while it was on its way.
export const pieceOfRefused = (writes, write) =>
  pieceOfWrite(
    writes,
    write,
    Math.min(write.refusal.step, write.steps.length - 1),
  );

// Its document is on the server, or was, or was never made. The upload keeps its values.
export const pieceOfFile = (writes, upload, mentions) => {
  const {id, at, document, failure, editedAt} = upload;
  const original = createStep('documents', {...document, id});
  const write = {key: id, at, mentions};
  const isItsCreate = step => step.id === id && step.op === original.op;
  const isOpen = ({sent, refusal}) =>
    !sent && (!refusal || refusal.code === 'not_found');
  const related = placesTouching(writes, idsMadeBy({steps: [original]}))
    .map(place => writes[place])
    .filter(isOpen);
  const open = related.flatMap(each =>
    each.steps.some(isItsCreate)
      ? withSteps(
          each,
          each.steps.filter(step => !isItsCreate(step)),
        )
      : [each],
  );
  const {
    step: folded,
    rest,
    tookIn,
    overtaken,
  } = lastSeen(write, original, open, editedAt);
  const step = folded?.id === id ? folded : original;
  return {
    key: id,
    write: {
      ...write,
      steps: [step],
      mentions: mentionsIn(write, tookIn),
      refusal: failure && {...failure, step: 0},
    },
    step,
    original,
    upload,
    overtaken,
    earlier: [],
    get later() {
      return afterFolding(writes, related, rest);
    },
  };
};

// A file whose document is refused, or waits behind something that is.
export const pieceOfHeldFile = (writes, upload) => {
  const {id: key} = upload;
  const write = writes.find(
    each => !each.sent && idsMadeBy(each).includes(key),
  );
  const index = write.steps.findIndex(({id}) => id === key);
  return {...pieceOfWrite(writes, write, index), key, upload};
};

// It has no refused write that could still make its document.
export const isLoneFile = ({upload}) => !!upload && !upload.refusedKey;

// Its author has since deleted it, or moved it off the record that has gone.
export const isAnswered = ({step, original, write, upload}) =>
  !upload &&
  (!step ||
    (write.refusal.code === 'not_found' &&
      Object.entries(OPERATIONS[step.op].fields).some(
        ([name, {onDelete}]) =>
          onDelete &&
          original.body[name] &&
          step.body[name] !== original.body[name],
      )));

export const refusedPieces = weakMapMemoize(writes =>
  queueOf(writes).refused.map(({write}) => pieceOfRefused(writes, write)),
);

// The refused writes, then the failed uploads. An edit of a failed upload's document is part of it.
export const selectStranded = createSelector(
  [state => selectWrites(state), selectUnsentUploads],
  (writes, uploads) => {
    const files = uploads
      .filter(each => each.failure && !each.awaitsWrite && !isUnfinished(each))
      .map(upload => pieceOfFile(writes, upload));
    const ids = new Set(files.flatMap(({write}) => idsMadeBy(write)));
    const isPartOfFile = ({write: {steps, refusal}}) =>
      refusal.code === 'not_found' && steps.every(({id}) => ids.has(id));
    const pieces = [
      ...refusedPieces(writes).filter(
        piece => !isAnswered(piece) && !isPartOfFile(piece),
      ),
      ...files,
    ];
    return pieces.length ? pieces : NOTHING;
  },
);
