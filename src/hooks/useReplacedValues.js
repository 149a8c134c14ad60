// What the signed-in member has still to be told of values that were replaced.
import {showToast} from '~utils/notices';
import {
  closeNoticeStep,
  isReadable,
  noticeWords,
  putBackSteps,
} from '~utils/replacedValues';
import {useAccount} from './useAccount';
import {useDevice} from './useDevice';
import {useReadTables, useRelated, useTables} from './useRecords';
import {useSave} from './useSave';

// They wait while the business is read-only, since they could not be answered.
export const useReplacedValues = () => {
  const {memberId, readOnly} = useAccount();
  const notices = useRelated('replacedValues', 'memberId', memberId);
  return readOnly ? [] : notices.filter(isReadable);
};

// The notice in words. `obstacle` says why a rule would refuse to put its value back.
export const useNoticeWords = notice => {
  const {outbox, store, now} = useDevice();
  const tables = useTables();
  const words = noticeWords(notice, tables);
  try {
    if (words.mayPutBack) {
      outbox.checkSteps(store.getState(), putBackSteps(notice, tables), now());
    }
    return words;
  } catch (error) {
    return {...words, mayPutBack: false, obstacle: error.message};
  }
};

export const useNoticeAnswers = () => {
  const save = useSave();
  const readTables = useReadTables();
  return {
    close: notices => save(notices.map(closeNoticeStep)),
    putBack: async notice => {
      await save(putBackSteps(notice, readTables()));
      showToast('Put back');
    },
  };
};
