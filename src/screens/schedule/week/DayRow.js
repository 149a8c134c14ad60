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
import {VisitChips} from './VisitChips';
import {WeekCell} from './WeekCell';

// `person` is given when the week is one person's.
export const DayRow = ({day, pieces, person, within}) => {
  const {zone, today, editable, showDay} = useBoard();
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
        <VisitChips
          pieces={pieces}
          most={8}
          paired={!person}
          whole={Boolean(person)}
          named={!person}
          onMore={() => showDay(day)}
        />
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
  plus: {width: 36, height: 48, alignItems: 'center', justifyContent: 'center'},
});
