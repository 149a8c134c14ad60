// Four weeks of visits from a day on, as cards under their days, with any time off.
import {memo, useLayoutEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {BlankState, Button, List, Row, Text} from '~components/kit';
import {addDays, dayOf, startOfDay} from '~domain/calendar/calendar';
import {piecesByDay} from '~domain/schedule/days';
import {byStart, hoursOf} from '~domain/schedule/wallTime';
import {
  dayText,
  hoursText,
  timesText,
  whenText,
} from '~domain/schedule/wording';
import {countOf} from '~utils/countOf';
import {useBoard} from './boardContext';
import {DragSurface} from './drag/DragSurface';
import {VisitCard} from './tiles/VisitCard';
import {Absences} from './timeOff/Absences';

export const LISTED_DAYS = 28;

const DayHeading = ({day, pieces}) => {
  const {today, absencesOn, showPerson} = useBoard();
  const near = {[today]: 'Today · ', [addDays(today, 1)]: 'Tomorrow · '};
  return (
    <View style={HEADING}>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="strong">
          {near[day]}
          {dayText(day, today)}
        </Text>
        <Text variant="small" color="muted">
          {pieces.length
            ? `${countOf(pieces.length, 'visit')} · ${hoursText(hoursOf(pieces))}`
            : 'Nothing booked'}
        </Text>
      </Row>
      <Absences absences={absencesOn(day)} named={Boolean(showPerson)} />
    </View>
  );
};

const PieceCard = ({piece: {visit, continues, overlaps}}) => {
  const {zone, jobs, people, labelOf, editable, open, showMenu} = useBoard();
  return (
    <VisitCard
      visit={visit}
      when={(continues ? whenText : timesText)(visit, zone)}
      job={jobs.get(visit.jobId)}
      person={people.get(visit.assigneeId)}
      overlaps={overlaps}
      change={labelOf(visit.id)}
      onPress={() => open(visit)}
      onMenu={editable && (() => showMenu({id: visit.id}))}
    />
  );
};

const renderRow = ({piece, day, pieces}) =>
  piece ? (
    <PieceCard piece={piece} />
  ) : (
    <DayHeading day={day} pieces={pieces} />
  );

const listFrom = (visits, first, zone, absencesOn) => {
  const end = startOfDay(addDays(first, LISTED_DAYS), zone);
  const [next] = visits.filter(visit => visit.startAt >= end).sort(byStart);
  const rows = [...piecesByDay(visits, first, LISTED_DAYS, zone)]
    .filter(
      ([day, pieces]) =>
        pieces.length || day === first || absencesOn(day).length,
    )
    .flatMap(([day, pieces]) => [
      {id: day, day, pieces},
      ...pieces.map(piece => ({id: day + piece.visit.id, piece})),
    ]);
  return {
    rows: rows.length > 1 || absencesOn(first).length ? rows : [],
    later: next && dayOf(next.startAt, zone),
  };
};

export const ListView = memo(({day, visits, onDay, onSwipe}) => {
  const {zone, today, editable, book, absencesOn} = useBoard();
  const {rows, later} = useMemo(
    () => listFrom(visits, day, zone, absencesOn),
    [visits, day, zone, absencesOn],
  );
  const list = useRef(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [day]);
  return (
    <DragSurface name="list" onSwipe={onSwipe} style={COLUMN}>
      <List
        ref={list}
        data={rows}
        gap={8}
        padding={8}
        getItemType={row => (row.piece ? 'visit' : 'day')}
        renderRow={renderRow}
        footer={
          later && (
            <Button
              variant="outline"
              label={`Go on to ${dayText(later, today)}`}
              onPress={() => onDay(later)}
            />
          )
        }
        empty={
          <BlankState
            icon={CalendarCheck}
            title="Nothing booked"
            message={`There are no visits in the four weeks from ${dayText(day, today)}.`}
            action={
              editable && {label: 'Book the first', onPress: () => book({day})}
            }
          />
        }
      />
    </DragSurface>
  );
});

const HEADING = {paddingTop: 4};
const COLUMN = {flex: 1};
