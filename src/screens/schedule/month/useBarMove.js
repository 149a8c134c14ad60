// Gives `plan(bar, target)`: the `change` that dropping a month's bar makes, with its `count`, `dates` and any `warning`.
import {planBarMove} from '~domain/schedule/month';
import {clashesOf} from '~domain/schedule/overlaps';
import {daysIn} from '~domain/schedule/wholeBooking';
import {dayText} from '~domain/schedule/wording';
import {useToday} from '~hooks/useNow';
import {useTable} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {useOverlapText} from '../useOverlapText';
import {usePlanContext} from '../usePlanning';
import {useWorkingWeek} from '../useWorkingWeek';

export const useBarMove = (visits, personId) => {
  const table = useTable('visits');
  const context = {...usePlanContext(), today: useToday(), personId};
  const {clashesOff} = useWorkingWeek();
  const overlapText = useOverlapText(visits);

  return (bar, {heldOn, day}) => {
    const change = planBarMove(
      bar,
      {from: heldOn, to: day},
      table.by('jobId', bar.jobId),
      context,
    );
    const moved = change.map(([, after]) => after);
    const days = daysIn(moved, context.zone);
    const clashes = [...clashesOff(moved), ...clashesOf(moved, visits)];
    const clashing = [...new Set(clashes.map(({visit}) => visit))];
    const [first, ...rest] = clashing;
    const others = clashes.flatMap(({other}) => other ?? []);
    return {
      change,
      count: countOf(change.length, 'visit'),
      dates: [...new Set([days[0] ?? day, days.at(-1) ?? day])]
        .map(each => dayText(each))
        .join(' – '),
      warning:
        first &&
        overlapText(first, [...new Set(others)]) +
          (rest.length
            ? `. ${rest.length} more ${rest.length > 1 ? 'clash' : 'clashes'}`
            : ''),
    };
  };
};
