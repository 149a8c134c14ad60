// Picks up a photo or a receipt that was being added when the app was closed.
import {useEffect, useEffectEvent} from 'react';
import {showingFailure} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';

export const InterruptedCapture = () => {
  const writable = useAccount().canChange('work');
  const {resume} = useCapture();
  const pickUp = useEffectEvent(() => showingFailure(resume));
  useEffect(() => {
    if (writable) {
      pickUp();
    }
  }, [writable]);
  return null;
};
