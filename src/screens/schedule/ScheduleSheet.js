// Whichever of the schedule's sheets is open.
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Users from 'lucide-react-native/icons/users';
import {ActionSheet, PickerPanel} from '~components/kit';
import {useBoard} from '~components/schedule/boardContext';
import {CallListSheet} from '~components/schedule/CallListSheet';
import {MonthSheet} from '~components/schedule/MonthSheet';
import {MoveDaySheet} from '~components/schedule/MoveDaySheet';
import {EVERYONE, personOption} from '~components/schedule/personOption';
import {useNoToast} from '~components/schedule/useNoToast';
import {dayText} from '~domain/schedule/wording';

export const ScheduleSheet = ({sheet, shown, visits, onSheet}) => {
  const {day, personId} = shown;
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
          onMoved={showCalls}
          onClose={close}
        />
      );
    case 'calls':
      return (
        <CallListSheet
          move={sheet.details}
          onShow={showCalls}
          onClose={close}
        />
      );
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
            editable && {
              label: 'Move this day',
              detail: `${dayText(day)}, for rain or sickness`,
              icon: CloudRain,
              onPress: () => onSheet('move'),
            },
          ]}
        />
      );
  }
};
