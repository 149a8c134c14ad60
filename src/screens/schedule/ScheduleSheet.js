// Whichever of the schedule's sheets is open.
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Users from 'lucide-react-native/icons/users';
import {ActionSheet, PickerPanel} from '~components/kit';
import {dayText} from '~domain/schedule/wording';
import {openScreen} from '~routes/navigation';
import {useBoard} from './boardContext';
import {EVERYONE, personOption} from './personOption';
import {CallListSheet} from './sheets/CallListSheet';
import {MonthSheet} from './sheets/MonthSheet';
import {MoveDaySheet} from './sheets/MoveDaySheet';
import {useDay} from './useChosenDay';
import {useNoToast} from './useNoToast';

export const ScheduleSheet = ({sheet, shown, visits, onSheet}) => {
  const {personId} = shown;
  const day = useDay();
  const {people, editable} = useBoard();
  useNoToast();
  const close = () => onSheet(null);
  const showCalls = move => onSheet('calls', move);

  switch (sheet.name) {
    case 'month':
      return (
        <MonthSheet
          day={day}
          visits={shown.visits}
          onDay={shown.setDay}
          onClose={close}
        />
      );
    case 'move':
      return (
        <MoveDaySheet
          {...{day, personId, visits}}
          {...sheet.details}
          onMoved={showCalls}
          onClose={close}
        />
      );
    case 'calls':
      return <CallListSheet move={sheet.details} onClose={close} />;
    case 'person':
      return (
        <PickerPanel
          title="Whose schedule"
          options={[EVERYONE, ...people.bookable.map(personOption)]}
          value={personId}
          onChange={shown.setPersonId}
          onClose={close}
        />
      );
    default:
      return (
        <ActionSheet
          title="Schedule options"
          onClose={close}
          actions={[
            shown.filters && {
              label: 'Filter by person',
              detail: `Showing ${personId ? people.get(personId).name : 'everyone'}`,
              icon: Users,
              onPress: () => onSheet('person'),
            },
            editable &&
              shown.view !== 'month' && {
                label: 'Move this day',
                detail: `${dayText(day)}, for rain or sickness`,
                icon: CloudRain,
                onPress: () => onSheet('move'),
              },
            {
              label: 'Time off',
              detail: 'Holidays, sick days and closures',
              icon: CalendarOff,
              onPress: () => openScreen('TimeOff'),
            },
          ]}
        />
      );
  }
};
