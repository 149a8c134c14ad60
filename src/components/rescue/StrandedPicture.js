// The thumbnail of stranded work that has a file.
import {Thumbnail} from '~components/documents/Thumbnail';

export const StrandedPicture = ({piece: {step}, size}) =>
  !!step.body.checksum && (
    <Thumbnail document={{id: step.id, ...step.body}} size={size} />
  );
