// Picks up the files that were being added, or the form that was being filled in, when the app was closed.
import {useEffect, useEffectEvent} from 'react';
import {showingFailure} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';
import {useDraftOffer, useDroppingWithheldDrafts} from '~hooks/useDraft';

export const InterruptedCapture = () => {
  const writable = useAccount().canChange('work');
  const {resume} = useCapture();
  const offerDraft = useDraftOffer();
  useDroppingWithheldDrafts();
  const pickUp = useEffectEvent(async () => {
    if (!(await showingFailure(resume))) {
      await offerDraft();
    }
  });
  useEffect(() => {
    if (writable) {
      pickUp();
    }
  }, [writable]);
  return null;
};
