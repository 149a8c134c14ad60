// How the upload queue is going. Nothing shows when it is empty.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Card, Icon, ProgressBar, Row, Text} from '~components/kit';
import {isUnfinished, useUploadRun, useUploads} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';

export const UploadSummary = ({onPress}) => {
  const {items, pending, failed} = useUploads();
  const {finished, running, underWay} = useUploadRun();
  if (!pending && !failed) {
    return null;
  }
  const total = finished + pending;
  const share = (finished + underWay) / total;
  const going = running > 0 && pending > 0;
  const unfinished = items.filter(isUnfinished).length;
  const title = [
    going && `Uploading ${finished + 1} of ${total}`,
    !going && pending > 0 && `${countOf(pending, 'file')} waiting to upload`,
    failed > unfinished && `${countOf(failed - unfinished, 'upload')} failed`,
    unfinished > 0 && `${countOf(unfinished, 'receipt')} to finish`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card onPress={onPress} edge={failed ? 'danger' : undefined}>
      <Row gap={2}>
        <Text grow variant="strong">
          {title}
        </Text>
        {going && (
          <Text variant="small" color="muted">
            {Math.round(share * 100)}%
          </Text>
        )}
        {onPress && <Icon icon={ChevronRight} size={16} color="muted" />}
      </Row>
      {going && <ProgressBar value={share} label="All uploads" />}
    </Card>
  );
};
