// What needs attention, as `{key, title, detail, opens, fix}`, the most urgent first.
// The 'now' tier cannot wait: work that only this phone holds, and customers to tell.
import {useCallback} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useStuckCounts} from '~hooks/useSyncStatus';
import {useUploadActions} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';
import {useFigureContext, useSummary} from '../figures/useFigures';
import {stalledWork} from './stalledWork';

const useStalledWork = () => {
  const {can} = useAccount();
  return useSummary(
    useCallback((tables, context) => stalledWork(tables, context, can), [can]),
    useFigureContext(),
  );
};

export const useAttention = () => {
  const uploads = useUploadActions();
  const {refused, failed, unfiled} = useStuckCounts();
  return [
    refused > 0 && {
      key: 'refused',
      tier: 'now',
      title: `${countOf(refused, 'change')} refused`,
      detail: 'Kept on this phone',
      opens: ['Unsent'],
      fix: {label: 'Fix', place: ['Unsent']},
    },
    failed > 0 && {
      key: 'failed',
      tier: 'now',
      title: unfiled
        ? `${countOf(failed, 'file')} to sort out`
        : `${countOf(failed, 'upload')} failed`,
      detail: 'Kept on this phone',
      opens: ['Uploads'],
      fix: unfiled
        ? {label: 'Fix', place: ['Uploads']}
        : {label: 'Retry', run: uploads.retryAll},
    },
    ...useStalledWork(),
  ].filter(Boolean);
};
