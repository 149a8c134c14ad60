// The second tap of a double tap must not land on whatever the first one brought there.
// So when a form, sheet or question comes or goes, the spot last touched is covered
// for a moment. Every other spot answers at once, and so does a button that stays.
import {useLayoutEffect, useSyncExternalStore} from 'react';
import {View} from 'react-native';

const COVERED_MS = 400;
// How far a thumb strays between two taps.
const REACH = 24;

let touched = null;
let covered = null;
let uncovering;
const listeners = new Set();

const cover = spot => {
  covered = spot;
  listeners.forEach(listener => listener());
};

const watch = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const coverLastTouch = () => {
  if (touched) {
    cover(touched);
    clearTimeout(uncovering);
    uncovering = setTimeout(() => {
      touched = touched === covered ? null : touched;
      cover(null);
    }, COVERED_MS);
  }
};

// A key press has no place.
export const noteTouch = ({nativeEvent: {pageX, pageY}}) => {
  touched = pageX ? {left: pageX - REACH, top: pageY - REACH} : null;
};

// What a drag opens or closes has nothing to do with the tap before it.
export const forgetTouch = () => {
  touched = null;
};

// For what a tap makes go away.
export const useShieldOnLeaving = () =>
  useLayoutEffect(() => coverLastTouch, []);

// For what opens over the control that was tapped, and again for each new `content`.
export const useShieldOnOpening = content =>
  useLayoutEffect(coverLastTouch, [content]);

export const TapShield = () => {
  const spot = useSyncExternalStore(watch, () => covered);
  return (
    spot && <View aria-hidden collapsable={false} style={[SQUARE, spot]} />
  );
};

const SQUARE = {position: 'absolute', width: 2 * REACH, height: 2 * REACH};
