// Whether the browser has cleared the app's storage under this page. Syncing then stops.
import {useEffect, useSyncExternalStore} from 'react';
import {useDevice} from '~hooks/useDevice';
import {storageWatch} from '~native/storageWatch';

export const useStorageLost = () => {
  const device = useDevice();
  const lost = useSyncExternalStore(
    storageWatch.subscribe,
    storageWatch.isLost,
  );
  useEffect(() => {
    if (lost) {
      device.session?.end();
    }
  }, [lost, device]);
  return lost;
};
