// The switch on an invoice's email that attaches its job's report. A job with nothing to show has none.
import {SwitchRow} from '~components/kit';
import {useRecord, useRelated} from '~hooks/useRecords';
import {chosenWordsOf} from './reportWords';
import {useReportContents} from './useJobReport';

// `value` is the ids of the report's notes and photos, or undefined when it is not attached.
export const AttachReport = ({
  invoice: {jobId, customerId},
  value,
  onChange,
}) => {
  const job = useRecord('jobs', jobId);
  const {offered, ids} = useReportContents(job);
  const hasChecklist = useRelated('checklistItems', 'jobId', jobId).length > 0;
  const words = [
    chosenWordsOf(offered, value ?? ids),
    hasChecklist && 'checklist',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    job?.customerId === customerId &&
    !!words && (
      <SwitchRow
        label="Attach the job report"
        hint={words[0].toUpperCase() + words.slice(1)}
        value={!!value}
        onChange={isOn => onChange(isOn ? ids : undefined)}
      />
    )
  );
};
