// Covers the app for a question, holds the keyboard's focus and closes on Escape.
import {Modal} from 'react-native';

export const DialogLayer = ({label, onClose, children}) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
