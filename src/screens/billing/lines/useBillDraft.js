// The draft behind an invoice's or a quote's editor.
import {useMemo, useState} from 'react';
import {useShowSaved} from '~components/records/useShowSaved';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useReadTables, useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createBillStep, editBillStep} from './billValues';

// Gives `opened`, which is `{job, ...startOf(record, tables)}`, or until then what is `awaited`.
// It is held from the first sight of them, so that later changes never close the form.
export const useOpenedBill = (kind, {id, jobId}, startOf) => {
  const readTables = useReadTables();
  const bill = useRecordOrFetch(kind, id);
  const wantedJobId = bill.record?.jobId ?? jobId;
  const job = useRecordOrFetch('jobs', wantedJobId);
  const awaited = [id && bill, wantedJobId && job].find(
    found => found && !found.record,
  );
  const [opened, setOpened] = useState(null);
  if (!opened && !awaited) {
    setOpened({job: job.record, ...startOf(bill.record, readTables())});
  }
  return {opened, awaited};
};

// `valuesOf(draft)` gives the form's values. `wasSent` is true once someone else has sent it.
export const useBillDraft = (kind, draft, valuesOf) => {
  const readTables = useReadTables();
  const save = useSave();
  const show = useShowSaved(kind);
  const [draftId, setDraftId] = useState(draft?.id);
  const [isLeaving, setIsLeaving] = useState(false);
  const current = useRecord(kind, draftId);
  const stored = useMemo(
    () => (current?.status === 'draft' ? valuesOf(current) : undefined),
    [current, valuesOf],
  );
  const wasSent = !!current && !stored && !isLeaving;

  // Gives the saved draft. One that has been deleted or sent is saved as a new one, with `links`.
  const saveDraft = async (values, {initialValues, markSaved}, links) => {
    const step =
      readTables()[kind].get(draftId) && !wasSent
        ? editBillStep(kind, draftId, initialValues, values)
        : createBillStep(kind, {...values, ...links});
    await save(step);
    markSaved();
    const id = step?.id ?? draftId;
    setDraftId(id);
    return readTables()[kind].get(id);
  };

  const showSaved = id => {
    setIsLeaving(true);
    show(id);
  };

  return {draftId, current, stored, wasSent, saveDraft, showSaved};
};
