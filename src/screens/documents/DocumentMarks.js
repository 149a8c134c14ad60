// A document in a list: a tile for a photo, and a card for anything else.
import {memo} from 'react';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import styled from 'styled-components/native';
import {Thumbnail} from '~components/documents/Thumbnail';
import {useFileStanding} from '~components/documents/useFileStanding';
import {
  Card,
  Icon,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touch,
} from '~components/kit';
import {formatBytes, isPicture, titleOf} from '~domain/documents/files';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {useMoney} from '~hooks/useMoney';
import {useView} from '~hooks/useRecords';
import {paint} from '~theme';

const spoken = (...parts) => parts.filter(Boolean).join(', ');

// `chosen` is true or false while documents are being selected.
const choosing = chosen =>
  chosen !== undefined && {role: 'checkbox', 'aria-checked': chosen};

const Tick = ({chosen}) => (
  <Ring $chosen={chosen}>
    {chosen && <Icon icon={Check} size={16} color="onPrimary" />}
  </Ring>
);

const PhotoTile = memo(({document, chosen, onPress, onLongPress}) => {
  const {pill, phrase, shortPhrase, progress, onDevice, elsewhere} =
    useFileStanding(document);
  const labelName = PHOTO_LABEL_NAMES[document.label];
  const words = shortPhrase ?? (!isPicture(document) && titleOf(document));
  return (
    <Touch
      label={spoken(
        titleOf(document),
        pill?.label,
        labelName,
        document.caption,
        document.officeOnly && 'Office only',
        shortPhrase ?? phrase,
      )}
      {...choosing(chosen)}
      onPress={() => onPress(document)}
      onLongPress={onLongPress && (() => onLongPress(document))}>
      <Thumbnail
        document={document}
        words={words}
        color={elsewhere ? pill.tone : 'muted'}
      />
      <Corners>
        <Row spread align="flex-start">
          <Row gap={4}>
            {document.officeOnly && (
              <Disc>
                <Icon icon={Lock} size={13} />
              </Disc>
            )}
            {onDevice && (
              <Disc>
                <Icon icon={CircleCheck} size={14} color="success" />
              </Disc>
            )}
          </Row>
          {chosen !== undefined && <Tick chosen={chosen} />}
        </Row>
        <Stack gap={4}>
          <Row>
            {!elsewhere && !!(pill || labelName) && (
              <Pill label={labelName} {...pill} />
            )}
          </Row>
          {progress !== undefined && (
            <ProgressBar value={progress} label="Upload" />
          )}
        </Stack>
      </Corners>
    </Touch>
  );
});

export const useDocumentSummary = document => {
  const money = useMoney();
  const expense = useView(
    ({tables}) => tables.expenses.by('documentId', document.id)[0],
  );
  if (expense) {
    return {
      expense,
      summary: `${EXPENSE_CATEGORY_NAMES[expense.category]} · ${money(expense.amount)}`,
    };
  }
  return {
    summary:
      document.kind === 'note'
        ? document.body?.replace(/\s+/g, ' ')
        : formatBytes(document.sizeBytes),
  };
};

export const DocumentCard = memo(({document, chosen, onPress, onLongPress}) => {
  const {pill, phrase, progress, onDevice} = useFileStanding(document);
  const {summary} = useDocumentSummary(document);
  const notes = [document.officeOnly && 'Office only', phrase]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      padding={12}
      label={spoken(titleOf(document), summary, notes, pill?.label)}
      {...choosing(chosen)}
      onPress={() => onPress(document)}
      onLongPress={onLongPress && (() => onLongPress(document))}>
      <Row gap={12}>
        <Thumbnail document={document} size={48} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(document)}
          </Text>
          {!!summary && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {summary}
            </Text>
          )}
          {!!notes && (
            <Text variant="caption" color="muted">
              {notes}
            </Text>
          )}
        </Stack>
        {pill && <Pill {...pill} />}
        {onDevice && chosen === undefined && (
          <Icon icon={CircleCheck} color="success" />
        )}
        {chosen !== undefined && <Tick chosen={chosen} />}
      </Row>
      {progress !== undefined && (
        <ProgressBar value={progress} label="Upload" />
      )}
    </Card>
  );
});

// Short rows keep their tiles the size of the others.
export const TileRow = ({documents, columns, isChosen, ...handlers}) => (
  <Row gap={6} align="flex-start">
    {Array.from({length: columns}, (_, index) => (
      <Stack grow key={index}>
        {documents[index] && (
          <PhotoTile
            document={documents[index]}
            chosen={isChosen?.(documents[index])}
            {...handlers}
          />
        )}
      </Stack>
    ))}
  </Row>
);

const Corners = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  bottom: 6px;
  left: 6px;
  justify-content: space-between;
`;

const Disc = styled.View`
  padding: 3px;
  border-radius: 12px;
  background-color: ${paint('card')};
`;

const Ring = styled.View`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-radius: 12px;
  border-color: ${paint('primary')};
  background-color: ${({$chosen, theme}) => theme.colors[$chosen ? 'primary' : 'card']};
`;
