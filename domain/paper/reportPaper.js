// What a job's report says: proof of the work, for the customer. It has no money in it.
import {partiesOf} from '../billing/invoicing.js';
import {dayOf, formatInstant} from '../calendar/calendar.js';
import {momentOf} from '../documents/takenAt.js';
import {inListOrder} from '../jobs/checklist.js';
import {localWordsOf} from './localWords.js';
import {chosenIdsOf, contentsOf, offeredFor} from './reportContents.js';
import {
  addressees,
  facts,
  list,
  paperOf,
  photos,
  signature,
} from './sections.js';

// The kinds, each with a `jobId`, that a report is made from.
export const REPORT_KINDS = [
  'visits',
  'checklistItems',
  'documents',
  'expenses',
  'wrapUps',
];

const line = (...parts) => parts.filter(Boolean).join(' · ');

const visitItems = ({visits}, now, {when, nameOf}) =>
  visits
    .filter(({startAt}) => startAt <= now)
    .sort((a, b) => a.startAt.localeCompare(b.startAt))
    .map(({startAt, assigneeId}) => ({
      text: line(when(startAt), nameOf(assigneeId)),
    }));

const checklistItems = (records, {dayAt, nameOf}) =>
  inListOrder(records.checklistItems).map(({text, done, doneBy, doneAt}) => ({
    text,
    isTicked: done,
    remark: done ? line(nameOf(doneBy), doneAt && dayAt(doneAt)) : 'Not done',
  }));

const photoSections = (chosen, {when}) => {
  const labelled = label =>
    chosen
      .filter(photo => (photo.label ?? null) === label)
      .map(photo => ({
        id: photo.id,
        text: photo.caption,
        remark: when(momentOf(photo)),
      }));
  const others = labelled(null);
  return [
    photos('Before', labelled('before')),
    photos('After', labelled('after')),
    photos(others.length < chosen.length ? 'Other photos' : 'Photos', others),
  ];
};

// `records` has the `job`, its `business`, `customer` and `site`, the `members`, and a list for each
// of REPORT_KINDS. `ids` are the notes and photos to show; without them, those that the job names.
export const reportPaper = (records, now, ids) => {
  const {job, business, site, members} = records;
  const parties = partiesOf(records);
  const {day} = localWordsOf(parties);
  const dayAt = instant => day(dayOf(instant, business.timeZone));
  const words = {
    dayAt,
    when: instant =>
      `${dayAt(instant)}, ${formatInstant(instant, business.timeZone)}`,
    nameOf: id => members.find(member => member.id === id)?.name,
  };
  const offered = offeredFor(records);
  const contents = contentsOf(offered, ids ?? chosenIdsOf(job, offered));
  const address = [
    job.address,
    site?.contactName && `On site: ${site.contactName}`,
  ]
    .filter(Boolean)
    .join('\n');
  return paperOf({parties, heading: 'Job report', title: 'Job report'}, [
    facts([
      ['Report date', dayAt(now)],
      job.status === 'completed' &&
        job.completedAt && ['Completed', dayAt(job.completedAt)],
    ]),
    addressees({...parties, job: {title: job.title, address}}, 'Prepared for'),
    list('Visits', visitItems(records, now, words)),
    list('Checklist', checklistItems(records, words)),
    list(
      'Notes',
      contents.notes.map(note => ({
        text: note.body,
        remark: line(words.nameOf(note.createdBy), dayAt(note.createdAt)),
      })),
    ),
    ...photoSections(contents.photos, words),
    ...contents.signatures.map(({id, body, signedBy, createdAt}) =>
      signature('Signed off', {
        pictureId: id,
        summary: body,
        caption: line(signedBy, words.when(createdAt)),
      }),
    ),
  ]);
};
