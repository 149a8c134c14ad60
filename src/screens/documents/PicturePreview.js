// A look at a file that is only on this device, and may have no document.
import {useRecord} from '~hooks/useRecords';
import {useQueuedFile} from '~hooks/useUploads';
import {Darkness, Picture, TopBar} from './Picture';

export const PicturePreview = ({route: {params: {id} = {}}}) => {
  const queued = useQueuedFile(id);
  // Its upload may finish meanwhile.
  const document = useRecord('documents', id) ?? queued ?? {};
  return (
    <Darkness>
      <TopBar title="Preview" subtitle="Pinch or double-tap to zoom" />
      <Picture
        document={document}
        whereabouts="This picture is not on this phone"
      />
    </Darkness>
  );
};
