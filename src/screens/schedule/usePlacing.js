// What happens when a visit, a month's bar, a job or nothing yet is put on the calendar.
import {useNavigation} from '@react-navigation/native';
import {showingFailure} from '~components/kit';
import {droppedOn} from '~domain/schedule/moves';
import {timeOfMinute} from '~domain/schedule/wallTime';
import {moveText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {useBusiness} from '~hooks/useRecords';
import {useBarMove} from './month/useBarMove';
import {useOverlapText} from './useOverlapText';
import {useVisitWrites} from './useVisitWrites';

export const usePlacing = (visits, people, personId) => {
  const navigation = useNavigation();
  const {timeZone} = useBusiness();
  const {wide, height} = useLayout();
  const planBar = useBarMove(visits, personId);
  const write = useVisitWrites();
  const overlapText = useOverlapText(visits);

  const openForm = (job, {day, assigneeId = personId, from, to}) =>
    navigation.navigate('VisitForm', {
      ...(day && {day}),
      ...(job && {jobId: job.id}),
      ...(assigneeId && {assigneeId}),
      ...(to && {time: timeOfMinute(from), minutes: String(to - from)}),
    });

  // `point` is where the finger let go. The toast keeps to the other half of the screen.
  return ({visit, job, bar}, target, point) =>
    showingFailure(() => {
      const toast = {high: point ? point.y > height / 2 : wide};
      if (bar) {
        const {change, count, dates, warning} = planBar(bar, target);
        const told = [`${count} moved to ${dates}`, warning];
        // A visit that someone has moved meanwhile stays where they put it.
        return write(
          {change, givesWay: () => true},
          told.filter(Boolean).join('. '),
          toast,
        );
      }
      if (!visit && !(job && target.to)) {
        return openForm(job, target);
      }
      const placed = droppedOn(visit ?? {jobId: job.id}, target, timeZone);
      const {name} = people.get(placed.assigneeId);
      const told = [
        moveText(visit, placed, name, timeZone),
        overlapText(placed),
      ];
      return write(
        visit ? {change: [[visit, placed]]} : {add: [placed]},
        told.filter(Boolean).join('. '),
        toast,
      );
    });
};
