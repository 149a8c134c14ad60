// A phone runs one copy of the app, so it has nobody to tell of a change.
import {createLocks} from '~utils/locks';

export const tabs = {
  lock: createLocks(),
  announce: () => {},
  onAnnounce: () => () => {},
};
