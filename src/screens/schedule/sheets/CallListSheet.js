// The customers to tell after a day was moved, and which of them have been called.
import Check from 'lucide-react-native/icons/check';
import {
  Button,
  Fact,
  ListRow,
  Row,
  Sheet,
  showToast,
  Text,
} from '~components/kit';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {callList} from '~domain/schedule/moves';
import {dayText, timesText} from '~domain/schedule/wording';
import {useBusiness, useTable} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';
import {CallButton} from './CallButton';

// `onShow(move)` opens this sheet with that move.
export const CallListSheet = ({move, onShow, onClose}) => {
  const {day, moved, undo, called} = move;
  const {zone, jobs} = useBoard();
  const {country} = useBusiness();
  const customers = useTable('customers');
  const summary = `${countOf(moved.length, 'visit')} moved to ${dayText(day)}`;

  const finish = () => {
    onClose();
    showToast(summary, {
      action: [
        {label: 'Calls', onPress: () => onShow(move)},
        {label: 'Undo', onPress: undo},
      ],
    });
  };

  return (
    <Sheet
      title="Customers to call"
      subtitle={summary}
      onClose={finish}
      footer={
        <Row>
          <Button
            grow={1}
            variant="outline"
            label="Undo"
            onPress={() => undo().then(onClose)}
          />
          <Button grow={2} label="Done" onPress={finish} />
        </Row>
      }>
      {callList(
        moved.filter(visit => jobs.get(visit.jobId)),
        jobs,
      ).map(({customerId, visits}) => {
        const customer = customers.get(customerId);
        return (
          <ListRow
            key={customerId}
            title={customer?.name}
            subtitle={
              customer?.phoneE164
                ? formatPhone(phoneOf(customer), country)
                : 'No phone number'
            }
            right={
              <CallButton
                customer={customer}
                onCall={() =>
                  onShow({...move, called: [...called, customerId]})
                }
              />
            }>
            {visits.map(visit => (
              <Text key={visit.id} variant="small">
                {jobs.get(visit.jobId).title}, {timesText(visit, zone)}
              </Text>
            ))}
            <Fact icon={Check} color="success">
              {called.includes(customerId) && 'Called'}
            </Fact>
          </ListRow>
        );
      })}
    </Sheet>
  );
};
