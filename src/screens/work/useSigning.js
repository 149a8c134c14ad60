// Gives `sign({jobId, signedBy, summary, png})`, which stores a signature and queues its upload.
import {tell} from '~hooks/picking';
import {useDevice} from '~hooks/useDevice';
import {drawnPicture} from '~native/drawnPicture';
import {showToast} from '~utils/notices';

export const useSigning = () => {
  const {capture, store} = useDevice();
  return async ({jobId, signedBy, summary, png}) => {
    const {account} = store.getState();
    const {file} = await capture.prepare(drawnPicture(png));
    // The customer may have left by the time of a refusal, so the picture is kept.
    const refusal = await capture.addOrHold(account, {
      ...file,
      kind: 'file',
      title: `Signed by ${signedBy.trim()}`,
      body: summary,
      jobId,
      signedBy,
    });
    if (refusal) {
      tell('The signature is kept under Uploads', [refusal.message]);
    } else {
      showToast('Signature saved on this phone');
    }
  };
};
