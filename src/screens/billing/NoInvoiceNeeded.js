// The other answer to a finished job that is to be invoiced. Gone for any other job.
import {Button} from '~components/kit';
import {isBilled} from '~domain/billing/invoicing';
import {isToBeInvoiced} from '~domain/jobs/jobStatus';
import {useRecord, useRelated} from '~hooks/useRecords';
import {useWaiveWithUndo} from './useInvoiceActions';

export const NoInvoiceNeeded = ({jobId, onDone, ...button}) => {
  const job = useRecord('jobs', jobId);
  const invoices = useRelated('invoices', 'jobId', jobId);
  const waive = useWaiveWithUndo();
  return (
    !!job &&
    isToBeInvoiced(job, invoices) && (
      <Button
        variant="link"
        label={
          invoices.some(isBilled)
            ? 'Nothing more to invoice'
            : 'No invoice needed'
        }
        onPress={async () => {
          await waive(job);
          onDone?.();
        }}
        {...button}
      />
    )
  );
};
