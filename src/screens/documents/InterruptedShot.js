// Picks up a picture that was being taken when the system closed the app.
import {useEffect, useEffectEvent} from 'react';
import {showingFailure} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';

export const InterruptedShot = () => {
  const writable = useAccount().canChange('work');
  const {resumeShot} = useCapture();
  const resume = useEffectEvent(() => showingFailure(resumeShot));
  useEffect(() => {
    if (writable) {
      resume();
    }
  }, [writable]);
  return null;
};
