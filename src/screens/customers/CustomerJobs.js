// The jobs on a customer's page.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {OlderJobs} from '~components/jobs/OlderJobs';
import {Button, ListRow, Text, TitledCard} from '~components/kit';
import {formatInstant} from '~domain/calendar';
import {sortedJobs} from '~domain/jobFilters';
import {useAccount} from '~hooks/useAccount';
import {useCustomerHistory} from './useCustomerHistory';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

export const CustomerJobs = ({customer}) => {
  const {business, canChange} = useAccount();
  const {navigate} = useNavigation();
  const {records, older} = useCustomerHistory('jobs', customer);
  const [rows, setRows] = useState(FIRST_ROWS);
  const newJob = canChange('runJobs') && {
    label: 'New job',
    onPress: () => navigate('JobForm', {customerId: customer.id}),
  };

  return (
    <TitledCard title="Jobs" link={newJob}>
      {sortedJobs(records)
        .slice(0, rows)
        .map(job => (
          <ListRow
            key={job.id}
            title={job.title}
            subtitle={formatInstant(
              job.createdAt,
              business.timeZone,
              'MMM D, YYYY',
            )}
            right={<JobStatusPill job={job} />}
            onPress={() => navigate('Job', {id: job.id})}
          />
        ))}
      {!records.length && !older?.loading && !older?.error && (
        <Text color="muted">No jobs yet.</Text>
      )}
      {records.length > rows ? (
        <Button
          variant="link"
          label="Show more jobs"
          onPress={() => setRows(rows + MORE_ROWS)}
        />
      ) : (
        older && <OlderJobs {...older} />
      )}
    </TitledCard>
  );
};
