// What is chosen for a job's report, in a few words.
import {countOf} from '~utils/countOf';

export const chosenWordsOf = ({photos, notes, signatures}, ids) => {
  const countIn = records => records.filter(({id}) => ids.includes(id)).length;
  return [
    countIn(photos) > 0 && countOf(countIn(photos), 'photo'),
    countIn(notes) > 0 && countOf(countIn(notes), 'note'),
    signatures.length > 0 && 'signed',
  ]
    .filter(Boolean)
    .join(' · ');
};
