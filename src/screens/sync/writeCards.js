// A write that is waiting, and one that the server refused.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  Button,
  Card,
  confirmAction,
  Fact,
  ListRow,
  Pill,
  Row,
  showToast,
  Stack,
  Text,
  ValueLine,
} from '~components/kit';
import {StrandedPicture} from '~components/rescue/StrandedPicture';
import {useDiscardQuestion} from '~components/rescue/useDiscardQuestion';
import {useAccount} from '~hooks/useAccount';
import {useTables} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {countOf} from '~utils/countOf';
import {leftOffQuestion} from '~utils/leftOffWording';
import {APP_OUTDATED} from '~utils/setAside';
import {bulletsOf, wordsFor} from '~utils/writeWording';
import {ShareCopyButton} from './ShareCopyButton';
import {useRepairs} from './useUnsent';

// `blocks` marks the write that the server keeps failing on.
export const WaitingWrite = ({write, blocks, awaitsServer}) => {
  const repairs = useRepairs();
  const {title, savedAt, details} = wordsFor(write, useTables());
  const typed = details
    .filter(([, text]) => !title.includes(text) && text !== savedAt)
    .map(detail => detail.join(': '))
    .join(' · ');
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={`Saved ${savedAt}`}
        right={<Pill label="Waiting" tone="warning" />}
      />
      {!!typed && (
        <Text variant="small" numberOfLines={2}>
          {typed}
        </Text>
      )}
      {awaitsServer && (
        <Fact icon={CircleAlert} color="warning">
          Waits until your server is updated.
        </Fact>
      )}
      {blocks && (
        <Button
          variant="outline"
          label="Set aside, and send the rest"
          onPress={() => repairs.setAside(write.key)}
        />
      )}
    </Card>
  );
};

const wholeDraftQuestion = ({op}) => ({
  title: 'Keep your version as a new draft?',
  message:
    op === 'quotes.update'
      ? 'The quote was sent before your changes arrived. Sending your draft will replace it.'
      : 'The invoice was sent before your changes arrived, and stays as it is. Void it if your draft should replace it.',
  action: 'Make a draft',
});

export const RefusedWrite = ({piece, wasRetried, onFix, onRetry}) => {
  const repairs = useRepairs();
  const rescue = useRescue();
  const askToDiscard = useDiscardQuestion();
  const {readOnly} = useAccount();
  const tables = useTables();
  const {write, step} = piece;
  const {title, placing, savedAt, details} = wordsFor(write, tables);
  const remedy = rescue.remedyFor(piece);
  const maySend = write.refusal.code !== APP_OUTDATED.code;
  const dependents = rescue.writesBehind(piece);

  const ifAgreed = (question, act) => async () =>
    (await confirmAction(question)) && act();
  const skip = ifAgreed(
    {
      title: 'Send the rest?',
      message: `This part is dropped for good:\n${wordsFor({...write, steps: [step], refusal: null}, tables).title}`,
      action: 'Send the rest',
    },
    () => repairs.skipStep(write.key),
  );
  const keepAsDraft = async () => {
    const {leftOff} = rescue.draftFor(piece);
    const question = leftOff.length
      ? leftOffQuestion(leftOff)
      : wholeDraftQuestion(step);
    if (await confirmAction(question)) {
      await rescue.keepAsDraft(piece.key);
      showToast('Saved as a new draft');
    }
  };

  return (
    <Card label={title} edge="danger">
      <Row gap={10}>
        <StrandedPicture piece={piece} size={56} />
        <Stack grow gap={0}>
          <Text variant="subheading">{title}</Text>
          {!!placing && <Text variant="small">{placing}</Text>}
          <Text variant="small" color="muted">
            Saved {savedAt}
          </Text>
        </Stack>
      </Row>
      <Fact icon={CircleAlert} color="danger">
        {`${wasRetried ? 'Refused again. ' : ''}${write.refusal.message}`}
      </Fact>
      {details.map(([label, text]) => (
        <ValueLine key={label} label={label} value={text} />
      ))}
      {dependents.length > 0 && (
        <Text variant="small" color="muted">
          {`Waiting behind it, ${countOf(dependents.length, 'change')}:\n${bulletsOf(dependents, tables)}`}
        </Text>
      )}
      {!remedy && <ShareCopyButton writes={[write, ...dependents]} />}
      <Row wrap>
        {remedy && !readOnly && (
          <Button
            grow
            variant="main"
            label="Fix"
            onPress={remedy === 'form' ? onFix : keepAsDraft}
          />
        )}
        {maySend && (
          <Button grow variant="outline" label="Retry" onPress={onRetry} />
        )}
        <Button
          grow
          variant="dangerOutline"
          label="Discard"
          onPress={() => askToDiscard(piece.key)}
        />
      </Row>
      {maySend && write.steps.length > 1 && (
        <Button
          variant="link"
          label="Send the rest without this part"
          onPress={skip}
        />
      )}
    </Card>
  );
};
