// Deletes a visit, asking how much of a series should go. Undo stands in for a warning.
import Repeat from 'lucide-react-native/icons/repeat';
import {askChoice} from '~components/kit';
import {thisAndFollowing} from '~domain/schedule/repeats';
import {countOf} from '~utils/countOf';

const askScope = following =>
  askChoice({
    title: 'Delete which visits?',
    icon: Repeat,
    message: `It repeats ${countOf(following.length - 1, 'more time')}.`,
    choices: [
      {
        label: 'Only this visit',
        value: following.slice(0, 1),
        variant: 'danger',
      },
      {label: 'This and the following', value: following, variant: 'danger'},
    ],
  });

export const deleteVisit = async (visit, visits, write) => {
  const following = thisAndFollowing(visit, visits);
  const remove = following.length > 1 ? await askScope(following) : [visit];
  if (remove) {
    await write({remove}, `${countOf(remove.length, 'visit')} deleted`);
  }
};
