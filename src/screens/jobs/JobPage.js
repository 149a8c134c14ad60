// One job with its tabs: a screen on a phone, and the right pane on a tablet.
import {useNavigation, useRoute} from '@react-navigation/native';
import {
  BlankState,
  Page,
  SectionBoundary,
  UnderlineTabs,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {useAccount} from '~hooks/useAccount';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useRecord} from '~hooks/useRecords';
import {JobMenu} from './JobMenu';
import {jobTabs} from './jobTabs';

export const JobDetail = ({id, onDeleted}) => {
  const {setParams} = useNavigation();
  const {params} = useRoute();
  const {can, canChange} = useAccount();
  const {record: job, ...fetching} = useRecordOrFetch('jobs', id);
  const customer = useRecord('customers', job?.customerId);
  if (!job) {
    return <MissingRecord title="Job" {...fetching} />;
  }
  const tabs = jobTabs.filter(({needs = 'work'}) => can(needs));
  const shown = jobTabs.find(({value}) => value === params.tab) ?? tabs[0];
  const onTab = tab => setParams({tab});
  return (
    <Page
      scroll={false}
      maxWidth={null}
      title={job.title}
      actions={canChange('runJobs') && <JobMenu {...{job, onTab, onDeleted}} />}
      subtitle={customer?.name}>
      <UnderlineTabs
        label="Parts of the job"
        options={tabs}
        value={shown.value}
        onChange={onTab}
      />
      <SectionBoundary key={`${id} ${shown.value}`} name={shown.label}>
        {tabs.includes(shown) ? (
          <shown.component job={job} />
        ) : (
          <BlankState title="Not available for your role" />
        )}
      </SectionBoundary>
    </Page>
  );
};

export const JobPage = ({route: {params}, navigation}) => (
  <JobDetail id={params.id} onDeleted={navigation.goBack} />
);
