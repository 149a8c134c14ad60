// The sheet that asks which job something moves to.
import {useJobOptions} from '~components/jobs/useJobOptions';
import {PickerPanel, showingFailure} from '~components/kit';

export const JobChoice = ({current, onChoose, onClose}) => (
  <PickerPanel
    title="Move to another job"
    options={useJobOptions().filter(({value}) => value !== current)}
    onChange={jobId => showingFailure(() => onChoose(jobId))}
    onClose={onClose}
  />
);
