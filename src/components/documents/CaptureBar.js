// The buttons that add to a job, or to a customer's own documents.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {ActionSheet, Button, Row} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';

// `place` is `{jobId}` or `{customerId}`. `main` is false beside another main action.
export const CaptureBar = ({place, main = true}) => {
  const navigation = useNavigation();
  const {addFrom, takeReceipt} = useCapture({onJob: true});
  const {can} = useAccount();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const {jobId} = place;
  const forOffice = {...place, officeOnly: true};
  const pickingInto = into => [
    {
      label: 'Pick photos',
      detail: 'Several at once, from your library',
      icon: Images,
      onPress: () => addFrom('library', into),
    },
    {
      label: 'Pick a file',
      detail: 'A permit, a plan or a PDF, up to 25 MB',
      icon: Paperclip,
      onPress: () => addFrom('files', into),
    },
  ];
  return (
    <Row wrap align="stretch">
      <Button
        grow
        variant={main ? 'main' : 'outline'}
        icon={Camera}
        label="Photo"
        onPress={() => addFrom('camera', place)}
      />
      {!!jobId && (
        <Button
          grow
          variant="outline"
          icon={Receipt}
          label="Receipt"
          onPress={() => takeReceipt(jobId)}
        />
      )}
      <Button
        grow
        variant="outline"
        icon={Plus}
        label="More"
        onPress={() => setSheet('more')}
      />
      <ActionSheet
        open={sheet === 'more'}
        title="Add a document"
        onClose={close}
        actions={[
          ...pickingInto(place),
          {
            label: 'Write a note',
            icon: StickyNote,
            onPress: () => navigation.navigate('DocumentForm', place),
          },
          jobId && {
            label: 'Receipt from your photos',
            icon: Receipt,
            onPress: () => takeReceipt(jobId, 'library'),
          },
          jobId && {
            label: 'Receipt from a file',
            icon: Receipt,
            onPress: () => takeReceipt(jobId, 'files'),
          },
          jobId &&
            can('runJobs') && {
              label: 'Add as Office only',
              detail: 'A photo or file that technicians never see',
              icon: Lock,
              onPress: () => setSheet('office'),
            },
        ]}
      />
      <ActionSheet
        open={sheet === 'office'}
        title="Add as Office only"
        onClose={close}
        actions={[
          {
            label: 'Take a photo',
            icon: Camera,
            onPress: () => addFrom('camera', forOffice),
          },
          ...pickingInto(forOffice),
        ]}
      />
    </Row>
  );
};
