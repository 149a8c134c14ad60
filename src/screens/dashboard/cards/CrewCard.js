// Who is clocked in, and where.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Avatar, Button, ListRow, Text, TitledCard} from '~components/kit';
import {MINUTE_MS, msBetween} from '~domain/calendar';
import {byStart} from '~domain/schedule/wallTime';
import {durationText} from '~domain/timesheet';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useRelated, useTable} from '~hooks/useRecords';
import {workName} from '~screens/time/wording';

const FOLDED_ROWS = 5;

export const CrewCard = () => {
  const navigation = useNavigation();
  const people = usePeople();
  const jobs = useTable('jobs');
  const running = useRelated('timeEntries', 'endAt', null);
  const now = useNow();
  const [most, setMost] = useState(FOLDED_ROWS);
  if (people.bookable.length < 2) {
    return null;
  }
  return (
    <TitledCard
      title="Who is clocked in"
      gap={4}
      link={{
        label: 'Hours',
        onPress: () => navigation.navigate('TimeClock', {who: 'everyone'}),
      }}>
      {!running.length && (
        <Text variant="small" color="muted">
          Nobody is clocked in.
        </Text>
      )}
      {[...running]
        .sort(byStart)
        .slice(0, most)
        .map(({id, memberId, jobId, startAt}) => {
          const {name, colorKey} = people.get(memberId);
          const minutes = Math.max(
            0,
            Math.floor(msBetween(startAt, now) / MINUTE_MS),
          );
          return (
            <ListRow
              key={id}
              left={<Avatar name={name} colorKey={colorKey} />}
              title={`${name} · ${durationText(minutes)}`}
              subtitle={[workName(jobId, jobs), jobs.get(jobId)?.address]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                jobId
                  ? navigation.navigate('Job', {id: jobId, tab: 'time'})
                  : navigation.navigate('TimeClock', {who: memberId})
              }
            />
          );
        })}
      {running.length > most && (
        <Button
          variant="link"
          label={`${running.length - most} more`}
          onPress={() => setMost(Infinity)}
        />
      )}
    </TitledCard>
  );
};
