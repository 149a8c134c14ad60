// Covers the app, holds the keyboard's focus and closes on Escape.
// eslint-disable-next-line no-restricted-imports
import {Modal} from 'react-native';

export const ModalLayer = ({label, onClose, ...rest}) => (
  <Modal transparent aria-label={label} onRequestClose={onClose} {...rest} />
);
