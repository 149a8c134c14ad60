// The period that a report is asked for, and which of its rows.
import {daysBetween} from '../calendar/calendar.js';
import {FIGURES} from '../financials/figureRows.js';
import {LIMITS} from '../limits.js';
import {EXPENSE_CATEGORY_NAMES} from '../records/expenses/kind.js';
import {choiceField, dayField, flagField, recordOf} from './fields.js';

const spanRule = (message, holds) => ({
  message,
  test: (to, {parent}) => {
    const days = daysBetween(parent.from, to) + 1;
    return Number.isNaN(days) || holds(days);
  },
});

export const periodSchema = recordOf({
  from: dayField().required('Choose the first day.'),
  to: dayField()
    .required('Choose the last day.')
    .test(
      spanRule('The last day cannot be before the first.', days => days > 0),
    )
    .test(
      spanRule(
        `A report covers at most ${LIMITS.reportYears} years.`,
        days => days <= LIMITS.reportYears * 366,
      ),
    ),
});

export const reportRowsSchema = recordOf({
  ...periodSchema.fields,
  figure: choiceField(FIGURES).required('Choose the figure.'),
  noJob: flagField(),
  category: choiceField(Object.keys(EXPENSE_CATEGORY_NAMES)),
});
