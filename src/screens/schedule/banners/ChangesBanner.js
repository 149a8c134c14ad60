// Tells a technician what changed since they last looked, until they say that they have seen it.
import {useState} from 'react';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {Banner, Button, ListRow, Pill, Sheet, Text} from '~components/kit';
import {whenText} from '~domain/schedule/wording';
import {useRecord} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';

const Change = ({change: {id, was, label}}) => {
  const {zone, jobs} = useBoard();
  const visit = useRecord('visits', id);
  return (
    <ListRow
      title={jobs.get((visit ?? was)?.jobId)?.title ?? 'A visit'}
      right={
        <Pill label={label} tone={label === 'Removed' ? 'danger' : 'warning'} />
      }>
      {label !== 'Removed' && (
        <Text variant="small">{whenText(visit, zone)}</Text>
      )}
      {was && (
        <Text variant="small" color="muted">
          {label === 'Changed'
            ? 'Check the address and notes.'
            : `Was ${whenText(was, zone)}`}
        </Text>
      )}
    </ListRow>
  );
};

export const ChangesBanner = ({changes, markSeen}) => {
  const [open, setOpen] = useState(false);
  const acknowledge = () => {
    setOpen(false);
    markSeen();
  };
  return (
    <>
      <Banner
        icon={BellRing}
        message={`${countOf(changes.length, 'visit')} changed`}
        action={{label: 'Review', onPress: () => setOpen(true)}}
      />
      <Sheet
        open={open}
        title="Since you last looked"
        onClose={() => setOpen(false)}
        footer={<Button label="Got it" onPress={acknowledge} />}>
        {changes.map(change => (
          <Change key={change.id} change={change} />
        ))}
      </Sheet>
    </>
  );
};
