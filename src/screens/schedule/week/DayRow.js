// One day of the week, across a phone.
import {StyleSheet, View} from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import {Icon, Text} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {startDayFor} from '~domain/schedule/moves';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDropZone} from '../drag/dragContext';
import {Grip} from '../drag/Grip';
import {Absences} from '../timeOff/Absences';
import {VisitChips} from './VisitChips';
import {WeekCell} from './WeekCell';

// `person` is given when the week is one person's. `sides` has the ids of those in each column.
export const DayRow = ({day, pieces, person, sides, within}) => {
  const {zone, today, editable, showDay, absencesOn} = useBoard();
  const absences = absencesOn(day);
  const {colors} = useLook();
  const area = useDropZone({
    within,
    locate: (_point, {piece}) => ({
      day: startDayFor(piece, day, zone),
      assigneeId: person?.id,
    }),
  });
  const text = {
    color: day === today ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: 1.4,
  };
  return (
    <View ref={area} collapsable={false}>
      <WeekCell day={day} person={person} style={styles.row}>
        <Grip
          label={`Open ${formatDay(day, 'ddd D MMMM')}`}
          onPress={() => showDay(day)}
          style={[
            styles.date,
            day === today && {backgroundColor: colors.primary},
          ]}>
          <Text {...text} variant="caption">
            {formatDay(day, 'ddd')}
          </Text>
          <Text {...text} variant="strong">
            {formatDay(day, 'D')}
          </Text>
        </Grip>
        <View pointerEvents="box-none" style={styles.work}>
          {absences.length > 0 && (
            <View pointerEvents="none" style={styles.absences}>
              <Absences absences={absences} named={!person} />
            </View>
          )}
          <View pointerEvents="box-none" style={styles.sides}>
            {sides.map((ids, index) => (
              <VisitChips
                key={index}
                pieces={pieces.filter(({visit}) =>
                  ids.includes(visit.assigneeId),
                )}
                most={8 / sides.length}
                whole={Boolean(person)}
                named={!person}
                onMore={() => showDay(day)}
              />
            ))}
          </View>
        </View>
        {editable && (
          <View pointerEvents="none" style={styles.plus}>
            <Icon icon={Plus} size={18} color="muted" />
          </View>
        )}
      </WeekCell>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    padding: 4,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderBottomWidth: 1,
  },
  date: {
    width: 44,
    minHeight: 44,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  work: {flex: 1},
  absences: {padding: 4},
  sides: {flexDirection: 'row'},
  plus: {width: 36, height: 48, alignItems: 'center', justifyContent: 'center'},
});
