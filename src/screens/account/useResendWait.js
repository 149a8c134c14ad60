// The seconds until the confirmation email may be sent again.
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useClock} from '~hooks/useNow';

export const useResendWait = () => {
  const {deviceTime} = useDevice();
  const {resendAt = 0} = useAccount();
  return useClock(
    () => Math.max(0, Math.ceil((resendAt - deviceTime()) / 1000)),
    250,
  );
};
