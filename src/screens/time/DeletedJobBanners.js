// Tells the member of time whose job was deleted while their clock ran, and lets them place it.
import {memo, useCallback, useState} from 'react';
import {useJobOptions} from '~components/jobs/useJobOptions';
import {Banner, PickerPanel, showingFailure, showToast} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useAccount} from '~hooks/useAccount';
import {useDerived, useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {shortened} from '~utils/shortened';
import {updateStep} from '~utils/steps';
import {workName} from './wording';

const JobChoice = ({entry, onClose}) => {
  const save = useSave();
  const readTables = useReadTables();
  const place = async jobId => {
    await save(updateStep('timeEntries', entry.id, {jobId}));
    const name = workName(jobId, readTables().jobs);
    showToast(`This time now counts for ${shortened(name)}`);
  };
  return (
    <PickerPanel
      title="Move this time to"
      options={useJobOptions({none: 'Keep as general time'})}
      onChange={jobId => showingFailure(() => place(jobId))}
      onClose={onClose}
    />
  );
};

const DeletedJobBanner = ({entry, zone}) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Banner
        message={`${entry.deletedJobTitle} was deleted, so your time on it from ${formatInstant(entry.startAt, zone, 'ddd h:mm A')} is now general time.`}
        action={{label: 'Move or keep', onPress: () => setChoosing(true)}}
      />
      {choosing && (
        <JobChoice entry={entry} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};

export const DeletedJobBanners = memo(() => {
  const {memberId, business} = useAccount();
  const strays = useDerived(
    useCallback(
      ({timeEntries}) =>
        timeEntries
          .by('memberId', memberId)
          .filter(entry => entry.deletedJobTitle),
      [memberId],
    ),
  );
  return strays.map(entry => (
    <DeletedJobBanner key={entry.id} entry={entry} zone={business.timeZone} />
  ));
});
