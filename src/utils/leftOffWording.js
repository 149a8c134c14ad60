// Tells which lines come off an invoice because they are billed already.
import {firstFew} from '~domain/records/lists';
import {bulleted} from './writeWording';

const NAMED = 8;

const wordsOf = ({line: {qty, description}, rest}) => {
  const name = `${qty} × ${description.split('\n')[0]}`;
  return rest ? `${name}, but for the part that is not yet billed` : name;
};

export const leftOffBullets = leftOff =>
  bulleted(firstFew(leftOff, NAMED, wordsOf));

export const leftOffQuestion = leftOff => ({
  title: 'Keep the rest as a new draft?',
  message: `These are billed already, and are left off:\n${leftOffBullets(leftOff)}`,
  action: 'Make a draft',
});
