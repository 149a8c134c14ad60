// The month's styles, made once for each look: turning it draws six weeks of days at a time.
import {StyleSheet} from 'react-native';

export const MOST_TEXT_SCALE = 1.3;
// The heights of a day's date, and of a lane under it, at the usual text size.
export const DATE_HEIGHT = 26;
export const LANE_HEIGHT = 24;

const made = new WeakMap();

const make = ({colors, type}) =>
  StyleSheet.create({
    day: {flex: 1, padding: 2, borderLeftWidth: 1, borderColor: colors.border},
    first: {borderLeftWidth: 0},
    compact: {alignItems: 'center', paddingVertical: 4},
    idle: {backgroundColor: colors.page},
    away: {backgroundColor: colors.tile},
    aimedAt: {
      backgroundColor: colors.band,
      boxShadow: `inset 0px 0px 0px 2px ${colors.marker}`,
    },
    top: {flexDirection: 'row', alignItems: 'center', gap: 2},
    date: {
      ...type.label,
      position: 'static',
      minWidth: 24,
      paddingVertical: 1,
      overflow: 'hidden',
      borderRadius: 8,
      textAlign: 'center',
      color: colors.text,
    },
    faint: {...type.small, color: colors.muted},
    today: {color: colors.onPrimary, backgroundColor: colors.primary},
    note: {...type.caption, position: 'static', color: colors.muted},
    beside: {flex: 1, paddingRight: 3, textAlign: 'right'},
    reason: {padding: 4},
    load: {...type.tag, position: 'static', color: colors.text},
    warning: {color: colors.warning},
    more: {position: 'absolute', left: 8},
    track: {
      width: '76%',
      height: 5,
      marginVertical: 2,
      overflow: 'hidden',
      borderRadius: 3,
      backgroundColor: colors.border,
    },
    fill: {height: 5, backgroundColor: colors.primary},
    full: {backgroundColor: colors.marker},
  });

export const monthStyles = look => {
  if (!made.has(look)) {
    made.set(look, make(look));
  }
  return made.get(look);
};
