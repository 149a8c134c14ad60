// A day in the week strip or the month: its number, and a dot for each of its first visits.
// `away` is the word for a day that is closed, or taken off.
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {useLook} from '~theme';
import {countOf} from '~utils/countOf';
import {useDragState} from './drag/dragContext';

export const DayButton = memo(
  ({day, count, chosen, isToday, named, faint, away, onPress}) => {
    const {colors} = useLook();
    const aimedAt = useDragState(
      ({target}) => target?.day === day && !target.assigneeId,
    );
    const ink = faint || away ? 'muted' : 'text';
    const text = {
      color: chosen ? 'onPrimary' : ink,
      maxFontSizeMultiplier: 1.3,
    };
    return (
      <Touch
        label={`${formatDay(day, 'ddd D MMMM')}, ${countOf(count, 'visit')}${away ? `, ${away}` : ''}`}
        aria-current={chosen ? 'date' : undefined}
        accessibilityState={{selected: chosen}}
        onPress={() => onPress(day)}
        style={[
          styles.day,
          isToday && {borderColor: colors.primary},
          chosen && {backgroundColor: colors.primary},
          aimedAt && {boxShadow: `0px 0px 0px 3px ${colors.marker}`},
        ]}>
        {named && (
          <Text {...text} variant="caption">
            {formatDay(day, 'ddd')}
          </Text>
        )}
        <Text
          {...text}
          variant={faint ? 'body' : 'strong'}
          style={away && styles.struck}>
          {Number(day.slice(8))}
        </Text>
        <Text
          aria-hidden
          variant="strong"
          color={chosen ? 'onPrimary' : 'marker'}
          allowFontScaling={false}
          style={styles.dots}>
          {'•••'.slice(0, count)}
        </Text>
      </Touch>
    );
  },
);

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: 44,
    paddingVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 10,
  },
  struck: {textDecorationLine: 'line-through'},
  // Of its line, only the dots' own 6 take room.
  dots: {height: 21, marginVertical: -7.5},
});
