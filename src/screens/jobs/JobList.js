// The jobs, with the chosen one beside them on a wide screen.
import {useState} from 'react';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import {OlderJobs} from '~components/jobs/OlderJobs';
import {
  BlankState,
  Chips,
  HeaderButton,
  List,
  Page,
  SearchBox,
  TwoPane,
} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useLayout} from '~hooks/useLayout';
import {JobDetail} from './JobPage';
import {JobTile} from './JobTile';
import {useJobList} from './useJobList';

const NoJobs = ({list: {noJobsYet, chosen, query}, newJob, onShowAll}) => {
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
        action={newJob && {label: 'Add your first job', onPress: newJob}}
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
          onPress: onShowAll,
        }
      }
    />
  );
};

export const JobList = ({route: {params = {}}, navigation}) => {
  const {can, canChange} = useAccount();
  const {refresh} = useDevice();
  const {wide} = useLayout();
  const [typed, setTyped] = useState('');
  const list = useJobList(params.status, typed);
  const {chosen, chips, older} = list;
  const {setParams} = navigation;

  const newJob = canChange('runJobs') && (() => navigation.navigate('JobForm'));
  const open = ({id}) =>
    wide ? setParams({id}) : navigation.navigate('Job', {id});

  const jobs = (
    <Page
      scroll={false}
      title="Jobs"
      subtitle={can('runJobs') ? 'From first call to paid' : 'Assigned to you'}
      actions={
        newJob && (
          <HeaderButton main icon={Plus} label="New job" onPress={newJob} />
        )
      }
      toolbar={
        <>
          <SearchBox
            label="Search jobs"
            placeholder="Job, customer or address"
            maxLength={LIMITS.name}
            value={typed}
            onChange={setTyped}
          />
          <Chips
            label="Status"
            options={chips}
            value={chosen.value}
            onChange={status => setParams({status})}
          />
        </>
      }>
      <List
        key={chosen.value}
        data={chosen.jobs}
        extraData={params.id}
        onRefresh={refresh}
        renderRow={job => (
          <JobTile
            job={job}
            selected={wide && job.id === params.id}
            onPress={() => open(job)}
          />
        )}
        empty={
          !older?.loading && (
            <NoJobs
              {...{list, newJob}}
              onShowAll={() => setParams({status: 'all'})}
            />
          )
        }
        footer={older && <OlderJobs {...older} />}
      />
    </Page>
  );

  return (
    <TwoPane
      list={jobs}
      detail={
        params.id && (
          <JobDetail
            id={params.id}
            tab={params.tab}
            onTab={tab => setParams({tab})}
            onDeleted={() => setParams({id: undefined})}
          />
        )
      }
      placeholder={
        <Page>
          <BlankState icon={Briefcase} message="Choose a job to see it here." />
        </Page>
      }
    />
  );
};
