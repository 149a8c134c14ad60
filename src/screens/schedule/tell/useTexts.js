// Gives `wordsFor(occasion, visits)`: a text to the customer from this member.
import {textAbout} from '~domain/schedule/appointments';
import {useAccount} from '~hooks/useAccount';
import {useReadNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useTable} from '~hooks/useRecords';

export const useTexts = () => {
  const {business, memberId} = useAccount();
  const sender = usePeople().get(memberId).shortName;
  const jobs = useTable('jobs');
  const now = useReadNow();
  return (occasion, visits) =>
    textAbout(occasion, visits, {jobs, business, sender, now: now()});
};
