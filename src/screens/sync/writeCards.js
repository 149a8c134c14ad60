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
import {useAccount} from '~hooks/useAccount';
import {useTables} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {APP_OUTDATED} from '~utils/setAside';
import {newDraftSteps, refusedStepOf, remedyFor} from './fixForm';
import {ShareCopyButton} from './ShareCopyButton';
import {useRepairs} from './useUnsent';
import {titlesOf, wordsFor} from './wording';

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

export const RefusedWrite = ({group, wasRetried, onFix, onRetry}) => {
  const repairs = useRepairs();
  const {readOnly} = useAccount();
  const tables = useTables();
  const {write, dependents} = group;
  const {title, savedAt, details} = wordsFor(write, tables);
  const met = repairs.tablesMetBy(write);
  const remedy = remedyFor(write, met);
  const maySend = write.refusal.code !== APP_OUTDATED.code;
  const behind = titlesOf(dependents, tables)
    .map(line => `• ${line}`)
    .join('\n');

  const ifAgreed = (question, act) => async () =>
    (await confirmAction(question)) && act();
  const discard = ifAgreed(
    {
      title: 'Discard this for good?',
      message: [
        title,
        write.steps.some(({body}) => body.checksum) &&
          'Its file is deleted from this phone too.',
        behind && `These need it, and go with it:\n${behind}`,
      ]
        .filter(Boolean)
        .join('\n\n'),
      action: 'Discard',
      cancel: 'Keep it',
      danger: true,
    },
    () => repairs.discard(write.key),
  );
  const skip = ifAgreed(
    {
      title: 'Send the rest?',
      message: `This part is dropped for good:\n${wordsFor({...write, steps: [refusedStepOf(write)], refusal: null}, tables).title}`,
      action: 'Send the rest',
    },
    () => repairs.skipStep(write.key),
  );
  const keepAsDraft = ifAgreed(
    {
      title: 'Keep your version as a new draft?',
      message:
        'The invoice was sent before your changes arrived, and stays as it is. Void it if your draft should replace it.',
      action: 'Make a draft',
    },
    async () => {
      await repairs.revise(write.key, newDraftSteps(write, met));
      showToast('Saved as a new draft');
    },
  );

  return (
    <Card label={title} edge="danger">
      <Stack gap={0}>
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color="muted">
          Saved {savedAt}
        </Text>
      </Stack>
      <Fact icon={CircleAlert} color="danger">
        {`${wasRetried ? 'Refused again. ' : ''}${write.refusal.message}`}
      </Fact>
      {details.map(([label, text]) => (
        <ValueLine key={label} label={label} value={text} />
      ))}
      {!!behind && (
        <Text variant="small" color="muted">
          {`Waiting behind it, ${countOf(dependents.length, 'item')}:\n${behind}`}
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
          onPress={discard}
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
