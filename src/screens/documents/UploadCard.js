// One unsent file: what it is, how it stands, and the way on when it has failed.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {Thumbnail} from '~components/documents/Thumbnail';
import {useFileStanding} from '~components/documents/useFileStanding';
import {useShortDates} from '~components/documents/useShortDates';
import {
  Button,
  Card,
  IconButton,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touch,
} from '~components/kit';
import {formatBytes, titleOf} from '~domain/documents/files';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {usePreview} from '~hooks/usePreview';
import {useReceipts} from '~hooks/useReceipts';
import {useRecord} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {isUnfinished, useUploadActions} from '~hooks/useUploads';

// Retry is offered only where it can help.
const Remedy = ({upload, onMove}) => {
  const uploads = useUploadActions();
  const {finish} = useReceipts();
  const writable = useAccount().canChange('work');
  if (isUnfinished(upload)) {
    return writable && <Button label="Finish" onPress={() => finish(upload)} />;
  }
  if (onMove) {
    return (
      writable && <Button variant="outline" label="Move" onPress={onMove} />
    );
  }
  return (
    <Button
      variant="outline"
      label="Retry"
      onPress={() => uploads.retry([upload.id])}
    />
  );
};

export const UploadCard = ({upload, onMenu, onMove}) => {
  const record = useRecord('documents', upload.id);
  const rescue = useRescue();
  const money = useMoney();
  const piece = !record && rescue.find(upload.id);
  const document = record ?? {
    id: upload.id,
    createdAt: upload.at,
    ...(piece?.step?.body ?? upload.document),
  };
  const isHomeless =
    !record && (upload.unfiled || upload.failure?.code === 'not_found');
  const obstacle = isHomeless && piece && rescue.obstacleTo(piece);
  const facts = [
    document.expense && money(document.expense.amount),
    document.officeOnly && 'Office only',
  ];
  const job = useRecord('jobs', document.jobId);
  const customer = useRecord('customers', document.customerId);
  const {pill, phrase, progress, retrying} = useFileStanding(document);
  const {shortMoment} = useShortDates();
  const preview = usePreview();
  const title = titleOf(document);
  const place = document.jobId
    ? (job?.title ?? 'Its job is gone')
    : (customer?.name ?? 'No job');
  return (
    <Card
      padding={12}
      label={title}
      edge={upload.failure ? 'danger' : undefined}>
      <Row gap={10}>
        <Touch label={`See ${title}`} onPress={() => preview(document)}>
          <Thumbnail document={document} size={56} />
        </Touch>
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {[place, ...facts].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" color="muted">
            {`${shortMoment(upload.at)} · ${formatBytes(document.sizeBytes)}`}
          </Text>
        </Stack>
        <IconButton
          icon={Ellipsis}
          label={`More for ${title}`}
          onPress={() => onMenu(document)}
        />
      </Row>
      <Row>
        {pill && <Pill {...pill} />}
        <Text grow variant="small" color={upload.failure ? 'danger' : 'muted'}>
          {obstacle || phrase}
        </Text>
        {!!(upload.failure || retrying) && !obstacle && (
          <Remedy
            upload={upload}
            onMove={isHomeless && (() => onMove(document))}
          />
        )}
      </Row>
      {progress !== undefined && (
        <ProgressBar value={progress} label="Upload" />
      )}
    </Card>
  );
};
