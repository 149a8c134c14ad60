// A notice of a replaced value: what it says, and the steps that answer it.
import isSame from 'fast-deep-equal';
import {valuesToPutBack} from '~domain/records/edits';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {asWritten} from '~domain/records/writtenValues';
import {deleteStep, updateStep} from './steps';
import {capitalized, nameOfRecord, wordsFor} from './writeWording';

// One about a kind or field of a newer release waits for the app that knows it.
export const isReadable = ({recordKind, lost}) =>
  Object.keys(lost).every(
    name => OPERATIONS[`${recordKind}.update`]?.fields[name],
  );

export const closeNoticeStep = ({id}) => deleteStep('replacedValues', id);

export const putBackNoticeStep = ({id}) =>
  deleteStep('replacedValues', id, {wasPutBack: true});

const valuesFor = (notice, tables) => {
  const record = tables[notice.recordKind].get(notice.recordId);
  return record
    ? valuesToPutBack(notice.recordKind, record, notice)
    : notice.lost;
};

// The notice goes first, since the edit may meet another and leave a new one.
export const putBackSteps = (notice, tables) => [
  putBackNoticeStep(notice),
  updateStep(notice.recordKind, notice.recordId, valuesFor(notice, tables)),
];

const storyOf = ({memberId, loserId, winnerId}, {members}) => {
  const nameOf = id => members.get(id)?.name ?? 'Someone else';
  if (loserId === winnerId) {
    return {
      story: 'You changed this on two devices.',
      lostLabel: 'Replaced',
    };
  }
  return memberId === loserId
    ? {
        story: `${nameOf(winnerId)} changed this too, and theirs stands.`,
        lostLabel: 'Yours was',
      }
    : {
        story: `${nameOf(loserId)} had changed this too, and yours stands.`,
        lostLabel: 'Theirs was',
      };
};

// A link that no form shows as a field, such as an expense's receipt.
const unlabelledLinks = (kind, lost, standing) =>
  Object.keys(lost).flatMap(name => {
    const {label, kind: linked} = KINDS[kind].fields[name] ?? {};
    return linked && !label
      ? {
          label: `Attached ${KINDS[linked].noun}`,
          lost: lost[name] ? 'a different one' : 'none',
          now: standing && (standing[name] ? 'the one shown' : 'none'),
        }
      : [];
  });

// `fields` are `{label, lost, now}`. A record that is not on this device has no `now`.
export const noticeWords = (notice, tables) => {
  const {recordKind: kind, recordId, createdAt: at} = notice;
  const lost = valuesFor(notice, tables);
  const record = tables[kind].get(recordId);
  // The rest are inputs, such as the day from which a rate applies.
  const names = Object.keys(lost).filter(name => name in KINDS[kind].fields);
  const standing = record && asWritten(kind, record, names);
  const wordsOf = values =>
    wordsFor(
      {
        at,
        steps: [updateStep(kind, recordId, values)],
        mentions: tables.business.all[0],
      },
      tables,
    );
  const {placing, details} = wordsOf(standing ?? lost);
  const name = nameOfRecord(kind, record ?? {}, tables);
  const nowOf = new Map(record ? details : []);
  return {
    ...storyOf(notice, tables),
    title: capitalized(name),
    placing,
    fields: [
      ...wordsOf(lost).details.map(([label, text]) => ({
        label,
        lost: text,
        now: nowOf.get(label),
      })),
      ...unlabelledLinks(kind, lost, standing),
    ],
    isHere: !!record,
    mayPutBack:
      !!record && names.some(key => !isSame(standing[key], lost[key])),
  };
};
