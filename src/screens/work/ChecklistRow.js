// One item of a checklist. The whole row ticks it.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import {Icon, ListRow} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useSave} from '~hooks/useSave';
import {updateStep} from '~utils/steps';
import {useAuthors} from './useAuthors';

export const ChecklistRow = ({item: {id, text, done, doneBy, doneAt}}) => {
  const save = useSave();
  const allowed = useAccount().canChange('work');
  const {byline} = useAuthors();
  const toggle = () => save(updateStep('checklistItems', id, {done: !done}));
  return (
    <ListRow
      role="checkbox"
      aria-checked={done}
      aria-disabled={!allowed}
      title={text}
      subtitle={done && byline(doneBy, doneAt)}
      left={
        <Icon
          icon={done ? SquareCheck : Square}
          size={26}
          color={done ? 'success' : 'muted'}
        />
      }
      chevron={false}
      onPress={allowed && toggle}
    />
  );
};
