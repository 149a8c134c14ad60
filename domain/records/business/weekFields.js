// The business's working week. See schedule/workingWeek.js.
import {WEEKDAY_NAMES, WEEKDAYS} from '../../calendar/calendar.js';
import {choiceField, clockTimeField, listField} from '../../schemas/fields.js';
import {choice, json, text} from '../fieldTypes.js';

const since = 15;
const SOME_DAY = 'Choose at least one day.';

export const WEEK_FIELDS = {
  weekStartsOn: choice(WEEKDAY_NAMES, {
    label: 'Week starts on',
    default: 'monday',
    notEmpty: 'Choose a day.',
    since,
  }),
  workDays: json({
    label: 'Working days',
    names: WEEKDAY_NAMES,
    schema: listField(choiceField(WEEKDAYS).required('Name a day.'), 7).min(
      1,
      SOME_DAY,
    ),
    default: WEEKDAYS.slice(1, 6),
    notEmpty: SOME_DAY,
    since,
  }),
  workStartsAt: text({
    label: 'Work starts',
    schema: clockTimeField(),
    default: '08:00',
    notEmpty: 'Choose a time.',
    since,
  }),
  workEndsAt: text({
    label: 'Work ends',
    schema: clockTimeField(),
    default: '17:00',
    notEmpty: 'Choose a time.',
    since,
  }),
};

export const hoursFault = ({workStartsAt, workEndsAt}) =>
  workEndsAt <= workStartsAt && 'The working day must end after it starts.';
