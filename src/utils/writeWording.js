// A queued write in a contractor's words.
import {getIn} from 'formik';
import {formatDay, formatInstant} from '~domain/calendar/calendar';
import {formatMoney} from '~domain/money/money';
import {firstFew} from '~domain/records/lists';
import {OPERATIONS} from '~domain/records/operations';
import {joinParts, namingFieldsOf, wordsWith} from '~domain/records/wording';
import {countOf} from '~utils/countOf';
import {placingFieldsOf, shownFieldsOf} from './writeFields';

const {locale} = new Intl.NumberFormat().resolvedOptions();

export const capitalized = text => text.charAt(0).toUpperCase() + text.slice(1);

// Records are named as they stand now, or else as they were when the write was made.
const vocabularyOf = (mentions, tables) => {
  const {
    records = {},
    currency = 'USD',
    timeZone = 'UTC',
  } = {...tables?.business.all[0], ...mentions};
  const find = (kind, id) => ({
    ...records[id],
    ...namingFieldsOf(kind, tables?.[kind].get(id)),
  });
  const money = (amount, places) =>
    formatMoney(amount, currency, {locale, places});
  const when = instant =>
    formatInstant(instant, timeZone, 'MMM D, YYYY, h:mm A');
  return {...wordsWith({find, money}), when};
};

const titleOf = ({op, id, body}, words) => {
  const {kind, title} = OPERATIONS[op];
  const record = {...words.find(kind, id), ...body};
  const subject = words.subjectOf(kind, record);
  return capitalized(joinParts(title({subject, record, body}, words)));
};

const nameIn = (words, kind, record) =>
  record.name || record.title || words.subjectOf(kind, record);

export const nameOfRecord = (kind, record, tables) =>
  nameIn(vocabularyOf(tables.business.all[0], tables), kind, record);

const valueText = ({type, kind, names, places}, value, words) => {
  const {find, money, when} = words;
  const forms = {
    money: () => money(value, places),
    day: () => formatDay(value),
    instant: () => when(value),
    choice: () => names[value],
    json: () => names && value.map(each => names[each]).join(', '),
    link: () =>
      [value]
        .flat()
        .map(id => nameIn(words, kind, find(kind, id)))
        .join(', ') || 'nobody',
    lines: () =>
      value
        .map(
          line =>
            `${line.qty} × ${money(line.unitPrice, 4)} ${line.description}`,
        )
        .join('; '),
  };
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return forms[type]?.() ?? String(value);
};

// What was typed, as `[label, text]`. A change also lists what it emptied.
const detailsOf = ({op, body}, vocabulary) =>
  Object.entries(shownFieldsOf(op))
    .map(([path, spec]) => [spec, getIn(body, path)])
    .filter(([, value]) => value !== undefined)
    .map(([spec, value]) => [spec, value === '' ? null : value])
    .filter(
      ([{type, default: usual}, value]) =>
        op.endsWith('.update') ||
        (value !== null && !(type === 'flag' && value === usual)),
    )
    .map(([spec, value]) => [
      spec.label,
      value === null ? 'none' : valueText(spec, value, vocabulary),
    ]);

// Tells one visit from the job's others: "Tom Reyes, Mar 9, 2027, 9:00 AM".
const placingOf = ({op, id, body}, {find, when}) => {
  const {kind} = OPERATIONS[op];
  const known = {...body, ...find(kind, id)};
  const [personId, startAt] = placingFieldsOf(kind).map(name => known[name]);
  return [personId && find('members', personId).name, startAt && when(startAt)]
    .filter(Boolean)
    .join(', ');
};

// A step that this app does not know, or cannot read, is shown as it was stored.
const stepWords = (step, vocabulary) => {
  try {
    return {
      title: titleOf(step, vocabulary),
      placing: placingOf(step, vocabulary),
      details: detailsOf(step, vocabulary),
    };
  } catch {
    return {
      title: 'A change that this app cannot read',
      details: Object.entries(step.body).map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    };
  }
};

// `tables` may be missing: a removed member's device has none.
export const wordsFor = (write, tables) => {
  const vocabulary = vocabularyOf(write.mentions, tables);
  const {steps, refusal} = write;
  const {title, placing, details} = stepWords(
    steps[refusal?.step ?? 0],
    vocabulary,
  );
  const others = steps.length - 1;
  return {
    title: joinParts([
      title,
      others > 0 && `and ${countOf(others, 'more change')}`,
    ]),
    placing,
    savedAt: vocabulary.when(write.at),
    details,
  };
};

export const writesAsText = (writes, heading) =>
  [
    heading,
    ...writes.flatMap(write =>
      write.steps.map(step => {
        const {title, savedAt, details} = wordsFor({
          ...write,
          steps: [step],
          refusal: null,
        });
        return [
          title,
          ...[['Saved', savedAt], ...details].map(
            ([label, text]) => `  ${label}: ${text}`,
          ),
        ].join('\n');
      }),
    ),
  ].join('\n\n') + '\n';

const LISTED = 5;

export const titlesOf = (writes, tables) =>
  firstFew(writes, LISTED, write => wordsFor(write, tables).title);

export const bulleted = items => items.map(item => `• ${item}`).join('\n');

export const bulletsOf = (writes, tables) => bulleted(titlesOf(writes, tables));

// A piece of stranded work and its reason, in one sentence.
export const refusalText = ({write, upload}, tables) => {
  const {title, placing} = wordsFor(write, tables);
  const name = placing ? `${title} (${placing})` : title;
  return `${upload ? 'Not uploaded' : 'Not saved'}: ${name}. ${write.refusal.message}`;
};
