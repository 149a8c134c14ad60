// Offers the owner a copy of the whole business.
import FolderDown from 'lucide-react-native/icons/folder-down';
import {ListRow} from '~components/kit';
import {useDownloadEverything} from '~hooks/useDownloadEverything';

export const DownloadEverythingRow = () => {
  const download = useDownloadEverything();
  return (
    download && (
      <ListRow
        icon={FolderDown}
        title="Download everything"
        subtitle="Every record, invoice and file in one ZIP. It can be large."
        chevron={false}
        onPress={download}
      />
    )
  );
};
