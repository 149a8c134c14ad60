// Photo and Receipt, for a row of buttons. With no job, Photo asks for one.
import {memo} from 'react';
import Camera from 'lucide-react-native/icons/camera';
import Receipt from 'lucide-react-native/icons/receipt';
import {Button} from '~components/kit';
import {useCapture} from '~hooks/useCapture';

// Lets three buttons share a row on a narrow phone.
export const SNUG = {paddingLeft: 7, paddingRight: 7};

export const CaptureButtons = memo(({jobId, main}) => {
  const {takePhoto, takeReceipt} = useCapture();
  return (
    <>
      <Button
        grow
        style={SNUG}
        variant={main ? 'main' : 'outline'}
        icon={Camera}
        label="Photo"
        onPress={() => takePhoto(jobId)}
      />
      <Button
        grow
        style={SNUG}
        variant="outline"
        icon={Receipt}
        label="Receipt"
        onPress={() => takeReceipt(jobId)}
      />
    </>
  );
});
