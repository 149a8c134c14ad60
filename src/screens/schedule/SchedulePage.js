// The Schedule tab. Its `day` param opens it on that day.
import {useMemo, useState} from 'react';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {HeaderButton, Page, Stack} from '~components/kit';
import {BoardContext} from '~components/schedule/boardContext';
import {ChangesBanner} from '~components/schedule/ChangesBanner';
import {DragProvider} from '~components/schedule/drag/dragContext';
import {DragOverlay} from '~components/schedule/drag/DragOverlay';
import {LISTED_DAYS} from '~components/schedule/ListView';
import {OlderVisits} from '~components/schedule/OlderVisits';
import {useScheduledVisits} from '~components/schedule/useScheduledVisits';
import {steadyButton, useSteady} from '~components/schedule/useSteady';
import {useVisitMenu} from '~components/schedule/VisitMenu';
import {addDays} from '~domain/calendar';
import {dayText, weekText} from '~domain/schedule/wording';
import {recentSince} from '~domain/workingSet';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {useTable} from '~hooks/useRecords';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {QuietWhileHidden} from '~hooks/useWatched';
import {countOf} from '~utils/countOf';
import {ScheduleBody} from './ScheduleBody';
import {ScheduleControls} from './ScheduleControls';
import {ScheduleSheet} from './ScheduleSheet';
import {usePlacing} from './usePlacing';
import {useShownSchedule} from './useShownSchedule';
import {useTray} from './useTray';

const Action = steadyButton(HeaderButton);

const subtitleOf = ({
  view,
  day,
  today,
  monday,
  week,
  filters,
  personId,
  crew,
}) => {
  const count = view === 'day' && countOf(week.get(day).length, 'visit');
  return [
    view === 'week' ? weekText(monday, today) : dayText(day, today),
    filters && personId ? crew[0].name : count,
  ]
    .filter(Boolean)
    .join(' · ');
};

const Schedule = ({route, navigation}) => {
  const {business, canChange} = useAccount();
  const zone = business.timeZone;
  const editable = canChange('runJobs');
  const {wide, short} = useLayout();
  const roomy = wide && !short;
  const jobs = useTable('jobs');
  const people = usePeople();
  const visits = useScheduledVisits();
  const shown = useShownSchedule(route.params, visits, people);
  const {day, today, monday, showDay} = shown;
  const showPerson = shown.filters && shown.showPerson;
  const tray = useTray(editable);
  const place = usePlacing(visits, people, shown.personId);
  const {changes, labelOf, markSeen} = useVisitChanges();
  const [menu, showMenu] = useVisitMenu();
  const [sheet, setSheet] = useState(null);

  const open = useSteady(visit => {
    markSeen([visit.id]);
    navigation.navigate('Job', {id: visit.jobId});
  });
  const book = useSteady(target => {
    tray.choose(null);
    place({job: tray.chosen}, target);
  });
  // From today, the form looks ahead for the first gap.
  const anyTime = day === today ? {} : {day};
  const choose = useSteady(id =>
    id && shown.view === 'list'
      ? place({job: jobs.get(id)}, anyTime)
      : tray.choose(id),
  );
  const board = useMemo(
    () => ({
      zone,
      today,
      jobs,
      people,
      labelOf,
      editable,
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
      people,
      labelOf,
      editable,
      open,
      showMenu,
      book,
      showDay,
      showPerson,
    ],
  );

  const actions = (
    <>
      {!roomy && (editable || shown.filters) && (
        <Action
          icon={Ellipsis}
          label="Schedule options"
          onPress={() => setSheet('options')}
        />
      )}
      {editable && (
        <Action
          main
          icon={Plus}
          label="Book a visit"
          onPress={() => book(anyTime)}
        />
      )}
    </>
  );

  return (
    <BoardContext value={board}>
      <DragProvider onDrop={place}>
        <Page
          title="Schedule"
          subtitle={subtitleOf(shown)}
          actions={actions}
          scroll={false}
          maxWidth={null}>
          <Stack grow gap={6} style={roomy ? ROOMY : TIGHT}>
            <ScheduleControls shown={shown} tray={tray} onSheet={setSheet} />
            {changes.length > 0 && (
              <ChangesBanner changes={changes} markSeen={markSeen} />
            )}
            {monday <= recentSince(today) && (
              <OlderVisits
                from={monday}
                to={addDays(
                  monday,
                  6 + (shown.view === 'list' ? LISTED_DAYS : 0),
                )}
              />
            )}
            <ScheduleBody shown={shown} tray={tray} onChoose={choose} />
          </Stack>
        </Page>
        <DragOverlay visits={visits} />
        {menu}
        {sheet && (
          <ScheduleSheet {...{sheet, shown, visits}} onSheet={setSheet} />
        )}
      </DragProvider>
    </BoardContext>
  );
};

export const SchedulePage = props => (
  <QuietWhileHidden navigation={props.navigation}>
    <Schedule {...props} />
  </QuietWhileHidden>
);

const ROOMY = {padding: 16, paddingTop: 8};
const TIGHT = {paddingHorizontal: 8, paddingVertical: 4};
