// Points out the shown week's visits that nobody will go to, and hands on the first of them.
import {memo} from 'react';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {Banner} from '~components/kit';
import {isUnstaffed} from '~domain/schedule/days';
import {useNow} from '~hooks/useNow';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';

export const UnstaffedBanner = memo(({week}) => {
  const {people, showMenu} = useBoard();
  const now = useNow();
  const ids = [...week.values()]
    .flat()
    .filter(({visit}) => isUnstaffed(visit, people.get(visit.assigneeId), now))
    .map(({visit}) => visit.id);
  return (
    ids.length > 0 && (
      <Banner
        icon={UserMinus}
        message={`Someone who left still has ${countOf(new Set(ids).size, 'visit')}`}
        action={{label: 'Hand over', onPress: () => showMenu({id: ids[0]})}}
      />
    )
  );
});
