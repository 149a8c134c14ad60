// Holds what Unsent work and the notices of replaced values say to plain words.
import {noticeWords} from '~utils/replacedValues';
import {isFault} from '~utils/setAside';
import {wordsFor} from '~utils/writeWording';
import {tablesOf} from '../device';

const NONSENSE = /undefined|\[object|NaN|Invalid date|cannot read/;

// Gives a line for each text of a phone's that makes no sense, and each refusal that was the product's own fault.
export const unreadableWork = ({device, refusals}) => {
  const tables = tablesOf(device);
  const writes = [...refusals.values()];
  return [
    ...[
      ...writes.map(write => [wordsFor(write, tables), write.refusal.message]),
      ...tables.replacedValues.all.map(notice => noticeWords(notice, tables)),
    ]
      .map(words => JSON.stringify(words))
      .filter(text => NONSENSE.test(text)),
    ...writes
      .filter(({refusal}) => isFault(refusal))
      .map(({steps, refusal}) => JSON.stringify({steps, refusal})),
  ];
};
