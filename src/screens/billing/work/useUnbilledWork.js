// Reading a job's unbilled work. A server from before it was tracked cannot say what is billed, so it gives none.
import {useMemo} from 'react';
import {unbilledWorkOf} from '~domain/billing/unbilledWork';
import {BILLED_WORK_SINCE} from '~domain/records/invoices/workFields';
import {useDevice} from '~hooks/useDevice';
import {useTables} from '~hooks/useRecords';

export const useTracksWork = () =>
  useDevice().cache.get().serverSchema >= BILLED_WORK_SINCE;

// `lines` are those of an open editor.
export const useUnbilledWork = (jobId, {draftId, lines} = {}) => {
  const tables = useTables();
  const tracksWork = useTracksWork();
  return useMemo(
    () => (tracksWork ? unbilledWorkOf(jobId, tables, {draftId, lines}) : []),
    [tracksWork, jobId, tables, draftId, lines],
  );
};
