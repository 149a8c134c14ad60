// A visit on the time grid. It says as much as its size allows.
import {memo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {clashWord} from '~domain/schedule/timeOff';
import {runText, shortTimeText} from '~domain/schedule/wording';
import {useBoard} from '../boardContext';
import {useGrip} from '../drag/Grip';
import {TileMark} from '../tiles/TileMark';
import {useVisitTile} from '../tiles/useVisitTile';
import {MOST_TEXT_SCALE, roomIn, titleRows} from './geometry';

const LETTERS_FOR = {times: 18, wrapping: 14, facts: 8};

export const VisitBlock = ({piece, run, minuteHeight, columnWidth}) => {
  const {customers, editable, seesAll} = useBoard();
  const {job, person, look, change, times, icon, grip} = useVisitTile(piece);
  const lane = columnWidth / piece.lanes;
  const place = {
    top: piece.top * minuteHeight + 1,
    height: (piece.bottom - piece.top) * minuteHeight - 2,
    left: piece.lane * lane + 1,
    width: lane - 3,
  };
  const {lines, letters} = roomIn(place);
  const slim = letters < LETTERS_FOR.facts;
  const title = lines === 1 && change ? `${change}: ${job.title}` : job.title;
  const heading = titleRows(title, letters, lines);
  const left = heading.reduce((sum, row) => sum - row.lines, lines);
  const facts = [
    change,
    letters < LETTERS_FOR.times ? shortTimeText(piece) : times,
    clashWord(piece),
    run && runText(run, seesAll),
    job.address,
    piece.visit.notes,
    customers.get(job.customerId)?.name,
  ]
    .filter(Boolean)
    .slice(0, slim ? Number(left > 1) : left);
  const wrapped = facts.length > 0 && letters >= LETTERS_FOR.wrapping;
  const rows = heading.concat(
    wrapped
      ? {text: facts.join('\n'), lines: left}
      : facts.map(text => ({text, lines: 1})),
  );

  const button = useGrip(
    grip([title, ...facts], [styles.block, slim && styles.slim, place]),
  );

  return (
    <Pressable {...button}>
      {rows.map((row, index) => (
        <Text
          key={index}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          numberOfLines={row.lines}
          style={[
            index < heading.length ? look.title : look.facts,
            icon &&
              index === rows.length - 1 &&
              (!slim || lines === 1) &&
              look.besideIcon,
          ]}>
          {row.text}
        </Text>
      ))}
      {icon && <TileMark icon={icon} person={person} />}
      {editable && !piece.runsOn && <Handle style={look.handle} />}
    </Pressable>
  );
};

const Handle = memo(View);

const styles = StyleSheet.create({
  block: {position: 'absolute'},
  slim: {paddingLeft: 1, paddingRight: 0},
});
