// Work saved under a membership that has ended. It never goes to another business.
import {FormerFiles} from '~components/documents/FormerFiles';
import {Button, confirmAction, Text, TitledCard} from '~components/kit';
import {useFormerFiles} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';
import {titlesOf} from '~utils/writeWording';
import {ShareCopyButton} from './ShareCopyButton';
import {useFormerWork} from './useUnsent';

export const FormerWork = () => {
  const {writes, discard} = useFormerWork();
  const files = useFormerFiles();
  if (!writes.length && !files.length) {
    return null;
  }
  const count = [
    writes.length && countOf(writes.length, 'change'),
    files.length && countOf(files.length, 'file'),
  ]
    .filter(Boolean)
    .join(' and ');
  const askToDiscard = async () => {
    const agreed = await confirmAction({
      title: `Discard ${count}?`,
      message: 'This phone holds the only copy, unless you have shared one.',
      action: 'Discard',
      danger: true,
    });
    if (agreed) {
      await discard();
    }
  };
  return (
    <TitledCard title="Unsent work for a former team">
      <Text variant="small" color="muted">
        {count} never reached that business. Share a copy with its office, so
        that your work is not lost.
      </Text>
      {writes.length > 0 && (
        <>
          <Text variant="medium">{titlesOf(writes).join('\n')}</Text>
          <ShareCopyButton writes={writes} />
        </>
      )}
      <FormerFiles />
      <Button
        variant="dangerOutline"
        label="Discard this work"
        onPress={askToDiscard}
      />
    </TitledCard>
  );
};
