// Tells one person that two edits met, and keeps the value that lost. See ../edits.js.
import {defineKind} from '../defineKind.js';
import {flag, json, link, text} from '../fieldTypes.js';
import {allOf, equals, isMe} from '../rowRules.js';

export default defineKind({
  noun: 'notice of a replaced value',
  plural: 'notices of replaced values',
  since: 4,
  ability: 'work',
  verbs: ['delete'],
  readOnly: {
    memberId: link('members', {filter: true}),
    recordKind: text(),
    recordId: text({filter: true}),
    // The fields that lost, with their values, and the values that stood in their place.
    lost: json(),
    kept: json(),
    loserId: link('members'),
    winnerId: link('members'),
    // A manager who becomes a technician does not keep what they were told as one.
    officeOnly: flag(),
  },
  technician: {
    rows: allOf(isMe('memberId'), equals('officeOnly', false)),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'memberId',
      'recordKind',
      'recordId',
      'lost',
      'kept',
      'loserId',
      'winnerId',
      'officeOnly',
    ],
  },
});
