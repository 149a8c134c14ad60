// The jobs, by status.
import {useState} from 'react';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {BlankState} from '~components/kit';
import {RecordBrowser} from '~components/records/RecordBrowser';
import {useAccount} from '~hooks/useAccount';
import {JobDetail} from './JobPage';
import {JobTile} from './JobTile';
import {useJobList} from './useJobList';

const NoJobs = ({noJobsYet, chosen, query, onAdd, onShow}) => {
  const {can} = useAccount();
  if (noJobsYet) {
    return (
      <BlankState
        icon={Briefcase}
        title="No jobs yet"
        message={
          can('runJobs')
            ? 'A job keeps the visits, photos, costs and invoices of one piece of work together.'
            : 'Jobs show here once the office puts you on them.'
        }
        action={onAdd && {label: 'Add your first job', onPress: onAdd}}
      />
    );
  }
  const where = chosen.value === 'all' ? '' : ` under ${chosen.label}`;
  return (
    <BlankState
      icon={Briefcase}
      message={
        query ? `No job${where} matches “${query}”.` : `No jobs${where}.`
      }
      action={
        !!where && {
          variant: 'outline',
          label: 'Look in all jobs',
          onPress: () => onShow('all'),
        }
      }
    />
  );
};

export const JobList = ({route, navigation}) => {
  const {can, canChange} = useAccount();
  const [query, setQuery] = useState('');
  const {chosen, chips, older, noJobsYet} = useJobList(
    route.params?.status,
    query,
  );
  const onAdd = canChange('runJobs') && (() => navigation.navigate('JobForm'));
  const onShow = status => navigation.setParams({status});

  return (
    <RecordBrowser
      kind="jobs"
      subtitle={can('runJobs') ? 'From first call to paid' : 'Assigned to you'}
      searchesIn="Job, customer or address"
      filter={{
        label: 'Status',
        options: chips,
        value: chosen.value,
        onChange: onShow,
      }}
      records={chosen.jobs}
      tile={JobTile}
      detail={JobDetail}
      empty={<NoJobs {...{noJobsYet, chosen, query, onAdd, onShow}} />}
      onSearch={setQuery}
      {...{query, older, onAdd}}
    />
  );
};
