// One day of the month. A tap opens it, and a hold picks up all its visits.
import {Text, View} from 'react-native';
import {dayText, hoursText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';
import {Grip} from '../drag/Grip';
import {absencesText} from '../timeOff/Absences';
import {MOST_TEXT_SCALE, monthStyles} from './monthStyles';

const LINE = {numberOfLines: 1, maxFontSizeMultiplier: MOST_TEXT_SCALE};

// A day's column has no room for quarters.
const roughHours = minutes =>
  hoursText(
    minutes < 600 ? Math.ceil(minutes / 30) / 2 : Math.round(minutes / 60),
  );

// "Closed", "2 off", or where there is room, "Ann off". One person's own month names nobody.
const briefAbsence = (absences, away, {people, named, roomy}) => {
  const ids = [...new Set(absences.map(({off}) => off.memberId))];
  if (away || !ids.length) {
    return away;
  }
  if (ids.includes(null) || !named) {
    return 'Part day';
  }
  return `${ids.length === 1 && roomy ? people.get(ids[0]).shortName : ids.length} off`;
};

// With no `lanes`, it shows its load. With them, `hidden` jobs are counted in the last.
export const MonthDay = ({cell, first, lanes, hidden, onPress}) => {
  const {day, pieces, inMonth, booked, available} = cell;
  const {today, people, showPerson, worksOn, absencesOn, awayOn} = useBoard();
  const styles = monthStyles(useLook());
  const aimedAt = useDragState(
    ({item, target}) => target?.day === day || item?.wholeDay === day,
  );
  const absences = absencesOn(day);
  const away = awayOn(day);
  const off = absencesText(absences, showPerson ? people : undefined);
  const clashes = pieces.some(piece => piece.overlaps);
  const load = booked > 0 && roughHours(booked);
  const date = (
    <Text
      {...LINE}
      style={[
        styles.date,
        !inMonth && styles.faint,
        day === today && styles.today,
      ]}>
      {Number(day.slice(8))}
    </Text>
  );
  const brief = briefAbsence(absences, away, {
    people,
    named: showPerson,
    roomy: lanes,
  });
  const reason = lanes && away && !pieces.length && absences[0].off.note;
  const more = hidden > 0 && `+${hidden} more`;
  // What shows comes first and in its order, for those who control the app by voice.
  const told = new Set([
    dayText(day),
    ...(lanes ? [brief || load, more, reason] : [load, brief]),
    countOf(pieces.length, 'visit'),
    clashes && 'with a clash',
    off,
  ]);

  return (
    <Grip
      label={[...told].filter(Boolean).join(', ')}
      item={pieces.length ? {wholeDay: day} : undefined}
      onPress={() => onPress(day)}
      style={[
        styles.day,
        first && styles.first,
        !lanes && styles.compact,
        !worksOn(day) && styles.idle,
        away && styles.away,
        aimedAt && styles.aimedAt,
      ]}>
      {lanes ? (
        <View style={styles.top}>
          {date}
          <Text {...LINE} style={[styles.note, styles.beside]}>
            {brief || load || ''}
          </Text>
        </View>
      ) : (
        date
      )}
      {more && (
        <Text {...LINE} style={[styles.load, styles.more, {top: lanes.last}]}>
          {more}
        </Text>
      )}
      {!lanes && load && (
        <>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                booked >= available && styles.full,
                {width: `${Math.min(100, 8 + (92 * booked) / available)}%`},
              ]}
            />
          </View>
          <Text {...LINE} style={[styles.load, clashes && styles.warning]}>
            {clashes ? `${load}!` : load}
          </Text>
        </>
      )}
      {!!reason && (
        <Text {...LINE} numberOfLines={2} style={[styles.note, styles.reason]}>
          {reason}
        </Text>
      )}
      {!lanes && !!brief && (
        <Text {...LINE} style={styles.note}>
          {brief}
        </Text>
      )}
    </Grip>
  );
};
