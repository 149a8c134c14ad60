// Browser tabs share one storage, so they take turns and tell each other of changes.
import {createLocks} from '~utils/locks';

const channel = new BroadcastChannel('field-service');

export const tabs = {
  // Browsers offer Web Locks only over HTTPS and on this computer.
  lock: navigator.locks
    ? (name, work) => navigator.locks.request(name, () => work())
    : createLocks(),
  announce: () => channel.postMessage(null),
  onAnnounce: listener => {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
