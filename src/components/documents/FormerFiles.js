// Lets someone who has left a business share the files that never reached it.
import Share2 from 'lucide-react-native/icons/share-2';
import {Button} from '~components/kit';
import {useFileSharing} from '~hooks/useFileSharing';
import {useFormerFiles} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';

export const FormerFiles = () => {
  const uploads = useFormerFiles();
  const {share} = useFileSharing();
  return (
    uploads.length > 0 && (
      <Button
        variant="outline"
        icon={Share2}
        label={`Share ${countOf(uploads.length, 'unsent file')}`}
        onPress={() => share(uploads.map(({document}) => document))}
      />
    )
  );
};
