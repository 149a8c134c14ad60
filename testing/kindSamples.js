// Makes a record of any kind over HTTP, from the sample.js beside its declaration.
import {KINDS, kindsWhere} from '../domain/records/kinds.js';

// The evening of the day that the samples are dated.
export const SAMPLES_NOW = '2025-03-10T22:00:00.000Z';

export const SAMPLED_KINDS = kindsWhere(({verbs}) => verbs.includes('create'));

const sampleOf = kind => import(`../domain/records/${kind}/sample.js`);

export const urlOf = (kind, {id}) => `${KINDS[kind].path}/${id}`;

export const linksOf = kind =>
  Object.entries(KINDS[kind].written.create).filter(
    ([, field]) => field.kind && field.kind !== kind,
  );

// A create's body. `ids` gives the record to link to, by kind, and gains those that
// `office` has to make. A kind that is `underWay` is not linked to, since jobs and
// their parts may link both ways.
export const sampleBody = async (office, kind, ids, underWay = []) => {
  const body = {...(await sampleOf(kind)).default};
  for (const [name, field] of linksOf(kind)) {
    if (field.required || !underWay.includes(field.kind)) {
      ids[field.kind] ??= await linkedSample(office, field.kind, ids, [
        ...underWay,
        kind,
      ]);
      body[name] =
        field.storage === 'json' ? [ids[field.kind]] : ids[field.kind];
    }
  }
  return body;
};

const linkedSample = async (office, kind, ids, underWay) => {
  const body = await sampleBody(office, kind, ids, underWay);
  const record = await office.post(KINDS[kind].path, body);
  const {readiedBy} = await sampleOf(kind);
  if (readiedBy) {
    await office.post(`${urlOf(kind, record)}/${readiedBy}`);
  }
  return record.id;
};

// A change to its first free text, unless the sample has an `edit` of its own.
export const sampleEdit = async kind => {
  const {edit} = await sampleOf(kind);
  const [name] =
    Object.entries(KINDS[kind].written.update).find(
      ([, {label, schema}]) => label && schema.meta()?.maxLength,
    ) ?? [];
  return edit ?? {[name]: 'Edited'};
};
