// How this device moves things.
import {AccessibilityInfo} from 'react-native';

let reduced = false;
const note = setting => {
  reduced = setting;
};
AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener('reduceMotionChanged', note);

export const prefersNoMotion = () => reduced;

export const useNativeDriver = true;

// The style of something that is dragged.
export const DRAGGED = null;
