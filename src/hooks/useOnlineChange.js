// For a change that cannot wait in the queue, because the server has to agree to it.
import {Refusal} from '~domain/refusals';
import {useDevice} from './useDevice';

// Gives the server's answer once the screens show it.
export const changeOnline = async (device, call, offlineMessage) => {
  const answer = await call(device.session.officeApi).catch(error => {
    throw error.code === 'offline'
      ? new Refusal('offline', offlineMessage)
      : error;
  });
  await device.refresh();
  return answer;
};

export const useOnlineChange = () => {
  const device = useDevice();
  return (call, offlineMessage) => changeOnline(device, call, offlineMessage);
};
