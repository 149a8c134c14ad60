// The editor's button that brings in a job's hours, expenses and parts. Gone when there are none.
import {useState} from 'react';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import {Button, useForm} from '~components/kit';
import {editorLine} from '../lines/billValues';
import {useChangeLines} from '../lines/useLineEdits';
import {useUnbilledWork} from './useUnbilledWork';
import {WorkSheet} from './WorkSheet';

export const AddUnbilledWork = ({draftId, jobTitle}) => {
  const {jobId, lines} = useForm().values;
  const items = useUnbilledWork(jobId, {draftId, lines});
  const change = useChangeLines();
  const [choosing, setChoosing] = useState(false);
  // The empty line that an unquoted job opens with gives way.
  const isUnused = ({description, unitPrice}) =>
    !unitPrice && ['', jobTitle].includes(description.trim());
  const add = added => {
    change(all => [
      ...all.filter(line => !isUnused(line)),
      ...added.map(editorLine),
    ]);
    setChoosing(false);
  };
  return (
    items.length > 0 && (
      <>
        <Button
          variant="link"
          icon={ClipboardPlus}
          label="Add unbilled work"
          onPress={() => setChoosing(true)}
        />
        {choosing && (
          <WorkSheet
            items={items}
            onAdd={add}
            onClose={() => setChoosing(false)}
          />
        )}
      </>
    )
  );
};
