// Who recorded something on a job, and whether this member may change it.
import {useShortDates} from '~components/documents/useShortDates';
import {useAccount} from '~hooks/useAccount';
import {usePeople} from '~hooks/usePeople';

export const useAuthors = () => {
  const {memberId, can, canChange} = useAccount();
  const people = usePeople();
  const {shortMoment} = useShortDates();
  return {
    byline: (id, at) => `${people.get(id).name} · ${shortMoment(at)}`,
    mayChange: ({createdBy}) =>
      canChange('work') && (can('runJobs') || createdBy === memberId),
  };
};
