// One person's week, on a wide screen.
import {StyleSheet, View} from 'react-native';
import {piecesOf} from '~domain/schedule/days';
import {startDayFor} from '~domain/schedule/moves';
import {hoursOf} from '~domain/schedule/wallTime';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {partAt, useDropZone} from '../drag/dragContext';
import {Grip} from '../drag/Grip';
import {PersonHeading} from '../PersonHeading';
import {absencesText} from '../timeOff/Absences';
import {VisitChips} from './VisitChips';
import {WeekCell} from './WeekCell';

const NAME_WIDTH = {stacked: 72, beside: 112};

// With room, a name sits beside its avatar, which makes a free person's row half as tall.
export const nameWidthIn = width =>
  width < 720 ? NAME_WIDTH.stacked : NAME_WIDTH.beside;

export const PersonRow = ({person, week, nameWidth, within}) => {
  const {zone, showDay, showPerson, absencesOn} = useBoard();
  const borderColor = useLook().colors.border;
  const days = [...week].map(([day, all]) => ({
    day,
    pieces: piecesOf(all, person.id),
  }));
  const area = useDropZone({
    within,
    locate: (point, {piece}) => ({
      day: startDayFor(piece, partAt(days, point, nameWidth).day, zone),
      assigneeId: person.id,
    }),
  });
  return (
    <View ref={area} collapsable={false} style={[styles.row, {borderColor}]}>
      <PersonHeading
        narrow
        button={Grip}
        person={person}
        booked={hoursOf(days.flatMap(({pieces}) => pieces))}
        style={
          nameWidth === NAME_WIDTH.stacked ? styles.stacked : styles.beside
        }
      />
      {days.map(({day, pieces}, index) => (
        <WeekCell key={index} day={day} person={person} style={styles.cell}>
          <VisitChips
            placed
            note={absencesText(absencesOn(day, person.id))}
            pieces={pieces}
            most={4}
            onMore={() => {
              showPerson(person.id);
              showDay(day);
            }}
          />
        </WeekCell>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderBottomWidth: 1},
  beside: {width: NAME_WIDTH.beside, padding: 6, alignItems: 'flex-start'},
  stacked: {
    width: NAME_WIDTH.stacked,
    padding: 8,
    flexDirection: 'column',
    alignItems: 'flex-start',
  },
  cell: {
    flex: 1,
    flexDirection: 'row',
    paddingTop: 2,
    paddingBottom: 24,
    borderLeftWidth: 1,
  },
});
