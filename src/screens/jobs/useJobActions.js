// What the office can do to a job, each with its question and its toast.
import {askChoice, confirmAction, showToast} from '~components/kit';
import {NEXT_JOB_STATUS} from '~domain/jobs/jobStatus';
import {useMoney} from '~hooks/useMoney';
import {useSave} from '~hooks/useSave';
import {deleteWithParts} from '~utils/deletion';
import {updateStep} from '~utils/steps';
import {cancellingQuestion, deletingQuestion} from './jobQuestions';
import {useCompletion} from './useCompletion';

// So that a quote accepted meanwhile stops the delete. Left out with no quotes, for an older server.
const quotesAsSeen = ({quotes}) =>
  quotes?.length > 0 && {
    expectedAccepted: quotes.filter(({status}) => status === 'accepted').length,
  };

export const useJobActions = job => {
  const completion = useCompletion();
  const save = useSave();
  const money = useMoney();
  const change = fields => updateStep('jobs', job.id, fields);

  const readParts = () => completion.readParts(job);
  const invoice = () => completion.invoice(job);

  const advance = () => {
    const status = NEXT_JOB_STATUS[job.status];
    return status === 'completed'
      ? completion.complete(job)
      : save(change({status}));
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
        await save(
          deleteWithParts(
            'jobs',
            job.id,
            parts.removed,
            quotesAsSeen(parts.removed),
          ),
        );
        onDeleted();
        showToast('Job deleted');
      },
    };
    const choice = await askChoice(deletingQuestion(job, parts, money));
    await outcomes[choice]?.();
  };

  const needInvoice = () => save(change({noInvoiceNeeded: false}));

  return {advance, cancel, remove, invoice, needInvoice};
};
