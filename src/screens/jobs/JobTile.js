// A job in the list.
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {Card, Fact, Row, Stack, Text, UnsentPill} from '~components/kit';
import {JOB_STATUS_NAMES} from '~domain/jobStatus';
import {isPositive, ZERO} from '~domain/money';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {useNextVisit} from './useNextVisit';

export const JobTile = ({job, selected, onPress}) => {
  const customer = useRecord('customers', job.customerId);
  const unsent = useIsUnsent(job.id);
  const nextVisit = useNextVisit(job);
  const money = useMoney();
  const label = [
    job.title,
    customer?.name,
    JOB_STATUS_NAMES[job.status],
    nextVisit,
    unsent && 'Unsent',
  ];

  return (
    <Card {...{selected, onPress}} label={label.filter(Boolean).join(', ')}>
      <Row align="flex-start">
        <Text grow variant="subheading" numberOfLines={2}>
          {job.title}
        </Text>
        <JobStatusPill job={job} />
      </Row>
      <Row align="flex-end">
        <Stack grow gap={4}>
          <Fact icon={User} lines={1}>
            {customer?.name}
          </Fact>
          <Fact icon={MapPin} lines={1}>
            {job.address}
          </Fact>
        </Stack>
        <Stack gap={4} align="flex-end">
          {unsent && <UnsentPill />}
          {isPositive(job.quotedAmount ?? ZERO) && (
            <Text variant="strong">{money(job.quotedAmount)}</Text>
          )}
        </Stack>
      </Row>
      <Fact icon={Calendar} color="text" lines={1}>
        {nextVisit}
      </Fact>
    </Card>
  );
};
