// Opens a job's report, from the job.
import {useNavigation} from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import {ListRow} from '~components/kit';

const NEWS = {
  sent: 'Emailed to the customer',
  failed: 'The email was not delivered',
};

export const ReportRow = ({job: {id, reportDelivery}}) => {
  const {navigate} = useNavigation();
  return (
    <ListRow
      icon={FileCheck}
      title="Job report"
      subtitle={
        NEWS[reportDelivery?.state] ?? 'A PDF of the work, for the customer'
      }
      onPress={() => navigate('JobReport', {id})}
    />
  );
};
