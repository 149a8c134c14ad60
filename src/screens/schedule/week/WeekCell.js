// One day in a week's row. It lights up under a drag, and a tap on its free space books.
import {StyleSheet, View} from 'react-native';
import {awayWord} from '~domain/schedule/timeOff';
import {dayText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';
import {Grip} from '../drag/Grip';

export const WeekCell = ({day, person, style, children}) => {
  const {editable, book, absencesOn, awayOn} = useBoard();
  const {colors} = useLook();
  const assigneeId = person?.id;
  const away = person ? awayWord(absencesOn(day, person.id)) : awayOn(day);
  const aimedAt = useDragState(
    ({target}) => target?.day === day && target.assigneeId === assigneeId,
  );
  return (
    <View
      style={[
        style,
        {borderColor: colors.border},
        away && {backgroundColor: colors.tile},
        aimedAt && {
          backgroundColor: colors.band,
          boxShadow: `inset 0px 0px 0px 2px ${colors.marker}`,
        },
      ]}>
      {editable && person?.status !== 'removed' && (
        <Grip
          label={`Book ${person?.name ?? 'a visit'} on ${dayText(day)}`}
          onPress={() => book({day, assigneeId})}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};
