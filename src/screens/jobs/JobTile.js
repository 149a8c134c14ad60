// A job in the list.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {Card, Fact, Text, UnsentPill} from '~components/kit';
import {isPositive, ZERO} from '~domain/money/money';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {BillingFact, useBillingWords} from './BillingFact';
import {useNextVisit} from './useNextVisit';

// A search gives each row another job. Only the words then change, unless the row's shape does.
const Frame = steadyFrame(
  ({
    title,
    status,
    customer,
    quoted,
    address,
    when,
    billing,
    isLate,
    unsent,
    stacked,
    ...card
  }) => (
    <Card gap={4} {...card}>
      <View style={[styles.heading, stacked && styles.stacked]}>
        <Text grow={!stacked} variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <JobStatusPill status={status} />
      </View>
      <View style={styles.line}>
        <Fact grow icon={User} lines={1}>
          {customer}
        </Fact>
        {quoted && <Text variant="strong">{quoted}</Text>}
      </View>
      <Fact icon={MapPin} lines={1}>
        {address}
      </Fact>
      <Fact icon={Calendar} color="text" lines={1}>
        {when}
      </Fact>
      <BillingFact words={billing} isLate={isLate} />
      {unsent && (
        <View style={styles.foot}>
          <UnsentPill />
        </View>
      )}
    </Card>
  ),
  ['title', 'customer', 'quoted', 'address', 'when', 'billing'],
);

export const JobTile = memo(({record: job, selected, onOpen}) => {
  const money = useMoney();
  const billing = useBillingWords(job);
  return (
    <Frame
      title={job.title}
      status={job.status}
      customer={useRecord('customers', job.customerId)?.name}
      quoted={isPositive(job.quotedAmount ?? ZERO) && money(job.quotedAmount)}
      address={job.address}
      when={useNextVisit(job)?.when}
      billing={billing.words}
      isLate={billing.isLate}
      unsent={useIsUnsent(job.id)}
      stacked={useLayout().largeText}
      selected={selected}
      onPress={useSteady(() => onOpen(job.id))}
    />
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    marginBottom: 4,
  },
  stacked: {flexDirection: 'column', gap: 4},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  foot: {flexDirection: 'row', marginTop: 4},
});
