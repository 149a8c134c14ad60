// One person's time off, or days on which the whole business is closed. See schedule/timeOff.js.
import {formatDay} from '../../calendar/calendar.js';
import {clockTimeField} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {day, link, text} from '../fieldTypes.js';
import {anyOf, equals, isMe} from '../rowRules.js';

export default defineKind({
  noun: 'time off',
  plural: 'time off',
  since: 15,
  dated: ['firstDay', 'lastDay'],
  fields: {
    memberId: link('members', {label: 'Who', filter: true}),
    firstDay: day({label: 'First day', required: 'Choose the first day.'}),
    lastDay: day({label: 'Last day', required: 'Choose the last day.'}),
    fromTime: text({label: 'From', schema: clockTimeField()}),
    toTime: text({label: 'Until', schema: clockTimeField()}),
    note: text({label: 'Reason', max: 60, default: ''}),
  },
  together: [{names: ['firstDay', 'lastDay', 'fromTime', 'toTime']}],
  technician: {
    rows: anyOf(isMe('memberId'), equals('memberId', null)),
    fields: [
      'id',
      'createdAt',
      'memberId',
      'firstDay',
      'lastDay',
      'fromTime',
      'toTime',
      'note',
    ],
  },
  namedBy: ['memberId', 'firstDay'],
  describe: ({memberId, firstDay}, {find}) => {
    const {name} = find('members', memberId);
    return [
      memberId ? 'time off' : 'closure',
      name && `for ${name}`,
      firstDay && `from ${formatDay(firstDay, 'MMM D')}`,
    ];
  },
});
