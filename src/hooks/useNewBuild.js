// A newer build of the app, in a browser.
import {useEffect, useSyncExternalStore} from 'react';
import {guardAgainstReload, newBuild} from '~native/appUpdates';

const standing = () =>
  newBuild.isReady() && (newBuild.isHeldUp() ? 'heldUp' : 'ready');

// There is no `reload` while a form is unsaved.
export const useNewBuild = () => {
  const found = useSyncExternalStore(newBuild.subscribe, standing);
  return {isReady: !!found, reload: found === 'ready' && newBuild.reload};
};

export const useReloadGuard = isUnsaved =>
  useEffect(() => (isUnsaved ? guardAgainstReload() : undefined), [isUnsaved]);
