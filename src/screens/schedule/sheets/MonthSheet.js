// Picks a date from a month that shows which days have work.
import {useMemo, useState} from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import {IconButton, Row, Sheet, Stack, Text} from '~components/kit';
import {addDays, formatDay, startOfWeek} from '~domain/calendar/calendar';
import {piecesByDay} from '~domain/schedule/days';
import {addMonths} from '~domain/schedule/repeats';
import {daysFrom} from '~domain/schedule/wallTime';
import {useBusiness} from '~hooks/useRecords';
import {useBoard} from '../boardContext';
import {DayButton} from '../DayButton';

const WEEKS = [0, 1, 2, 3, 4, 5];

export const MonthSheet = ({day, visits, onDay, onClose}) => {
  const {zone, today, awayOn} = useBoard();
  const [month, setMonth] = useState(addMonths(day, 0, 1));
  const first = startOfWeek(month, useBusiness().weekStartsOn);
  const pieces = useMemo(
    () => piecesByDay(visits, first, WEEKS.length * 7, zone),
    [visits, first, zone],
  );
  const turn = count => () => setMonth(addMonths(month, count));
  const choose = chosen => {
    onClose();
    onDay(chosen);
  };

  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <Row gap={0}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          onPress={turn(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={turn(-1)}
        />
        <Text grow variant="subheading" align="center">
          {formatDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={turn(1)} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={turn(12)} />
      </Row>
      <Stack gap={2}>
        <Row aria-hidden gap={0}>
          {daysFrom(first, 7).map(each => (
            <Text
              key={each}
              grow
              variant="caption"
              color="muted"
              align="center"
              numberOfLines={1}>
              {formatDay(each, 'ddd')}
            </Text>
          ))}
        </Row>
        {WEEKS.map(week => (
          <Row key={week} gap={0}>
            {daysFrom(addDays(first, week * 7), 7).map(each => (
              <DayButton
                key={each}
                day={each}
                count={pieces.get(each).length}
                chosen={each === day}
                away={awayOn(each)}
                isToday={each === today}
                faint={each.slice(0, 7) !== month.slice(0, 7)}
                onPress={choose}
              />
            ))}
          </Row>
        ))}
      </Stack>
    </Sheet>
  );
};
