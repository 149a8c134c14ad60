// A job's repeating invoices, on its Billing tab.
import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import {Button, Card, ListRow} from '~components/kit';
import {EVERY_NAMES, isRunning} from '~domain/reminders/turns';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';

export const JobRepeats = ({job}) => {
  const {navigate} = useNavigation();
  const repeats = useRelated('repeatingInvoices', 'jobId', job.id);
  const editable = useAccount().canChange('billing');
  const {day} = useLocalWords();
  const money = useMoney();
  const standingOf = repeat =>
    isRunning(repeat, job)
      ? `Next on ${day(repeat.nextOn)}, ${repeat.sends ? 'by email' : 'as a draft'}`
      : 'Ended';
  return (
    <>
      {repeats.map(repeat => (
        <Card key={repeat.id} padding={12}>
          <ListRow
            icon={Repeat}
            title={`${EVERY_NAMES[repeat.every]} · ${money(repeat.total)}`}
            subtitle={`${repeat.lines[0].description.split('\n')[0]}\n${standingOf(repeat)}`}
            onPress={
              editable &&
              (() => navigate('RepeatEditor', {jobId: job.id, id: repeat.id}))
            }
          />
        </Card>
      ))}
      {editable && job.status !== 'cancelled' && (
        <Button
          variant="link"
          icon={Repeat}
          label="Set up a repeating invoice"
          onPress={() => navigate('RepeatEditor', {jobId: job.id})}
        />
      )}
    </>
  );
};
