// Reminders and their rules, in words.
import {dayOf} from '~domain/calendar/calendar';
import {countOf} from '~utils/countOf';
import {listOf} from '~utils/deletion';

const REMINDER_WORDS = {
  queued: () => 'A reminder is on its way',
  retrying: () => 'Still trying to email a reminder',
  sent: on => `Reminded ${on}`,
  filed: on => `Reminder of ${on} not emailed: the server has no mail service`,
  failed: on => `The reminder of ${on} was not delivered`,
  unknown: on => `The reminder of ${on} may not have gone`,
};

// `day` writes a day.
export const reminderWordsOf = ({reminder}, {timeZone}, day) =>
  REMINDER_WORDS[reminder?.state]?.(day(dayOf(reminder.at, timeZone)));

export const overdueRuleWords = ({overdueReminderDays}) => {
  const days = [...overdueReminderDays].sort((a, b) => a - b);
  return days.length
    ? `At ${listOf([...days.slice(0, -1), countOf(days.at(-1), 'day')])} overdue`
    : 'Off';
};
