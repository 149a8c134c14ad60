// Sharing, sending, accepting and deleting a quote, each with the question that it needs.
import {confirmAction, showToast} from '~components/kit';
import {quotePaper} from '~domain/paper/quotePaper';
import {useMoney} from '~hooks/useMoney';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useSharePaper} from '~hooks/useSharePaper';
import {deleteStep} from '~utils/steps';
import {answerSteps, sendQuoteStep} from './quoteSteps';

// All but `share` resolve to false when the user backs out.
export const useQuoteActions = () => {
  const save = useSave();
  const money = useMoney();
  const readTables = useReadTables();
  const sharePaper = useSharePaper();

  const saveIfAgreed = async (question, steps, done) => {
    const agreed = await confirmAction(question);
    if (agreed) {
      await save(steps);
      showToast(done);
    }
    return agreed;
  };

  return {
    share: id => {
      const {quotes, business, customers, jobs} = readTables();
      const quote = quotes.get(id);
      return sharePaper(
        quotePaper({
          quote,
          business: business.all[0],
          customer: customers.get(quote.customerId),
          job: jobs.get(quote.jobId),
        }),
      );
    },
    markSent: quote =>
      saveIfAgreed(
        {
          title: `Send for ${money(quote.total)}?`,
          message:
            'It gets its number and can no longer be edited. Nothing is emailed.',
          action: 'Mark sent',
        },
        sendQuoteStep(quote),
        'Quote marked as sent',
      ),
    markAccepted: quote =>
      saveIfAgreed(
        {
          title: `Accepted at ${money(quote.total)}?`,
          message: "It counts toward the job's price. Nothing is emailed.",
          action: 'Mark accepted',
        },
        answerSteps(quote, 'accept'),
        'Quote accepted',
      ),
    deleteDraft: quote =>
      saveIfAgreed(
        {
          title: 'Delete this draft?',
          message: `Its lines, for ${money(quote.total)}, will be lost.`,
          action: 'Delete',
          danger: true,
        },
        deleteStep('quotes', quote.id),
        'Draft deleted',
      ),
  };
};
