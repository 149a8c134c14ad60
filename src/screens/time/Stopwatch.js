// The running time. It alone renders each second.
import {memo} from 'react';
import {FittedFigure} from '~components/kit';
import {msBetween} from '~domain/calendar/calendar';
import {stopwatchText} from '~domain/time/timesheet';
import {useClock} from '~hooks/useNow';

export const Stopwatch = memo(({since}) => (
  <FittedFigure role="timer" variant="display">
    {useClock(now => stopwatchText(msBetween(since, now)), 250)}
  </FittedFigure>
));
