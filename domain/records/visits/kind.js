// One person's booked time on a job.
import {mergeSpans} from '../../edits/merges.js';
import {dueDayOf, isService} from '../../schedule/repeats.js';
import {
  choiceField,
  clockTimeField,
  dayField,
  idField,
  integerField,
  recordOf,
} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {flag, instant, json, link, longText, text} from '../fieldTypes.js';
import {allOf, isMe, onMyJob} from '../rowRules.js';

// A repeating visit's rule, and where the rule puts this one. See schedule/repeats.js.
const repeatSchema = recordOf({
  unit: choiceField(['week', 'month']).required('Choose week or month.'),
  every: integerField(1, 52).required('Say how often.'),
  turn: integerField(0, 100000).required('Give its place in the series.'),
  day: dayField().required('Give the planned day.'),
  monthDay: integerField(1, 31).required('Give the day of the month.'),
  time: clockTimeField().required('Give the planned time.'),
  minutes: integerField(1, 1000000).required('Give the length.'),
  nth: integerField(-1, 4)
    .notOneOf([0], 'Give 1 to 4, or -1 for the last.')
    .meta({since: 14}),
  usualFrom: integerField(0, 100000).meta({since: 14}),
});

export default defineKind({
  noun: 'visit',
  dated: ['startAt', 'endAt'],
  // Devices keep a finished job until its next service is due.
  neededOn: ({repeat}) => (isService(repeat) ? dueDayOf(repeat) : undefined),
  fields: {
    jobId: link('jobs', {
      label: 'Job',
      required: 'Choose a job.',
      onDelete: 'remove',
      filter: true,
    }),
    assigneeId: link('members', {
      label: 'Who goes',
      required: 'Choose who goes.',
      filter: true,
    }),
    startAt: instant({label: 'Start', required: 'Choose when it starts.'}),
    endAt: instant({label: 'End', required: 'Choose when it ends.'}),
    notes: longText({label: 'Notes', max: 2000, default: ''}),
    seriesId: text({label: false, schema: idField()}),
    repeat: json({label: false, schema: repeatSchema.nullable()}),
    // See schedule/wholeBooking.js.
    bookingKey: text({label: false, max: 40, since: 14}),
    endsSeries: flag({label: 'Last of its series', since: 14}),
  },
  together: [
    {names: ['startAt', 'endAt', 'repeat']},
    {names: ['startAt', 'endAt'], merge: mergeSpans},
  ],
  technician: {
    rows: allOf(isMe('assigneeId'), onMyJob),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'assigneeId',
      'startAt',
      'endAt',
      'notes',
      'seriesId',
      'repeat',
      'bookingKey',
    ],
  },
});
