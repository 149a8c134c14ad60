// What customers, jobs, visits, time entries and members take.
import {JOB_STATUS_NAMES} from '../jobs/jobStatus.js';
import {LIMITS} from '../limits.js';
import {ZERO} from '../money/money.js';
import {ROLES} from '../records/permissions.js';
import {
  amountField,
  choiceField,
  clockTimeField,
  dayField,
  degreesField,
  emailField,
  flagField,
  idField,
  instantField,
  integerField,
  listField,
  plainText,
  recordOf,
  textField,
} from './fields.js';

export const customerSchema = recordOf({
  name: textField().required("Enter the customer's name."),
  phoneE164: textField(40),
  email: emailField(),
  address: textField(LIMITS.address),
  notes: plainText(LIMITS.longText),
  archived: flagField(),
});

export const jobSchema = recordOf({
  customerId: idField().required('Choose a customer.'),
  title: textField().required('Give the job a title.'),
  description: plainText(LIMITS.longText),
  address: plainText(LIMITS.address),
  latitude: degreesField(90),
  longitude: degreesField(180),
  status: choiceField(Object.keys(JOB_STATUS_NAMES)).nonNullable(
    'Choose a status.',
  ),
  quotedAmount: amountField().transform(amount => amount ?? ZERO),
  assigneeIds: listField(
    idField().required('Choose a person.'),
    LIMITS.assignees,
  ),
  noInvoiceNeeded: flagField(),
});

// How many records the user was told would go with a job or a customer.
export const deletionSchema = recordOf({
  expectedParts: integerField(0, Number.MAX_SAFE_INTEGER),
});

// A repeating visit's rule, and where the rule puts this one. See schedule/repeats.js.
const repeatSchema = recordOf({
  unit: choiceField(['week', 'month']).required('Choose week or month.'),
  every: integerField(1, 52).required('Say how often.'),
  turn: integerField(0, 100000).required('Give its place in the series.'),
  day: dayField().required('Give the planned day.'),
  monthDay: integerField(1, 31).required('Give the day of the month.'),
  time: clockTimeField().required('Give the planned time.'),
  minutes: integerField(1, 1000000).required('Give the length.'),
});

export const visitSchema = recordOf({
  jobId: idField().required('Choose a job.'),
  assigneeId: idField().required('Choose who goes.'),
  startAt: instantField().required('Choose when it starts.'),
  endAt: instantField().required('Choose when it ends.'),
  notes: plainText(2000),
  seriesId: idField(),
  repeat: repeatSchema.nullable(),
});

export const timeEntrySchema = recordOf({
  memberId: idField().nonNullable('Choose a person.'),
  jobId: idField(),
  startAt: instantField().required('Choose when it started.'),
  endAt: instantField(),
  note: plainText(2000),
  reviewed: flagField(),
});

export const memberSchema = recordOf({
  name: textField().required('Enter a name.'),
  role: choiceField(ROLES).required('Choose a role.'),
});
