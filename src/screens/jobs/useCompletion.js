// Completing a job, and going on to its invoice. Each function takes the job.
import {useNavigation} from '@react-navigation/native';
import {askChoice, showToast} from '~components/kit';
import {
  isToBeInvoiced,
  NEXT_JOB_STATUS,
  OPEN_JOB_STATUSES,
} from '~domain/jobs/jobStatus';
import {JOB_PARTS} from '~domain/records/kinds';
import {partsRemovedWith} from '~domain/records/links';
import {useReadNow} from '~hooks/useNow';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {deleteStep, updateStep} from '~utils/steps';
import {completingQuestion} from './jobQuestions';

// Work may be done on a job that nobody clocked in on.
const stepsToComplete = ({id, status}) =>
  OPEN_JOB_STATUSES.slice(OPEN_JOB_STATUSES.indexOf(status)).map(from =>
    updateStep('jobs', id, {status: NEXT_JOB_STATUS[from]}),
  );

export const useCompletion = () => {
  const readTables = useReadTables();
  const now = useReadNow();
  const navigation = useNavigation();
  const save = useSave();

  // Read at the tap, so that a question is never about stale records.
  const readParts = job => {
    const tables = readTables();
    const parts = Object.fromEntries(
      JOB_PARTS.map(kind => [kind, tables[kind].by('jobId', job.id)]),
    );
    return {
      ...parts,
      removed: partsRemovedWith(tables, 'jobs', job.id),
      coming: parts.visits.filter(visit => visit.startAt > now()),
      clockedIn: parts.timeEntries
        .filter(entry => !entry.endAt)
        .map(entry => tables.members.get(entry.memberId).name),
      unbilled: isToBeInvoiced(
        {...job, status: 'completed', completedAt: now()},
        parts.invoices,
      ),
    };
  };

  const invoice = job => {
    const draft = readParts(job).invoices.find(
      ({status}) => status === 'draft',
    );
    navigation.navigate(
      'InvoiceEditor',
      draft ? {id: draft.id} : {jobId: job.id},
    );
  };

  const complete = async job => {
    const parts = readParts(job);
    const choice = await askChoice(completingQuestion(parts));
    if (!choice) {
      return;
    }
    const cleared = choice === 'clear' ? parts.coming : [];
    await save([
      ...stepsToComplete(job),
      ...cleared.map(visit => deleteStep('visits', visit.id)),
    ]);
    if (choice === 'invoice') {
      invoice(job);
    }
  };

  // It asks only when there is something to warn of.
  const completeAndInvoice = async job => {
    const {clockedIn, coming, unbilled} = readParts(job);
    if (clockedIn.length || coming.length) {
      return complete(job);
    }
    await save(stepsToComplete(job));
    return unbilled
      ? invoice(job)
      : showToast('Job completed. It has nothing left to invoice.');
  };

  return {readParts, invoice, complete, completeAndInvoice};
};
