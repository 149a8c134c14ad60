// Whether the phone's keyboard is covering part of the screen.
import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribe = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach(each => each.remove());
};

export const useKeyboardOpen = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
