// How someone left a job: finished, or in need of another visit.
import {defineKind} from '../defineKind.js';
import {choice, flag, link, longText, ownJob} from '../fieldTypes.js';
import {onMyJob} from '../rowRules.js';

export const OUTCOME_NAMES = {
  done: 'Work done',
  another_visit: 'Needs another visit',
};

export default defineKind({
  noun: 'wrap-up',
  since: 12,
  ability: 'work',
  fields: {
    jobId: ownJob(),
    outcome: choice(OUTCOME_NAMES, {
      label: 'Outcome',
      required: 'Say whether the work is done.',
    }),
    note: longText({label: 'Note', default: ''}),
    // The office has read it, and has nothing to do about it.
    dismissed: flag({label: 'Dismissed', only: 'update'}),
  },
  readOnly: {createdBy: link('members')},
  technician: {
    rows: onMyJob,
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'outcome',
      'note',
      'createdBy',
    ],
  },
});
