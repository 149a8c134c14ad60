// Who goes. Each choice says what that person already has at the chosen time.
import {useMemo} from 'react';
import {PickerField, useForm} from '~components/kit';
import {sharesTime} from '~domain/schedule/overlaps';
import {spanAt} from '~domain/schedule/wallTime';
import {usePeople} from '~hooks/usePeople';
import {useBusiness} from '~hooks/useRecords';
import {personOption} from '../personOption';
import {useOverlapText} from '../useOverlapText';
import {DAY, TIME} from './visitValues';

export const WhoField = ({others}) => {
  const {values, initialValues} = useForm();
  const {day, time, minutes} = values;
  const {timeZone} = useBusiness();
  const people = usePeople();
  const {span, busy} = useMemo(() => {
    const chosen =
      DAY.isValidSync(day) &&
      TIME.isValidSync(time) &&
      minutes > 0 &&
      spanAt({day, time, minutes}, timeZone);
    return {
      span: chosen,
      busy: chosen ? others.filter(other => sharesTime(other, chosen)) : [],
    };
  }, [others, day, time, minutes, timeZone]);
  const overlapText = useOverlapText(busy);

  const options = people.techniciansFirst
    .filter(
      ({id, status}) =>
        status !== 'removed' || initialValues.assigneeIds.includes(id),
    )
    .map(person => ({
      ...personOption(person),
      detail: span
        ? overlapText({...span, assigneeId: person.id}) || 'Free'
        : undefined,
    }));
  return (
    <PickerField
      multiple
      // Two people who each hand the visit over do not mean to send a crew.
      merge={null}
      name="assigneeIds"
      label="Who goes"
      options={options}
    />
  );
};
