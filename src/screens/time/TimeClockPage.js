// The clock, and a week's entries with their totals.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {
  Banner,
  BlankState,
  Card,
  Chips,
  HeaderButton,
  IconButton,
  List,
  LoadingState,
  Page,
  Row,
  Stack,
  Text,
  ValueLine,
} from '~components/kit';
import {addDays, startOfWeek} from '~domain/calendar/calendar';
import {weekText} from '~domain/schedule/wording';
import {durationText, minutesIn} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useTable} from '~hooks/useRecords';
import {useRefresh} from '~hooks/useSyncStatus';
import {ClockCard} from './ClockCard';
import {TimeDayCard} from './TimeDayCard';
import {useWeekSheet} from './useWeekSheet';
import {workName} from './wording';

const EVERYONE = 'everyone';

const TotalsByPerson = ({days, people}) => {
  const lines = days.flatMap(day => day.lines);
  return people.all.map(({id, name}) => {
    const own = lines.filter(({entry}) => entry.memberId === id);
    return (
      own.length > 0 && (
        <ValueLine key={id} label={name} value={durationText(minutesIn(own))} />
      )
    );
  });
};

export const TimeClockPage = ({navigation, route}) => {
  const {memberId: me, business, can, canChange} = useAccount();
  const refresh = useRefresh();
  const people = usePeople();
  const jobs = useTable('jobs');
  const office = can('manageTeam');
  // Both live in the route, so that a plain link to the tab opens one's own week.
  const {who = me, week: chosenWeek} = route.params ?? {};
  const today = useToday();
  const thisWeek = startOfWeek(today, business.weekStartsOn);
  const week = Date.parse(chosenWeek)
    ? startOfWeek(chosenWeek, business.weekStartsOn)
    : thisWeek;
  const memberId = office ? (who === EVERYONE ? undefined : who) : me;
  const {days, now, complete, error, retry} = useWeekSheet(week, memberId);

  const step = count => navigation.setParams({week: addDays(week, count)});
  const wordsOf = entry => {
    const work = workName(entry.jobId, jobs);
    return memberId
      ? {title: work}
      : {title: people.get(entry.memberId).name, detail: work};
  };
  const addTime = () =>
    navigation.navigate('TimeEntryForm', {
      ...(memberId && {memberId}),
      ...(week < thisWeek && {day: week}),
    });

  const header = (
    <>
      <ClockCard week={false} />
      {office && people.all.length > 1 && (
        <Chips
          label="Whose time"
          value={who}
          onChange={value => navigation.setParams({who: value})}
          options={[
            {value: me, label: 'Mine'},
            {value: EVERYONE, label: 'Everyone'},
            ...people.all
              .filter(({id, status}) => id !== me && status !== 'invited')
              .map(({id, name}) => ({value: id, label: name})),
          ]}
        />
      )}
      <Card label="Week total">
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            onPress={() => step(-7)}
          />
          <Stack grow gap={0}>
            <Text variant="small" color="muted" align="center">
              {week === thisWeek ? 'This week' : weekText(week, today)}
            </Text>
            <Text variant="title" align="center">
              {complete ? durationText(minutesIn(days)) : '–'}
            </Text>
          </Stack>
          <IconButton
            icon={ChevronRight}
            label="Next week"
            disabled={week >= thisWeek}
            onPress={() => step(7)}
          />
        </Row>
        {!memberId && complete && (
          <TotalsByPerson days={days} people={people} />
        )}
      </Card>
      {error && (
        <Banner
          message="Part of this week is not on this phone. It needs a signal."
          action={{label: 'Retry', onPress: retry}}
        />
      )}
    </>
  );

  return (
    <Page
      title="Time clock"
      scroll={false}
      actions={
        canChange('work') && (
          <HeaderButton main icon={Plus} label="Add time" onPress={addTime} />
        )
      }>
      <List
        data={days}
        header={header}
        onRefresh={refresh}
        renderRow={day => <TimeDayCard {...{day, wordsOf, now}} />}
        empty={
          complete ? (
            <BlankState
              icon={Clock}
              title="No time in this week"
              message={
                canChange('work') &&
                'Clock in, or add time by hand with the + button.'
              }
            />
          ) : error ? null : (
            <LoadingState />
          )
        }
      />
    </Page>
  );
};
