// The Schedule tab. Its `day` param opens it on that day, and `sheet=calls` on the calls to make.
import {memo, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import {Banner} from '~components/kit';
import {firstOfMonth, startOfWeek} from '~domain/calendar/calendar';
import {recentSince} from '~domain/records/workingSet';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {CallsBanner} from './banners/CallsBanner';
import {ChangesBanner} from './banners/ChangesBanner';
import {OlderVisits} from './banners/OlderVisits';
import {UnstaffedBanner} from './banners/UnstaffedBanner';
import {BoardContext} from './boardContext';
import {DragProvider} from './drag/dragContext';
import {DragOverlay} from './drag/DragOverlay';
import {ScheduleBody} from './ScheduleBody';
import {ScheduleControls} from './ScheduleControls';
import {ScheduleFrame} from './ScheduleFrame';
import {ScheduleSheet} from './ScheduleSheet';
import {useVisitMenu} from './sheets/VisitMenu';
import {useAbsences} from './timeOff/useAbsences';
import {DayContext, useChosenDay} from './useChosenDay';
import {usePlacing} from './usePlacing';
import {useScheduledVisits} from './useScheduledVisits';
import {useShownSchedule} from './useShownSchedule';
import {useTray} from './useTray';
import {useWorkingWeek} from './useWorkingWeek';

const Board = memo(({wantsCalls, navigation, ...period}) => {
  const {business, can, canChange} = useAccount();
  const zone = business.timeZone;
  const editable = canChange('runJobs');
  const seesAll = can('runJobs');
  const {wide, short, width} = useLayout();
  const roomy = wide && !short;
  // A small phone on its side has room for Today and To book only in its header.
  const cramped = short && width < 800;
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  const people = usePeople();
  const visits = useScheduledVisits();
  const shown = useShownSchedule(period, visits, people);
  const {today, span, readDay, showDay} = shown;
  const showPerson = shown.filters && shown.showPerson;
  const {hours, worksOn} = useWorkingWeek();
  const {absencesOn, awayOn} = useAbsences(people, shown.personId);
  const tray = useTray(editable);
  const place = usePlacing(visits, people, shown.personId);
  const {changes, labelOf, markSeen} = useVisitChanges();
  const [menu, showMenu] = useVisitMenu();
  const [sheet, setSheet] = useState(null);
  const onSheet = useSteady((name, details) =>
    setSheet(name && {name, details}),
  );
  useEffect(() => {
    if (wantsCalls) {
      onSheet('calls');
      navigation.setParams({sheet: undefined});
    }
  }, [wantsCalls, onSheet, navigation]);

  const open = useSteady(visit => {
    markSeen([visit.id]);
    navigation.navigate('Job', {id: visit.jobId});
  });
  const book = useSteady(target => {
    tray.choose(null);
    place({job: tray.chosen}, target);
  });
  // From today, the form looks ahead for the first gap.
  const anyTime = () => (readDay() === today ? {} : {day: readDay()});
  const choose = useSteady(id =>
    id && shown.view === 'list'
      ? place({job: jobs.get(id)}, anyTime())
      : tray.choose(id),
  );
  const onMonthDay = useSteady(tapped =>
    tray.chosen ? book({day: tapped}) : showDay(tapped),
  );
  // A whole day is too much to move unseen.
  const drop = async (item, target, point) =>
    item.wholeDay
      ? onSheet('move', {day: item.wholeDay, to: target.day})
      : place(item, target, point);
  const board = useMemo(
    () => ({
      zone,
      today,
      jobs,
      customers,
      people,
      hours,
      worksOn,
      absencesOn,
      awayOn,
      labelOf,
      editable,
      seesAll,
      open,
      showMenu,
      book,
      showDay,
      showPerson,
    }),
    [
      zone,
      today,
      jobs,
      customers,
      people,
      hours,
      worksOn,
      absencesOn,
      awayOn,
      labelOf,
      editable,
      seesAll,
      open,
      showMenu,
      book,
      showDay,
      showPerson,
    ],
  );

  return (
    <BoardContext value={board}>
      <DragProvider onDrop={drop}>
        <ScheduleFrame
          {...{shown, tray, roomy, cramped, onSheet}}
          onBook={() => book(anyTime())}>
          <View style={[styles.page, roomy ? styles.roomy : styles.tight]}>
            <ScheduleControls {...{shown, tray, cramped, onSheet}} />
            {shown.chosenPerson && shown.view !== 'day' && !wide && !short && (
              <Banner
                tone="info"
                icon={UserRound}
                message={`Only ${shown.chosenPerson.shortName}`}
                action={{
                  label: 'Show everyone',
                  onPress: () => shown.setPersonId(null),
                }}
              />
            )}
            {editable && <UnstaffedBanner week={shown.week} />}
            {changes.length > 0 && (
              <ChangesBanner changes={changes} markSeen={markSeen} />
            )}
            {editable && <CallsBanner onSheet={onSheet} />}
            {span.first <= recentSince(today) && (
              <OlderVisits from={span.first} to={span.last} />
            )}
            <ScheduleBody {...{shown, tray, onMonthDay}} onChoose={choose} />
          </View>
        </ScheduleFrame>
        <DragOverlay
          visits={visits}
          personId={shown.personId}
          page={shown.view === 'month' ? 'Month' : 'Week'}
          onTurn={shown.turnPage}
        />
        {menu}
        {sheet && (
          <ScheduleSheet {...{sheet, shown, visits}} onSheet={onSheet} />
        )}
      </DragProvider>
    </BoardContext>
  );
});

export const SchedulePage = ({route: {params}, navigation}) => {
  const {day, ...choice} = useChosenDay(params);
  const {weekStartsOn} = useBusiness();
  return (
    <DayContext value={day}>
      <Board
        {...choice}
        firstDay={startOfWeek(day, weekStartsOn)}
        month={firstOfMonth(day)}
        wantsCalls={params?.sheet === 'calls'}
        navigation={navigation}
      />
    </DayContext>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, gap: 6},
  roomy: {padding: 16, paddingTop: 8},
  tight: {paddingHorizontal: 8, paddingVertical: 4},
});
