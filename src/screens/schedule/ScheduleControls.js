// The controls over the calendar. A phone keeps the rarer ones in the header's menu.
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Users from 'lucide-react-native/icons/users';
import {Chip, IconButton, Row, Stack} from '~components/kit';
import {useBoard} from '~components/schedule/boardContext';
import {steadyButton} from '~components/schedule/useSteady';
import {ViewSwitch} from '~components/schedule/ViewSwitch';
import {WeekStrip} from '~components/schedule/WeekStrip';
import {formatDay} from '~domain/calendar';
import {useLayout} from '~hooks/useLayout';

const Control = steadyButton(Chip);
const Arrow = steadyButton(IconButton);

export const ScheduleControls = ({shown, tray, onSheet}) => {
  const {view, day, today} = shown;
  const {editable, people} = useBoard();
  const {wide, short} = useLayout();
  const roomy = wide && !short;
  const period = view === 'day' ? 'day' : 'week';
  const pickDate = () => onSheet('month');

  // A week in seven columns has its own headings.
  const strip = !(view === 'week' && (wide || short)) && (
    <WeekStrip
      week={shown.week}
      day={day}
      marksDay={view !== 'week'}
      onDay={view === 'week' ? shown.showDay : shown.setDay}
      onMonth={pickDate}
      onSwipe={shown.turnWeek}
    />
  );

  return (
    <Stack gap={2}>
      <Row wrap gap={6}>
        <ViewSwitch view={view} onChange={shown.setView} />
        <Row gap={0}>
          {roomy && (
            <Arrow
              icon={ChevronLeft}
              label={`Previous ${period}`}
              onPress={() => shown.turn(-1)}
            />
          )}
          <Control label="Today" onPress={() => shown.setDay(today)} />
          {roomy && (
            <Arrow
              icon={ChevronRight}
              label={`Next ${period}`}
              onPress={() => shown.turn(1)}
            />
          )}
        </Row>
        {!strip && (
          <Control
            icon={Calendar}
            label={formatDay(day, 'MMMM')}
            aria-label="Choose a date"
            onPress={pickDate}
          />
        )}
        <Stack grow style={SPARE_ROOM}>
          {short && strip}
        </Stack>
        {roomy && shown.filters && (
          <Control
            icon={Users}
            label={
              shown.personId
                ? people.get(shown.personId).name.split(/[ @]/)[0]
                : 'Everyone'
            }
            selected={Boolean(shown.personId)}
            onPress={() => onSheet('person')}
          />
        )}
        {roomy && editable && view !== 'week' && (
          <Control
            icon={CloudRain}
            label="Move this day"
            onPress={() => onSheet('move')}
          />
        )}
        {editable && (
          <Control
            label="To book"
            count={tray.count || undefined}
            tone={tray.count ? 'warning' : 'neutral'}
            selected={tray.open}
            aria-expanded={tray.open}
            onPress={tray.toggle}
          />
        )}
      </Row>
      {!short && strip}
    </Stack>
  );
};

// It takes no gaps of its own, so a phone's line has room for a count in the hundreds.
const SPARE_ROOM = {marginHorizontal: -3};
