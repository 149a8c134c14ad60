// Who is clocked in, and where.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {
  Avatar,
  Button,
  Row,
  Stack,
  Text,
  TitledCard,
  Touch,
} from '~components/kit';
import {MINUTE_MS, msBetween} from '~domain/calendar/calendar';
import {byStart} from '~domain/schedule/wallTime';
import {likelyFinishOf} from '~domain/time/attendance';
import {durationText} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useDerived, useRecord, useRelated, useView} from '~hooks/useRecords';
import {steadyButton} from '~hooks/useSteady';
import {workName} from '~screens/time/wording';
import {paint} from '~theme';

const FOLDED_ROWS = 5;

const CrewLine = steadyButton(
  ({name, colorKey, time, work, forgotten, onPress}) => (
    <Line onPress={onPress}>
      <Avatar name={name} colorKey={colorKey} />
      <Stack grow gap={0}>
        <Row spread wrap gap={0}>
          <Name variant="strong">{name}</Name>
          <Text variant="label">{time}</Text>
        </Row>
        <Text variant="small" color="muted">
          {work}
        </Text>
        {forgotten && (
          <Text variant="label" color="warning">
            Left running?
          </Text>
        )}
      </Stack>
    </Line>
  ),
);

const CrewRow = ({entry, person: {name, colorKey}}) => {
  const {id, memberId, jobId, startAt} = entry;
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const work = useView(({tables}) => workName(jobId, tables.jobs));
  const visits = useRelated('visits', 'assigneeId', memberId);
  const now = useNow();
  const minutes = Math.max(0, Math.floor(msBetween(startAt, now) / MINUTE_MS));
  const forgotten = !!likelyFinishOf(entry, visits, now);
  const address = useRecord('jobs', jobId)?.address;
  const worked = jobId
    ? ['Job', {id: jobId, tab: 'time'}]
    : ['TimeClock', {who: memberId}];
  const place = forgotten && !readOnly ? ['TimeEntryForm', {id}] : worked;
  return (
    <CrewLine
      {...{name, colorKey, forgotten}}
      time={durationText(minutes)}
      work={[work, address].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate(...place)}
    />
  );
};

// Only what a row shows, which the server's answer to a clock-in leaves as it was.
const runningIn = ({timeEntries}) =>
  timeEntries
    .by('endAt', null)
    .map(({id, memberId, jobId, startAt}) => ({id, memberId, jobId, startAt}))
    .sort(byStart);

export const CrewCard = () => {
  const navigation = useNavigation();
  const people = usePeople();
  const running = useDerived(runningIn);
  const [most, setMost] = useState(FOLDED_ROWS);
  return (
    <TitledCard
      title="Who is clocked in"
      link={{
        label: 'Hours',
        onPress: () => navigation.navigate('TimeClock', {who: 'everyone'}),
      }}>
      {!running.length && (
        <Text variant="small" color="muted">
          Nobody is clocked in.
        </Text>
      )}
      {running.slice(0, most).map(entry => (
        <CrewRow
          key={entry.id}
          entry={entry}
          person={people.get(entry.memberId)}
        />
      ))}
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

const Line = styled(Touch)`
  min-height: 53px;
  padding-top: 8px;
  border-top-width: 1px;
  border-top-color: ${paint('border')};
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Name = styled(Text)`
  max-width: 100%;
  padding-right: 8px;
`;
