// Deleting and handing over, for a visit that is part of a larger booking.
import {useCallback} from 'react';
import {planHandOver, planRemoval} from '~domain/schedule/bookingEdits';
import {usePeople} from '~hooks/usePeople';
import {ONLY_THIS, ScopeFields} from '../form/ScopeFields';
import {usePlanContext} from '../usePlanning';
import {PlanSheet} from './PlanSheet';

export const DeleteSheet = ({visit, booking, crew = false, ...sheet}) => {
  const context = usePlanContext(visit.id);
  const plan = useCallback(
    scope => planRemoval(visit, booking, scope, context),
    [visit, booking, context],
  );
  return (
    <PlanSheet
      {...sheet}
      title="Delete which visits?"
      initialValues={{...ONLY_THIS, crew}}
      plan={plan}
      submitLabel="Delete"
      submitVariant="danger"
      done="deleted">
      <ScopeFields {...{visit, booking}} label="Delete" />
    </PlanSheet>
  );
};

export const HandOverSheet = ({visit, booking, assigneeId, ...sheet}) => {
  const context = usePlanContext(visit.id);
  const {name} = usePeople().get(assigneeId);
  const plan = useCallback(
    ({reach}) => ({
      ...planHandOver(visit, booking, {reach, assigneeId}, context),
      givesWay: ({id}) => id !== visit.id,
    }),
    [visit, booking, assigneeId, context],
  );
  return (
    <PlanSheet
      {...sheet}
      title={`Hand to ${name}`}
      initialValues={ONLY_THIS}
      plan={plan}
      submitLabel="Hand over"
      done={`handed to ${name}`}>
      <ScopeFields {...{visit, booking}} label="Hand over" asksCrew={false} />
    </PlanSheet>
  );
};
