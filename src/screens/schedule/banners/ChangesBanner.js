// Tells a technician what changed since they last looked, until they say that they have seen it.
import {useState} from 'react';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {Banner, Button, ListRow, Pill, Sheet, Text} from '~components/kit';
import {
  briefTitle,
  daysText,
  timesText,
  whenText,
} from '~domain/schedule/wording';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';

// The hours are named when every visit has the same.
const spanText = (visits, zone) => {
  if (visits.length === 1) {
    return whenText(visits[0], zone);
  }
  const [hours, others] = new Set(visits.map(each => timesText(each, zone)));
  return `${daysText(visits, zone)}${others ? '' : `, ${hours}`}`;
};

const Change = ({change: {title, label, ids, were, are}}) => {
  const {zone} = useBoard();
  return (
    <ListRow
      title={title}
      subtitle={ids.length > 1 && countOf(ids.length, 'visit')}
      right={
        <Pill label={label} tone={label === 'Removed' ? 'danger' : 'warning'} />
      }>
      {are.length > 0 && <Text variant="small">{spanText(are, zone)}</Text>}
      {were.length > 0 && (
        <Text variant="small" color="muted">
          {label === 'Changed'
            ? 'Check the address and notes.'
            : `Was ${spanText(were, zone)}`}
        </Text>
      )}
    </ListRow>
  );
};

const summaryOf = changes => {
  const [{title, label}] = changes;
  const count = changes.flatMap(change => change.ids).length;
  return changes.length === 1 && count > 1
    ? `${briefTitle(title)}: ${count} visits ${label === 'New' ? 'booked' : label.toLowerCase()}`
    : `${countOf(count, 'visit')} changed`;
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
        message={summaryOf(changes)}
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
