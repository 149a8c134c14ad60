// Dates that cannot be right, for the rules and the forms alike. `today` is the business's.
import {addDays, formatDay} from '../calendar/calendar.js';

// Room for a post-dated check, but not for a slip of the year.
export const POST_DATED_DAYS = 90;

export const paymentDateFault = (date, today) =>
  date > addDays(today, POST_DATED_DAYS) &&
  `${formatDay(date)} is more than ${POST_DATED_DAYS} days away. Check the year.`;

// For a due date that was chosen. With no issue date, an invoice is issued on the day of sending.
export const dueDateFault = ({issueDate, dueDate}, today) =>
  !!dueDate &&
  dueDate < (issueDate || today) &&
  (issueDate
    ? 'The due date is before the issue date.'
    : `The due date, ${formatDay(dueDate)}, has passed. Choose a later one, or an issue date before it.`);

export const draftDateFault = (draft, today) =>
  draft.dueDateChosen && dueDateFault(draft, today);
