// Coming time off and closed days. A technician sees the closures and their own.
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Avatar,
  BlankState,
  Card,
  Chips,
  Fact,
  HeaderButton,
  List,
  ListRow,
  Page,
  UnsentPill,
} from '~components/kit';
import {timeOffClashes, timeOffDatesText} from '~domain/schedule/timeOff';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useIsUnsent, useTable} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {useScheduledVisits} from '../useScheduledVisits';
import {TimeOffSheet} from './TimeOffSheet';

const TimeOffCard = ({off, person, booked, onPress}) => {
  const today = useToday();
  const unsent = useIsUnsent(off.id);
  return (
    <Card padding={10}>
      <ListRow
        left={
          person && <Avatar name={person.name} colorKey={person.colorKey} />
        }
        icon={!person && CalendarOff}
        title={[person?.name ?? 'Closed', off.note].filter(Boolean).join(' · ')}
        subtitle={timeOffDatesText(off, today)}
        right={unsent && <UnsentPill />}
        onPress={onPress}>
        <Fact icon={TriangleAlert} color="warning">
          {booked > 0 && `${countOf(booked, 'visit')} still booked`}
        </Fact>
      </ListRow>
    </Card>
  );
};

export const TimeOffPage = () => {
  const editable = useAccount().canChange('runJobs');
  const {timeZone} = useBusiness();
  const timeOff = useTable('timeOff');
  const visits = useScheduledVisits();
  const people = usePeople();
  const today = useToday();
  const [past, setPast] = useState(false);
  const [editing, setEditing] = useState(null);

  const rows = useMemo(() => {
    const listed = timeOff.all
      .filter(off => off.lastDay < today === past)
      .sort((a, b) => a.firstDay.localeCompare(b.firstDay) * (past ? -1 : 1));
    const clashes = past ? [] : timeOffClashes(visits, listed, timeZone);
    return listed.map(off => ({
      id: off.id,
      off,
      booked: clashes.filter(clash => clash.off === off).length,
    }));
  }, [timeOff, visits, today, past, timeZone]);
  const add = editable && {
    label: 'Add time off',
    onPress: () => setEditing({}),
  };

  return (
    <Page
      title="Time off"
      subtitle="And closed days"
      scroll={false}
      maxWidth={640}
      actions={add && <HeaderButton main icon={Plus} {...add} />}>
      <View style={FILTERS}>
        <Chips label="When" options={WHEN} value={past} onChange={setPast} />
      </View>
      <List
        data={rows}
        renderRow={({off, booked}) => (
          <TimeOffCard
            {...{off, booked}}
            person={off.memberId && people.get(off.memberId)}
            onPress={editable ? () => setEditing({off}) : undefined}
          />
        )}
        empty={
          <BlankState
            icon={CalendarOff}
            title={past ? 'No past time off' : 'No time off coming'}
            message="Holidays, sick days and closures show on the schedule, and a booking that falls in one is pointed out."
            action={!past && add && {...add, label: 'Add the first'}}
          />
        }
      />
      {editing && (
        <TimeOffSheet
          off={editing.off}
          day={today}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
};

const WHEN = [
  {value: false, label: 'Coming'},
  {value: true, label: 'Past'},
];
const FILTERS = {paddingHorizontal: 16, paddingTop: 8};
