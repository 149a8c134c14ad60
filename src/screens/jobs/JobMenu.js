// The job's less common actions, behind one button in its header.
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileCheck from 'lucide-react-native/icons/file-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {HeaderMenu} from '~components/kit';
import {pinOf} from '~domain/jobs/coordinates';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {useJobActions} from './useJobActions';

export const JobMenu = ({job, onTab, onDeleted}) => {
  const {navigate} = useNavigation();
  const {cancel, remove} = useJobActions(job);
  return (
    <HeaderMenu
      label="Job actions"
      title={job.title}
      actions={[
        {
          label: 'Edit job',
          icon: Pencil,
          onPress: () => navigate('JobForm', {id: job.id}),
        },
        {
          label: pinOf(job) ? 'Move or clear the pin' : 'Set a map pin',
          icon: MapPin,
          onPress: () => navigate('JobPin', {id: job.id}),
        },
        {
          label: 'Job report',
          icon: FileCheck,
          onPress: () => navigate('JobReport', {id: job.id}),
        },
        isOpenJob(job) && {
          label: 'Cancel job',
          detail: 'Takes it off the schedule and keeps its records',
          icon: Ban,
          onPress: cancel,
        },
        {
          label: 'Delete job',
          icon: Trash,
          danger: true,
          onPress: () => remove({onDeleted, onBilling: () => onTab('billing')}),
        },
      ]}
    />
  );
};
