// After one piece of a deleted job's work has a new place, offers the same for the rest.
import {useState} from 'react';
import {afterClosing, Button, ListRow, Sheet, showToast} from '~components/kit';
import {useTables} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {countOf} from '~utils/countOf';
import {wordsFor} from '~utils/writeWording';
import {StrandedPicture} from './StrandedPicture';

const OthersSheet = ({pieces, jobId, onClose}) => {
  const rescue = useRescue();
  const tables = useTables();
  const jobTitle = tables.jobs.get(jobId)?.title ?? 'that job';
  const agree = async () => {
    await rescue.moveAll(pieces, jobId).finally(onClose);
    showToast(jobId ? `Moved to ${jobTitle}` : 'Kept with no job');
  };
  return (
    <Sheet
      title={`Do the same for ${countOf(pieces.length, 'other item')}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="main"
            label={jobId ? `Move to ${jobTitle}` : 'Keep with no job'}
            onPress={agree}
          />
          <Button
            variant="outline"
            label="Decide one by one"
            onPress={onClose}
          />
        </>
      }>
      {pieces.map(piece => {
        const {title, savedAt} = wordsFor(piece.write, tables);
        return (
          <ListRow
            key={piece.key}
            left={<StrandedPicture piece={piece} size={44} />}
            title={title}
            subtitle={piece.step.body.caption ?? `Saved ${savedAt}`}
          />
        );
      })}
    </Sheet>
  );
};

export const useOthersOffer = () => {
  const [offer, setOffer] = useState(null);
  return {
    offerForOthers: (pieces, jobId) =>
      pieces.length > 0 && afterClosing(() => setOffer({pieces, jobId})),
    othersSheet: offer && (
      <OthersSheet {...offer} onClose={() => setOffer(null)} />
    ),
  };
};
