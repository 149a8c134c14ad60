// A person's tile styles, made once: a day change draws dozens of tiles at a time.
import {StyleSheet} from 'react-native';

const made = new WeakMap();

const make = ({colors, shadows, type}, {solid, tint, text}) =>
  StyleSheet.create({
    tile: {
      overflow: 'hidden',
      paddingLeft: 5,
      paddingRight: 3,
      paddingVertical: 4,
      borderRadius: 8,
      borderLeftWidth: 4,
      borderColor: colors.warning,
      borderLeftColor: solid,
      backgroundColor: tint,
    },
    marked: {borderWidth: 1.5, paddingVertical: 2.5, paddingRight: 1.5},
    done: {backgroundColor: colors.tile},
    lifted: {
      opacity: 1,
      boxShadow: `0px 0px 0px 2px ${solid}, ${shadows.floating}`,
    },
    away: {opacity: 0.35},
    // A browser paints whatever is positioned as a layer of its own.
    title: {...type.tag, color: text, position: 'static'},
    facts: {...type.caption, color: text, position: 'static'},
    besideIcon: {marginRight: 12},
    handle: {
      position: 'static',
      marginTop: 'auto',
      marginBottom: -2,
      alignSelf: 'center',
      width: 18,
      height: 3,
      borderRadius: 2,
      backgroundColor: `${solid}70`,
    },
  });

export const tileStyles = (look, person) => {
  if (!made.has(person.colors)) {
    made.set(person.colors, make(look, person.colors));
  }
  return made.get(person.colors);
};
