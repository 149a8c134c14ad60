// The system's see-through modal. Any number may be drawn, from anywhere: the newest is on top.
import {
  Activity,
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
// eslint-disable-next-line no-restricted-imports
import {Modal, Platform} from 'react-native';
import {
  askForTurn,
  endArrival,
  hasTurn,
  retryUnlessArrived,
  watchTurns,
} from './modalTurns';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const SystemModal = ({label, onClose, ...rest}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    supportedOrientations={ORIENTATIONS}
    onRequestClose={onClose}
    {...rest}
  />
);

// A modal that is not up by then was refused, as under a share sheet.
const ARRIVING_MS = 2000;

const ParentContext = createContext(null);

// A hidden Activity has no native views, which dismisses the modal and keeps its state.
const ModalInTurn = ({visible = true, children, ...rest}) => {
  const parent = use(ParentContext);
  const modal = useMemo(() => ({parent}), [parent]);
  const shown = useSyncExternalStore(watchTurns, () => hasTurn(modal));
  useLayoutEffect(
    () => (visible ? askForTurn(modal) : undefined),
    [visible, modal],
  );
  useEffect(() => {
    const timer = shown && setTimeout(retryUnlessArrived, ARRIVING_MS, modal);
    return () => clearTimeout(timer);
  }, [shown, modal]);
  return (
    <Activity mode={shown ? 'visible' : 'hidden'}>
      <SystemModal {...rest} onShow={() => endArrival(modal)}>
        <ParentContext value={modal}>{children}</ParentContext>
      </SystemModal>
    </Activity>
  );
};

export const ModalLayer = Platform.OS === 'ios' ? ModalInTurn : SystemModal;
