// Fetches one CSV, and hands it to the share sheet or the browser's downloads.
import {useState} from 'react';
import {exportFileName} from '~domain/exports/catalogue';
import {useDevice} from '~hooks/useDevice';
import {shareFiles} from '~native/share';

export const useShareExport = (name, {from, to}) => {
  const device = useDevice();
  const [busy, setBusy] = useState(false);
  const share = async () => {
    setBusy(true);
    const bytes = await device.session.exportsApi
      .csv(name, {from, to})
      .finally(() => setBusy(false));
    await shareFiles([
      {name: exportFileName(name, {from, to}), mimeType: 'text/csv', bytes},
    ]);
  };
  return {busy, share};
};
