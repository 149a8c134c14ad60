// The jobs on a customer's page, or those at one `site` of theirs.
import {useNavigation} from '@react-navigation/native';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {ListRow} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {sortedJobs} from '~domain/jobs/jobFilters';
import {isAtSite} from '~domain/jobs/places';
import {useAccount} from '~hooks/useAccount';
import {HistoryCard} from './HistoryCard';

export const CustomerJobs = ({customer, site}) => {
  const {business, canChange} = useAccount();
  const {navigate} = useNavigation();
  const newJob = canChange('runJobs') && {
    label: 'New job',
    onPress: () =>
      navigate('JobForm', {
        customerId: customer.id,
        ...(site && {siteId: site.id}),
      }),
  };
  // A landlord's jobs are told apart by where they are.
  const describe = ({createdAt, address}) =>
    [
      formatInstant(createdAt, business.timeZone, 'MMM D, YYYY'),
      address !== (site ?? customer).address && address,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <HistoryCard
      kind="jobs"
      title="Jobs"
      link={newJob}
      customer={customer}
      keeps={site && (job => isAtSite(job, site))}
      order={sortedJobs}
      renderRow={job => (
        <ListRow
          key={job.id}
          title={job.title}
          subtitle={describe(job)}
          right={<JobStatusPill job={job} />}
          onPress={() => navigate('Job', {id: job.id})}
        />
      )}
    />
  );
};
