// Fetches one CSV, and hands it to the share sheet or the browser's downloads.
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import Download from 'lucide-react-native/icons/download';
import {Icon, ListRow} from '~components/kit';
import {exportFileName, EXPORTS} from '~domain/exports/catalogue';
import {useDevice} from '~hooks/useDevice';
import {shareFiles} from '~native/share';
import {useLook} from '~theme';

export const ExportRow = ({name, about, period: {from, to}}) => {
  const device = useDevice();
  const {colors} = useLook();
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

  return (
    <ListRow
      title={EXPORTS[name].title}
      subtitle={about}
      disabled={busy}
      onPress={share}
      right={
        busy ? (
          <ActivityIndicator
            aria-label="Making the file…"
            color={colors.primary}
          />
        ) : (
          <Icon icon={Download} size={20} color="muted" />
        )
      }
    />
  );
};
