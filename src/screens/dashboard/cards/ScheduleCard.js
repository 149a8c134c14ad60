// The team's visits today, or tomorrow's once today is done.
import {useNavigation} from '@react-navigation/native';
import {Button, Text, TitledCard} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {isOver, stopsToMake} from '~domain/time/attendance';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useStops} from '~hooks/useStops';
import {countOf} from '~utils/countOf';
import {StopRows} from './StopRows';

// On a phone the card shares the first screen with Needs attention.
const ROWS_ON_PHONE = 3;
const ROWS_IF_WIDE = 6;

// On a full day, whoever is late keeps their row, and finished visits give theirs up first.
const mostPressing = (stops, most) => {
  const ranked = new Set([
    ...stops.filter(stop => stop.standing === 'late'),
    ...stops.filter(stop => !isOver(stop)),
    ...stops.filter(isOver).reverse(),
  ]);
  const kept = new Set([...ranked].slice(0, most));
  return stops.filter(stop => kept.has(stop));
};

const linkFor = (count, most) => {
  if (count > most) {
    return `All ${count} visits`;
  }
  return count ? countOf(count, 'visit') : 'Open';
};

export const ScheduleCard = () => {
  const navigation = useNavigation();
  const {canChange} = useAccount();
  const most = useLayout().wide ? ROWS_IF_WIDE : ROWS_ON_PHONE;
  const people = usePeople();
  const {today, tomorrow, now} = useStops();
  const lookAhead = !stopsToMake(today, now).length && tomorrow.length > 0;
  const day = addDays(useToday(), Number(lookAhead));
  const stops = lookAhead ? tomorrow : today;
  const open = () => navigation.navigate('Schedule', {day});
  const firstNameOn = visit => people.get(visit.assigneeId).name.split(' ')[0];

  return (
    <TitledCard
      gap={6}
      title={lookAhead ? "Tomorrow's schedule" : "Today's schedule"}
      link={{
        label: linkFor(stops.length, most),
        onPress: open,
      }}>
      {(lookAhead || !stops.length) && (
        <Text variant="small" color="muted">
          {today.length
            ? "Today's visits are over."
            : 'Nothing is booked today.'}
        </Text>
      )}
      <StopRows
        stops={mostPressing(stops, most)}
        nameOf={people.bookable.length > 1 && firstNameOn}
        personOf={visit => people.get(visit.assigneeId)}
      />
      {!stops.length && canChange('runJobs') && (
        <Button
          variant="outline"
          label="Book a visit"
          onPress={() => navigation.navigate('VisitForm', {day})}
        />
      )}
    </TitledCard>
  );
};
