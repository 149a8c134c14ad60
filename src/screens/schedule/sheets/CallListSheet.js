// The customers to tell after visits were moved. Each stays until it is ticked off.
import {useState} from 'react';
import {View} from 'react-native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {
  Button,
  Icon,
  IconButton,
  ListRow,
  Row,
  Sheet,
  showToast,
  Text,
} from '~components/kit';
import {formatPhone} from '~domain/contacts/phoneNumbers';
import {appointmentsOf} from '~domain/schedule/appointments';
import {whenText} from '~domain/schedule/wording';
import {useJobContact} from '~hooks/useJobContact';
import {useBusiness, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {textNumber} from '~native/links';
import {updateStep} from '~utils/steps';
import {useBoard} from '../boardContext';
import {useTexts} from '../tell/useTexts';
import {useCallsToMake} from '../useCalls';
import {CallButton} from './CallButton';

const MOST_SHOWN = 3;

const CallRow = ({entry: {job, calls, visits, done}}) => {
  const {zone, today, jobs, editable} = useBoard();
  const {country} = useBusiness();
  const contact = useJobContact(job);
  const wordsFor = useTexts();
  const save = useSave();
  const phone = contact?.phoneE164;
  const appointments = appointmentsOf(visits);
  const tick = () =>
    save(calls.map(({id}) => updateStep('calls', id, {done: !done})));

  return (
    <Row>
      <ListRow
        role="checkbox"
        aria-checked={done}
        left={
          <Icon
            icon={done ? SquareCheck : Square}
            size={22}
            color={done ? 'success' : 'text'}
          />
        }
        title={contact?.name}
        subtitle={phone ? formatPhone(phone, country) : 'No phone number'}
        chevron={false}
        onPress={editable ? tick : undefined}
        style={GROWING}>
        {appointments.slice(0, MOST_SHOWN).map(each => (
          <View key={each.id} style={APPOINTMENT}>
            <Text variant="small" numberOfLines={1}>
              {jobs.get(each.jobId).title}
            </Text>
            <Text variant="label">{whenText(each, zone, today)}</Text>
          </View>
        ))}
        {appointments.length > MOST_SHOWN && (
          <Text variant="small">
            and {appointments.length - MOST_SHOWN} more
          </Text>
        )}
      </ListRow>
      {!!phone && (
        <IconButton
          variant="outline"
          icon={MessageSquare}
          label={`Text ${contact.name}`}
          onPress={() => textNumber(phone, wordsFor('moved', visits))}
        />
      )}
      <CallButton customer={contact} />
    </Row>
  );
};

// `move` is the `{summary, undo}` of one that was just made.
export const CallListSheet = ({move, onClose}) => {
  const calls = useTable('calls');
  // One that is ticked now stays in sight, so that a slip can be unticked.
  const [isListed] = useState(() => {
    const doneBefore = new Set(calls.by('done', true).map(({id}) => id));
    return call => !doneBefore.has(call.id);
  });
  const entries = useCallsToMake(isListed);

  const finish = () => {
    onClose();
    if (move) {
      showToast(move.summary, {action: {label: 'Undo', onPress: move.undo}});
    }
  };

  return (
    <Sheet
      title="Customers to call"
      subtitle={move?.summary}
      onClose={finish}
      footer={
        <Row>
          {move && (
            <Button
              grow={1}
              variant="outline"
              label="Undo"
              onPress={() => move.undo().then(onClose)}
            />
          )}
          <Button
            grow={2}
            label={entries.every(({done}) => done) ? 'Done' : 'Finish later'}
            onPress={finish}
          />
        </Row>
      }>
      <Text variant="small" color="muted">
        {entries.length
          ? 'Tick each one once they know. The rest stay on the schedule.'
          : 'There is nobody left to tell.'}
      </Text>
      {entries.map(entry => (
        <CallRow key={entry.id} entry={entry} />
      ))}
    </Sheet>
  );
};

const APPOINTMENT = {marginTop: 4};
const GROWING = {flex: 1};
