// For Move this day: the later days of longer jobs go back with it.
import {useCallback} from 'react';
import {SwitchField, useForm} from '~components/kit';
import {restPushedBack} from '~domain/schedule/runs';
import {useTable} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {PlanPreview} from '../form/PlanPreview';
import {DAY} from '../form/visitValues';
import {usePlanContext, usePreviewer} from '../usePlanning';

// Gives `restOf(moving, day)`: the `[before, after]` pairs of those later days.
export const useRestOf = () => {
  const context = usePlanContext();
  const visits = useTable('visits');
  return useCallback(
    (moving, day) =>
      DAY.isValidSync(day)
        ? restPushedBack(moving, id => visits.by('jobId', id), day, context)
        : [],
    [visits, context],
  );
};

// The later days that would move, and their preview.
export const useRest = moving => {
  const {to, pushesRest} = useForm().values;
  const rest = useRestOf()(moving, to);
  const preview = usePreviewer(change => ({change}));
  return {rest, preview: preview(pushesRest ? rest : [])};
};

export const PushRest = ({moving}) => {
  const {pushesRest} = useForm().values;
  const {rest, preview} = useRest(moving);
  return (
    rest.length > 0 && (
      <>
        <SwitchField
          name="pushesRest"
          label="Put back the rest too"
          hint={`Longer jobs have ${countOf(rest.length, 'later visit')}`}
        />
        {pushesRest && <PlanPreview preview={preview} />}
      </>
    )
  );
};
