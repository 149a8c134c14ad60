// Each value that lost when two edits met, beside the one that stands.
import {useNoticeAnswers, useNoticeWords} from '~hooks/useReplacedValues';
import {Button} from './Button';
import {Card} from './Card';
import {Row, Stack} from './layout';
import {Sheet} from './Sheet';
import {Text} from './Text';

const Value = ({label, text}) => (
  <Text selectable>
    <Text color="muted">{label}: </Text>
    {text}
  </Text>
);

const NoticeCard = ({notice}) => {
  const {close, putBack} = useNoticeAnswers();
  const words = useNoticeWords(notice);
  return (
    <Card label={words.title} edge="warning">
      <Stack gap={0}>
        <Text variant="subheading">{words.title}</Text>
        {!!words.placing && <Text variant="small">{words.placing}</Text>}
        <Text variant="small" color="muted">
          {words.story}
          {!words.isHere && ' It has been deleted, or is not on this device.'}
        </Text>
      </Stack>
      {words.fields.map(({label, lost, now}) => (
        <Stack key={label} gap={2}>
          <Text variant="label">{label}</Text>
          <Value label={words.lostLabel} text={lost} />
          {!!now && <Value label="Now" text={now} />}
        </Stack>
      ))}
      {!!words.obstacle && (
        <Text variant="small" color="muted">
          It cannot be put back. {words.obstacle}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="outline"
          label="Leave it"
          onPress={() => close([notice])}
        />
        {words.mayPutBack && (
          <Button grow label="Put it back" onPress={() => putBack(notice)} />
        )}
      </Row>
    </Card>
  );
};

export const ReplacedSheet = ({notices, onClose}) => {
  const {close} = useNoticeAnswers();
  return (
    <Sheet
      title="Changed by two people"
      onClose={onClose}
      footer={
        notices.length > 1 && (
          <Button
            variant="outline"
            label="Leave them all"
            onPress={() => close(notices)}
          />
        )
      }>
      {notices.map(notice => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </Sheet>
  );
};
