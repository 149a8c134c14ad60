// A job in the list.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {Card, Fact, Text, UnsentPill} from '~components/kit';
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
    <Card gap={4} selected={selected} onPress={() => onOpen(job.id)}>
      <View style={styles.heading}>
        <Text grow variant="subheading" numberOfLines={2}>
          {job.title}
        </Text>
        <JobStatusPill status={job.status} />
      </View>
      <View style={styles.line}>
        <Fact grow icon={User} lines={1}>
          {customer?.name}
        </Fact>
        {isPositive(job.quotedAmount ?? ZERO) && (
          <Text variant="strong">{money(job.quotedAmount)}</Text>
        )}
      </View>
      <Fact icon={MapPin} lines={1}>
        {job.address}
      </Fact>
      <Fact icon={Calendar} color="text" lines={1}>
        {nextVisit?.when}
      </Fact>
      <BillingFact job={job} />
      {unsent && (
        <View style={styles.foot}>
          <UnsentPill />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    marginBottom: 4,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  foot: {flexDirection: 'row', marginTop: 4},
});
