// One job with its tabs: a screen on a phone, and the right pane on a tablet.
import {
  BlankState,
  Page,
  SectionBoundary,
  UnderlineTabs,
} from '~components/kit';
import {JOB_STATUS_NAMES} from '~domain/jobStatus';
import {useAccount} from '~hooks/useAccount';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {JobMenu} from './JobMenu';
import {jobTabs} from './jobTabs';
import {MissingJob} from './MissingJob';

export const JobDetail = ({id, tab, onTab, onDeleted}) => {
  const {can, canChange} = useAccount();
  const {record: job, ...fetching} = useRecordOrFetch('jobs', id);
  if (!job) {
    return <MissingJob {...fetching} />;
  }
  const tabs = jobTabs.filter(({needs = 'work'}) => can(needs));
  const shown = jobTabs.find(({value}) => value === tab) ?? tabs[0];
  return (
    <Page
      scroll={false}
      maxWidth={null}
      title={job.title}
      actions={canChange('runJobs') && <JobMenu {...{job, onTab, onDeleted}} />}
      subtitle={[JOB_STATUS_NAMES[job.status], job.address]
        .filter(Boolean)
        .join(' · ')}>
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
  <JobDetail
    id={params.id}
    tab={params.tab}
    onTab={tab => navigation.setParams({tab})}
    onDeleted={navigation.goBack}
  />
);
