// Covers the app for a question. It is a plain view because iOS drops a modal that opens while another closes.
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
} from 'react-native';

export const DialogLayer = ({label, onClose, children}) => {
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};
