// What the office can do to a job, each with its question and its toast.
import {useNavigation} from '@react-navigation/native';
import {askChoice, confirmAction, showToast} from '~components/kit';
import {isToBeInvoiced, NEXT_JOB_STATUS} from '~domain/jobs/jobStatus';
import {JOB_PARTS} from '~domain/records/kinds';
import {partsRemovedWith} from '~domain/records/links';
import {useMoney} from '~hooks/useMoney';
import {useReadNow} from '~hooks/useNow';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useWaive} from '~screens/billing/useInvoiceActions';
import {deleteWithParts} from '~utils/deletion';
import {deleteStep, updateStep} from '~utils/steps';
import {
  cancellingQuestion,
  completingQuestion,
  deletingQuestion,
} from './jobQuestions';

export const useJobActions = job => {
  const readTables = useReadTables();
  const now = useReadNow();
  const navigation = useNavigation();
  const save = useSave();
  const waive = useWaive();
  const money = useMoney();
  const change = fields => updateStep('jobs', job.id, fields);

  // Read at the tap, so that a question is never about stale records.
  const readParts = () => {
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

  const invoice = () => {
    const draft = readParts().invoices.find(({status}) => status === 'draft');
    navigation.navigate(
      'InvoiceEditor',
      draft ? {id: draft.id} : {jobId: job.id},
    );
  };

  const complete = async () => {
    const parts = readParts();
    const choice = await askChoice(completingQuestion(parts));
    if (!choice) {
      return;
    }
    const cleared = choice === 'clear' ? parts.coming : [];
    await save([
      change({status: 'completed'}),
      ...cleared.map(visit => deleteStep('visits', visit.id)),
    ]);
    if (choice === 'invoice') {
      invoice();
    }
  };

  const advance = () => {
    const status = NEXT_JOB_STATUS[job.status];
    return status === 'completed' ? complete() : save(change({status}));
  };

  const cancel = async () => {
    if (await confirmAction(cancellingQuestion(readParts()))) {
      await save(change({status: 'cancelled'}));
      showToast('Job cancelled');
    }
  };

  const remove = async ({onDeleted, onBilling}) => {
    const parts = readParts();
    const outcomes = {
      billing: onBilling,
      // It asks again, since "Cancel job" is easily taken for the dialog's way out.
      cancel,
      delete: async () => {
        await save(deleteWithParts('jobs', job.id, parts.removed));
        onDeleted();
        showToast('Job deleted');
      },
    };
    const choice = await askChoice(deletingQuestion(job, parts, money));
    await outcomes[choice]?.();
  };

  const needInvoice = () => save(change({noInvoiceNeeded: false}));

  const needNoInvoice = async () => {
    await waive(job);
    showToast('Marked as needing no invoice', {
      action: {label: 'Undo', onPress: needInvoice},
    });
  };

  return {advance, cancel, remove, invoice, needInvoice, needNoInvoice};
};
