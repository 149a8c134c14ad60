// Gives `share(paper, onPhoto)`, which makes its PDF on this device, with or without a signal.
import {shareFiles} from '~native/share';
import {printPaper} from '~sync/paper/printPaper';
import {countOf} from '~utils/countOf';
import {confirmAction} from '~utils/notices';
import {useDevice} from './useDevice';

const agreesTo = missing =>
  confirmAction({
    title: `${countOf(missing, 'picture')} not on this phone`,
    message:
      'The PDF has an empty frame for each. Try again with a signal, or once they are uploaded.',
    tone: 'warning',
    action: 'Share it anyway',
  });

export const useSharePaper = () => {
  const device = useDevice();
  return async (paper, onPhoto) => {
    const {missing, ...pdf} = await printPaper(device, paper, onPhoto);
    if (!missing || (await agreesTo(missing))) {
      await shareFiles([pdf]);
    }
  };
};
