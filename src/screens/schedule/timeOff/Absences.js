// Who is off on a day, as one quiet line. `named` is for a view of several people.
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {Fact} from '~components/kit';
import {absenceText} from '~domain/schedule/timeOff';
import {useBoard} from '../boardContext';

export const absencesText = (absences, people) =>
  absences
    .map(absence => {
      const {memberId, note} = absence.off;
      const name = memberId && people?.get(memberId).shortName;
      const reason = note && absences.length === 1 ? ` · ${note}` : '';
      return absenceText(absence, name) + reason;
    })
    .join(', ');

export const Absences = ({absences, named}) => {
  const {people} = useBoard();
  return (
    <Fact icon={CalendarOff} lines={2}>
      {absencesText(absences, named ? people : undefined)}
    </Fact>
  );
};
