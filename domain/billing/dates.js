// Dates that cannot be right, for the rules and the forms alike. `today` is the business's.
import {addDays, formatDay} from '../calendar/calendar.js';

// Room for a post-dated check, but not for a slip of the year.
export const POST_DATED_DAYS = 90;

export const paymentDateFault = (date, today) =>
  date > addDays(today, POST_DATED_DAYS) &&
  `${formatDay(date)} is more than ${POST_DATED_DAYS} days away. Check the year.`;

export const refundDateFault = (date, payment, today) =>
  date < payment.date
    ? `The payment is dated ${formatDay(payment.date)}. A refund cannot come before it.`
    : paymentDateFault(date, today);

export const writeOffDateFault = (date, {issueDate}, today) =>
  date < issueDate
    ? `The invoice is dated ${formatDay(issueDate)}. A write-off cannot come before it.`
    : date > today && 'A write-off cannot be dated in the future.';

// For a due date that was chosen. With no issue date, an invoice is issued on the day of sending.
export const dueDateFault = ({issueDate, dueDate}, today) =>
  !!dueDate &&
  dueDate < (issueDate || today) &&
  (issueDate
    ? 'The due date is before the issue date.'
    : `The due date, ${formatDay(dueDate)}, has passed. Choose a later one, or an issue date before it.`);

export const draftDateFault = (draft, today) =>
  draft.dueDateChosen && dueDateFault(draft, today);
