// Follows each value that a user saved: it stood, or was replaced by someone who had
// seen it, or its author was told that it lost.
import {msBetween} from '~domain/calendar/calendar';
import {phoneOf, toE164} from '~domain/contacts/phoneNumbers';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';

const PHONES = ['phoneE164', 'contactPhone'];

// The parts of a field that can stand or fall alone, as text.
const partsOf = (kind, name, record) => {
  const value = record?.[name];
  if (value === undefined) {
    return [];
  }
  if (kind === 'visits' && name === 'endAt') {
    return [String(msBetween(record.startAt, value))];
  }
  if (PHONES.includes(name) && value) {
    return [toE164(phoneOf({...record, phoneE164: value}), 'US')];
  }
  if (name === 'lines') {
    return value.map(
      line => `${line.description} ${line.qty} ${line.unitPrice}`,
    );
  }
  return KINDS[kind].fields[name].multiline && value
    ? value.split('\n')
    : [value].flat().map(part => JSON.stringify(part));
};

// A rule decides these, or works them out from what is given.
const isRuled = (kind, name) =>
  !KINDS[kind].fields[name] ||
  KINDS[kind].fields[name].byRule ||
  (kind === 'documents' && name === 'customerId');

const appliedWrites = ({phones}, {applied}) =>
  phones
    .flatMap(phone =>
      [...phone.saved.values()].map(write => ({...write, phone})),
    )
    .filter(({key}) => applied.has(key))
    .map(write => ({...write, counter: applied.get(write.key).counter}))
    .sort((left, right) => left.counter - right.counter);

// A later mark of Office only is added to the writes before it, which may have arrived already.
const wasTyped = ({phone, key}, {id, body}, name) =>
  name !== 'officeOnly' ||
  phone.typed.find(each => each.key === key && each.step.id === id)?.step.body[
    name
  ] === body[name];

// It only takes a wrap-up off the office's list, as deleting the wrap-up does.
const isDismissal = (kind, name) => kind === 'wrapUps' && name === 'dismissed';

// A delete counts as an edit of every field, which leaves nothing.
const editsIn = (write, {deletes}) =>
  write.steps.flatMap(step => {
    const {kind, verb} = OPERATIONS[step.op];
    const isDelete =
      verb === 'delete' &&
      deletes.some(
        each => each.id === step.id && each.counter === write.counter,
      );
    const fields = isDelete
      ? KINDS[kind].written.update
      : verb === 'update' && step.body;
    return Object.keys(fields || {})
      .filter(name => !isRuled(kind, name) && wasTyped(write, step, name))
      .filter(name => !(isDelete && isDismissal(kind, name)))
      .map(name => ({...step, kind, name, isDelete}));
  });

// Gives a line for each value that went in silence.
export const valuesLostInSilence = (world, history) => {
  const faults = [];
  const records = new Map();
  // By record and field, who wrote each part that stands.
  const authors = new Map();
  const changes = [...history.changes];
  for (const write of appliedWrites(world, history)) {
    const earlier = new Map();
    const notices = [];
    while (changes[0]?.counter <= write.counter) {
      const {counter, kind, id, after} = changes.shift();
      if (counter === write.counter && kind === 'replacedValues') {
        notices.push(after);
      } else if (counter === write.counter && !earlier.has(id)) {
        earlier.set(id, records.get(id));
      }
      records.set(id, after);
    }
    for (const {kind, id, name, body, basedOn, isDelete} of editsIn(
      write,
      history,
    )) {
      const parts = record => partsOf(kind, name, record);
      const before = earlier.get(id) ?? records.get(id);
      const after = isDelete ? null : records.get(id);
      const seen = parts(write.seen?.[id] ?? basedOn);
      const slot = `${id} ${name}`;
      const written = authors.get(slot) ?? new Map();
      const isTold = (part, {memberId}) =>
        notices.some(
          notice =>
            notice.recordId === id &&
            notice.memberId === memberId &&
            parts(notice.lost).includes(part),
        );
      const judge = (part, author) => {
        if (isTold(part, author)) {
          world.count('values shown as replaced');
        } else {
          faults.push(
            JSON.stringify({
              kind,
              name,
              part,
              before,
              after,
              steps: write.steps,
            }),
          );
        }
      };
      for (const part of parts(before)) {
        const author = written.get(part);
        if (author && !parts(after).includes(part)) {
          written.delete(part);
          if (seen.includes(part) || author.phone === write.phone) {
            world.count('values replaced by someone who had seen them');
          } else {
            judge(part, author);
          }
        }
      }
      for (const part of parts(body).filter(each => !seen.includes(each))) {
        world.count('values edited');
        // A visit's times lose as one, even where the start that stands is the same.
        // So does a phone number that was typed another way.
        const lostWhole =
          (kind === 'visits' || PHONES.includes(name)) &&
          isTold(part, write) &&
          parts(before).includes(part);
        if (parts(after).includes(part) && !lostWhole) {
          written.set(part, write);
        } else {
          judge(part, write);
        }
      }
      authors.set(slot, written);
    }
  }
  return faults;
};
