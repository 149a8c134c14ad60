// One spreadsheet to take.
import {ActivityIndicator} from 'react-native';
import Download from 'lucide-react-native/icons/download';
import {Icon, ListRow} from '~components/kit';
import {EXPORTS} from '~domain/exports/catalogue';
import {useLook} from '~theme';
import {useShareExport} from './useShareExport';

export const ExportRow = ({name, about, period}) => {
  const {colors} = useLook();
  const {busy, share} = useShareExport(name, period);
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
