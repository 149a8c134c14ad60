// What the signed-in member has still to be told of values that were replaced.
import {showToast} from '~utils/notices';
import {closeNoticeStep, putBackSteps} from '~utils/replacedValues';
import {useAccount} from './useAccount';
import {useRelated} from './useRecords';
import {useSave} from './useSave';

const NONE = [];

// They wait while the business is read-only, since they could not be answered.
export const useReplacedValues = () => {
  const {memberId, readOnly} = useAccount();
  const notices = useRelated('replacedValues', 'memberId', memberId);
  return readOnly ? NONE : notices;
};

export const useNoticeAnswers = () => {
  const save = useSave();
  return {
    close: notices => save(notices.map(closeNoticeStep)),
    putBack: async notice => {
      await save(putBackSteps(notice));
      showToast('Put back');
    },
  };
};
