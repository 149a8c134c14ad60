// Tells which lines come off an invoice because they are billed already.
import {bulleted} from './writeWording';

const NAMED = 8;

const wordsOf = ({line: {qty, description}, rest}) => {
  const name = `${qty} × ${description.split('\n')[0]}`;
  return rest ? `${name}, but for the part that is not yet billed` : name;
};

export const leftOffBullets = leftOff =>
  bulleted([
    ...leftOff.slice(0, NAMED).map(wordsOf),
    ...(leftOff.length > NAMED ? [`${leftOff.length - NAMED} more`] : []),
  ]);

export const leftOffQuestion = leftOff => ({
  title: 'Keep the rest as a new draft?',
  message: `These are billed already, and are left off:\n${leftOffBullets(leftOff)}`,
  action: 'Make a draft',
});
