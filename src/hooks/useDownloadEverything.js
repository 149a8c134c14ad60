// Starts the download of the owner's ZIP. Null for anyone else.
import {startDownload} from '~native/download';
import {confirmAction, showToast} from '~utils/notices';
import {useAccount} from './useAccount';
import {useDevice} from './useDevice';
import {useSyncStatus} from './useSyncStatus';

const agreesToLeaveUnsent = () =>
  confirmAction({
    title: 'Some work is not sent yet',
    message: 'The download has only what the server has.',
    tone: 'warning',
    action: 'Download anyway',
  });

export const useDownloadEverything = () => {
  const device = useDevice();
  const {unsent} = useSyncStatus();
  const download = async () => {
    if (!unsent || (await agreesToLeaveUnsent())) {
      await startDownload(await device.session.exportsApi.linkToEverything());
      showToast('Your browser is downloading it');
    }
  };
  return useAccount().can('downloadEverything') ? download : null;
};
