// What is asked before a job is completed, cancelled or deleted. None can be undone.
import {mayMoveJob} from '~domain/jobs/jobStatus';
import {sumField} from '~domain/money/money';
import {whyJobStays} from '~domain/records/jobs/operations';
import {countOf} from '~utils/countOf';
import {countsOf, listOf} from '~utils/deletion';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const counted = ({length}, noun) => length > 0 && countOf(length, noun);

const stillClockedIn = names =>
  names.length > 0 &&
  `${listOf(names)} ${names.length > 1 ? 'are' : 'is'} still clocked in on it, and the clock keeps running.`;

export const completingQuestion = ({clockedIn, coming, unbilled}) => ({
  title: 'Complete this job?',
  tone: clockedIn.length || coming.length ? 'warning' : 'info',
  message: sentences(
    stillClockedIn(clockedIn),
    coming.length > 0 &&
      `It has ${counted(coming, 'visit')} still to come. Someone will still go, unless you delete ${coming.length > 1 ? 'them' : 'it'}.`,
    'A completed job cannot be reopened.',
  ),
  choices: [
    {label: 'Complete', value: 'complete'},
    coming.length > 0 && {
      label: `Complete and delete ${counted(coming, 'visit')}`,
      value: 'clear',
      variant: 'outline',
    },
    unbilled &&
      !coming.length && {
        label: 'Complete and invoice',
        value: 'invoice',
        variant: 'main',
      },
  ].filter(Boolean),
  cancel: 'Not yet',
});

export const cancellingQuestion = ({clockedIn, coming}) => ({
  title: 'Cancel this job?',
  message: sentences(
    stillClockedIn(clockedIn),
    coming.length > 0 &&
      `Its ${counted(coming, 'coming visit')} will leave the schedule.`,
    'Its documents, costs and invoices stay. A cancelled job cannot be reopened.',
  ),
  action: 'Cancel job',
  cancel: 'Keep job',
  danger: true,
});

const whatGoes = ({visits, expenses, ...others}, money) => {
  const lost = [
    ...countsOf({visits, ...others}),
    expenses.length > 0 &&
      `${counted(expenses, 'expense')} totalling ${money(sumField(expenses, 'amount'))}`,
  ].filter(Boolean);
  return lost.length > 0 && `This also deletes ${listOf(lost)}.`;
};

export const deletingQuestion = (job, parts, money) => {
  const cancelInstead = job.status !== 'cancelled' &&
    mayMoveJob(job.status, 'cancelled') && {
      label: 'Cancel job',
      value: 'cancel',
      variant: 'outline',
    };
  const obstacle = whyJobStays(parts.invoices);
  const question = obstacle
    ? {
        title: 'This job cannot be deleted',
        tone: 'warning',
        message: obstacle,
        choice: {label: 'Open billing', value: 'billing'},
      }
    : {
        title: 'Delete this job?',
        tone: 'danger',
        message: sentences(
          whatGoes(parts.removed, money),
          parts.timeEntries.length > 0 && 'Its hours stay as general time.',
          parts.invoices.length > 0 &&
            'Its void invoices and their payments stay.',
          'Deleting cannot be undone.',
          cancelInstead && 'Cancelling the job keeps everything.',
        ),
        choice: {label: 'Delete job', value: 'delete', variant: 'danger'},
      };
  const {choice, ...words} = question;
  return {
    ...words,
    choices: [choice, cancelInstead].filter(Boolean),
    cancel: 'Keep job',
  };
};
