// One day's time entries and their total.
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {BilledPill} from '~components/billing/BilledPill';
import {Pill, Row, Text, TitledCard, Touch, UnsentPill} from '~components/kit';
import {dayText} from '~domain/schedule/wording';
import {isMistimed, LONG_SHIFT_HOURS, needsReview} from '~domain/time/labor';
import {durationText} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useTextRoom} from '~hooks/useLayout';
import {useIsUnsent, useTable} from '~hooks/useRecords';
import {paint} from '~theme';
import {useDoubledEntry} from './useDoubledEntry';
import {entryTimesText, overlappedText} from './wording';

const EntryLine = ({entry, minutes, partial, title, detail, now}) => {
  const navigation = useNavigation();
  const {business, canChange} = useAccount();
  const room = useTextRoom(150);
  const unsent = useIsUnsent(entry.id);
  const jobs = useTable('jobs');
  const doubled = useDoubledEntry(entry);
  const doubtful = needsReview(entry, now);
  const reason = isMistimed(entry)
    ? 'Times in doubt'
    : `Over ${LONG_SHIFT_HOURS} h`;
  const press = canChange('work') && {
    as: Touch,
    onPress: () => navigation.navigate('TimeEntryForm', {id: entry.id}),
  };
  return (
    <Mint {...press}>
      <Row wrap align="flex-start" gap={4}>
        <Text variant="strong" style={room}>
          {title}
        </Text>
        <Text variant="strong">{durationText(minutes)}</Text>
      </Row>
      {!!detail && <Text variant="small">{detail}</Text>}
      <Row wrap gap={6}>
        <Text variant="small" color="muted">
          {entryTimesText(entry, business.timeZone, {withDay: partial})}
        </Text>
        {!entry.endAt && <Pill label="Running" tone="success" />}
        {(doubtful || entry.flagged) && (
          <Pill
            label={doubtful ? reason : `${reason}, checked`}
            tone={doubtful ? 'danger' : 'neutral'}
          />
        )}
        <BilledPill work={entry} />
        {unsent && <UnsentPill />}
      </Row>
      {doubled && (
        <Text variant="small" color="danger">
          {`Overlaps ${overlappedText(doubled, jobs, business.timeZone)}`}
        </Text>
      )}
      {!!entry.note && (
        <Text variant="small" color="muted" numberOfLines={3}>
          {entry.note}
        </Text>
      )}
    </Mint>
  );
};

// `wordsOf(entry)` gives a line's `title`, and perhaps its `detail`.
export const TimeDayCard = ({day, wordsOf, now}) => (
  <TitledCard
    title={dayText(day.id)}
    right={<Text variant="strong">{durationText(day.minutes)}</Text>}>
    {day.lines.map(line => (
      <EntryLine
        key={line.entry.id}
        {...line}
        {...wordsOf(line.entry)}
        now={now}
      />
    ))}
  </TitledCard>
);

const Mint = styled.View`
  padding: 8px 12px;
  gap: 2px;
  border-radius: 10px;
  background-color: ${paint('mint')};
`;
