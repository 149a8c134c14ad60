// A job in the list.
import {memo} from 'react';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {Card, Fact, Row, Stack, Text, UnsentPill} from '~components/kit';
import {isPositive, ZERO} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {BillingFact} from './BillingFact';
import {useNextVisit} from './useNextVisit';

export const JobTile = memo(({record: job, selected, onOpen}) => {
  const customer = useRecord('customers', job.customerId);
  const unsent = useIsUnsent(job.id);
  const nextVisit = useNextVisit(job);
  const money = useMoney();

  return (
    <Card selected={selected} onPress={() => onOpen(job.id)}>
      <Row align="flex-start">
        <Text grow variant="subheading" numberOfLines={2}>
          {job.title}
        </Text>
        <JobStatusPill job={job} />
      </Row>
      <Stack gap={4}>
        <Row>
          <Stack grow>
            <Fact icon={User} lines={1}>
              {customer?.name}
            </Fact>
          </Stack>
          {isPositive(job.quotedAmount ?? ZERO) && (
            <Text variant="strong">{money(job.quotedAmount)}</Text>
          )}
        </Row>
        <Fact icon={MapPin} lines={1}>
          {job.address}
        </Fact>
        <Fact icon={Calendar} color="text" lines={1}>
          {nextVisit?.when}
        </Fact>
        <BillingFact job={job} />
      </Stack>
      {unsent && (
        <Row>
          <UnsentPill />
        </Row>
      )}
    </Card>
  );
});
