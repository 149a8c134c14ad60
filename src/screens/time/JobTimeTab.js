// The time worked on a job, with clocking in on it.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {
  BlankState,
  Button,
  Card,
  List,
  Row,
  Text,
  ValueLine,
} from '~components/kit';
import {msBetween} from '~domain/calendar/calendar';
import {laborCostOf} from '~domain/time/labor';
import {durationText, jobSheetOf, minutesIn} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useRelated} from '~hooks/useRecords';
import {ClockButton} from './ClockButton';
import {TimeDayCard} from './TimeDayCard';
import {costedAs} from './wording';

export const JobTimeTab = ({job}) => {
  const navigation = useNavigation();
  const {business, can, canChange} = useAccount();
  const allowed = canChange('work');
  const people = usePeople();
  const money = useMoney();
  const now = useNow();
  const entries = useRelated('timeEntries', 'jobId', job.id);
  const days = useMemo(
    () => jobSheetOf(entries, business.timeZone, now),
    [entries, business.timeZone, now],
  );

  const wordsOf = entry => ({
    title: people.get(entry.memberId).name,
    detail:
      can('reports') &&
      entry.endAt &&
      `${costedAs(msBetween(entry.startAt, entry.endAt), money(entry.laborRate))} = ${money(laborCostOf([entry]))}`,
  });

  const footer = allowed && (
    <Row align="stretch">
      <Button
        grow={1}
        variant="outline"
        label="Add time"
        onPress={() => navigation.navigate('TimeEntryForm', {jobId: job.id})}
      />
      <ClockButton plain grow={2} jobId={job.id} />
    </Row>
  );
  const totals = (
    <Card label="Job total">
      <ValueLine
        strong
        label={can('manageTeam') ? 'Time on this job' : 'Your time on this job'}
        value={durationText(minutesIn(days))}
      />
      {can('reports') && (
        <>
          <ValueLine label="Labor cost" value={money(laborCostOf(entries))} />
          <Text variant="caption" color="muted">
            Finished entries, each to the second and at its own rate.
          </Text>
        </>
      )}
    </Card>
  );

  return (
    <JobTabBody scroll={false} footer={footer}>
      <List
        data={days}
        header={days.length ? totals : undefined}
        renderRow={day => <TimeDayCard day={day} now={now} wordsOf={wordsOf} />}
        empty={
          <BlankState
            icon={Clock}
            title="No time on this job yet"
            message={allowed && 'Clock in when you start, or add time by hand.'}
          />
        }
      />
    </JobTabBody>
  );
};
