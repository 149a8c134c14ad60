// The running time. It alone renders each second.
import {FittedFigure} from '~components/kit';
import {msBetween} from '~domain/calendar/calendar';
import {stopwatchText} from '~domain/time/timesheet';
import {useClock} from '~hooks/useNow';

export const Stopwatch = ({since}) => (
  <FittedFigure role="timer" variant="display">
    {useClock(now => stopwatchText(msBetween(since, now)), 250)}
  </FittedFigure>
);
