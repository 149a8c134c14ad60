// React Native's Modal, refused where UIKit refuses it: RCTModalHostViewComponentView.mm
// presents from the screen or modal that it is inside, which must have no other.
import {
  createContext,
  createElement,
  use,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {Platform} from 'react-native';

const REFUSAL = 'iOS refuses a modal while another is up, coming or going.';
const HIDDEN = {display: 'none'};

// `busy` while it presents something, such as a share sheet, and until the turn after that goes.
export const appWindow = {busy: false};
const PresenterContext = createContext(appWindow);

const Presented = ({children, ...props}) => {
  const presenter = use(PresenterContext);
  const [own] = useState({busy: true});
  const [up, setUp] = useState(false);
  const reportShown = useEffectEvent(() => props.onShow?.());

  useLayoutEffect(() => {
    if (presenter.busy) {
      console.error(REFUSAL);
      return undefined;
    }
    presenter.busy = true;
    setUp(true);
    const arriving = setTimeout(() => {
      own.busy = false;
      reportShown();
    });
    return () => {
      clearTimeout(arriving);
      own.busy = true;
      setUp(false);
      setTimeout(() => {
        presenter.busy = false;
      });
    };
  }, [presenter, own]);

  return createElement(
    'Modal',
    {...props, style: up ? undefined : HIDDEN},
    <PresenterContext value={own}>{children}</PresenterContext>,
  );
};

const Modal = props =>
  props.visible !== false &&
  createElement(Platform.OS === 'ios' ? Presented : 'Modal', props);

export default Modal;
