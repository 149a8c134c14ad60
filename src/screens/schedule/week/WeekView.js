// A week: a row a day on a phone; with room for seven columns, a row a person or one person's hours.
import {memo} from 'react';
import {useBoard} from '../boardContext';
import {CalendarCard} from '../CalendarCard';
import {GUTTER} from '../grid/geometry';
import {TimeGrid} from '../grid/TimeGrid';
import {DayHeadings} from './DayHeadings';
import {DayRow} from './DayRow';
import {nameWidthIn, PersonRow} from './PersonRow';
import {WeekRows} from './WeekRows';

// Those with work this week take turns at left and right, and keep their side on every day.
const sidesOf = (crew, week) => {
  const busy = new Set(
    [...week.values()].flat().map(({visit}) => visit.assigneeId),
  );
  const ids = crew.map(({id}) => id).filter(id => busy.has(id));
  return [0, 1]
    .map(side => ids.filter((_, index) => index % 2 === side))
    .filter(side => side.length);
};

export const WeekView = memo(({week, crew, width, across, onSwipe}) => {
  const {today} = useBoard();
  const nameWidth = nameWidthIn(width);
  const alone = crew.length === 1 ? crew[0] : undefined;
  const days = [...week].map(([day, pieces], id) => ({
    id,
    day,
    pieces,
    assigneeId: alone?.id,
  }));

  if (!across) {
    const sides = sidesOf(crew, week);
    return (
      <CalendarCard>
        <WeekRows
          rows={days}
          opensOn={week.has(today) ? today : days[0].day}
          onSwipe={onSwipe}
          renderRow={({day, pieces}, within) => (
            <DayRow {...{day, pieces, sides, within}} person={alone} />
          )}
        />
      </CalendarCard>
    );
  }
  return (
    <CalendarCard
      key="across"
      heading={<DayHeadings week={week} inset={alone ? GUTTER : nameWidth} />}>
      {alone ? (
        <TimeGrid columns={days} width={width} onSwipe={onSwipe} />
      ) : (
        <WeekRows
          rows={crew}
          onSwipe={onSwipe}
          renderRow={(person, within) => (
            <PersonRow {...{person, week, nameWidth, within}} />
          )}
        />
      )}
    </CalendarCard>
  );
});
