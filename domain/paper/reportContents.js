// What a job's report may show, and which of its notes and photos it does.
import {isPicture} from '../documents/files.js';
import {isSignature} from '../documents/signatures.js';
import {momentOf} from '../documents/takenAt.js';
import {fieldRefusal} from '../refusals.js';

export const MOST_REPORT_PHOTOS = 100;
export const MOST_REPORT_CHOICES = 1000;

const oldestFirst = records =>
  records.sort((a, b) =>
    `${momentOf(a)}${a.id}` < `${momentOf(b)}${b.id}` ? -1 : 1,
  );

// Takes the job's own records. A receipt, the picture of any expense and whatever is office-only
// are dropped here, whoever asks for them.
export const offeredFor = ({documents, expenses, wrapUps}) => {
  const receipts = new Set(expenses.map(({documentId}) => documentId));
  const open = documents.filter(
    ({id, kind, officeOnly}) =>
      kind !== 'receipt' && !officeOnly && !receipts.has(id),
  );
  return {
    photos: oldestFirst(
      open.filter(
        each => each.kind === 'photo' && isPicture(each) && !isSignature(each),
      ),
    ),
    notes: oldestFirst([
      ...open.filter(({kind, body}) => kind === 'note' && body),
      ...wrapUps
        .filter(({note}) => note)
        .map(wrapUp => ({...wrapUp, title: 'Wrap-up', body: wrapUp.note})),
    ]),
    signatures: oldestFirst(open.filter(isSignature)),
  };
};

// Photos are in and notes are out, since notes are often for the crew. The job lists the exceptions.
export const chosenIdsOf = ({reportExceptions}, {photos, notes}) => {
  const exceptions = new Set(reportExceptions);
  return [
    ...photos.filter(({id}) => !exceptions.has(id)),
    ...notes.filter(({id}) => exceptions.has(id)),
  ].map(({id}) => id);
};

export const exceptionsFor = (ids, {photos, notes}) =>
  [
    ...photos.filter(({id}) => !ids.includes(id)),
    ...notes.filter(({id}) => ids.includes(id)),
  ].map(({id}) => id);

export const contentsOf = (offered, ids, field = 'include') => {
  const chosen = new Set(ids);
  const [photos, notes] = [offered.photos, offered.notes].map(all =>
    all.filter(({id}) => chosen.has(id)),
  );
  if (photos.length > MOST_REPORT_PHOTOS) {
    throw fieldRefusal(
      field,
      `A report holds at most ${MOST_REPORT_PHOTOS} photos. Leave some out.`,
    );
  }
  return {...offered, photos, notes};
};
