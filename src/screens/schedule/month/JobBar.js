// A job over the days of one week, with its people. A tap opens the job; a hold lifts it.
import {StyleSheet, Text} from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Icon} from '~components/kit';
import {isFinished} from '~domain/schedule/days';
import {clashWord} from '~domain/schedule/timeOff';
import {dayText, personTag} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';
import {Grip} from '../drag/Grip';
import {tileStyles} from '../tiles/tileStyles';
import {MOST_TEXT_SCALE} from './monthStyles';

const LINE = {numberOfLines: 1, maxFontSizeMultiplier: MOST_TEXT_SCALE};
const CHANGE = [{name: 'change', label: 'Change visit'}];

const share = days => `${(100 * days) / 7}%`;

export const JobBar = ({bar, lanes}) => {
  const {jobs, people, labelOf, editable, open, showMenu, showPerson} =
    useBoard();
  const {pieces, from, to, lane} = bar;
  const [{visit, day}] = pieces;
  const job = jobs.get(bar.jobId);
  const crew = [...new Set(pieces.map(piece => piece.visit.assigneeId))]
    .map(people.get)
    .sort((a, b) => a.colorKey - b.colorKey);
  const look = tileStyles(useLook(), crew[0]);
  const phase = useDragState(
    ({item, moved}) =>
      item?.bar?.jobId === job.id && (moved ? 'away' : 'lifted'),
  );
  const clash = pieces.map(clashWord).find(Boolean);
  const change = pieces.map(piece => labelOf(piece.visit.id)).find(Boolean);
  const done = pieces.every(piece => isFinished(piece.visit, job));
  const long = to > from;
  const tagOf = person =>
    long ? person.shortName : personTag(person, people.bookable);
  const who = showPerson && crew.map(tagOf).join(long ? ', ' : ' ');
  const title = [change, job.title].filter(Boolean).join(': ');
  const told = [
    title,
    who,
    long ? `${dayText(day)} to ${dayText(pieces.at(-1).day)}` : dayText(day),
    ...crew.map(person => person.name),
    clash,
  ];
  const onHold = editable ? () => showMenu({id: visit.id}) : undefined;

  return (
    <Grip
      label={told.filter(Boolean).join(', ')}
      item={{bar}}
      onPress={() => open(visit)}
      onHold={onHold}
      accessibilityActions={onHold && CHANGE}
      onAccessibilityAction={onHold}
      style={[
        look.tile,
        done && look.done,
        (change || clash) && look.marked,
        look[phase],
        styles.bar,
        {
          top: lanes.top + lane * lanes.height,
          height: lanes.height - 2,
          left: share(from),
          right: share(6 - to),
        },
      ]}>
      {!!clash && long && (
        <Icon icon={TriangleAlert} size={12} color={crew[0].colors.text} />
      )}
      <Text {...LINE} style={[look.title, styles.title]}>
        {title}
      </Text>
      {!!who && (
        <Text {...LINE} style={[look.facts, styles.who]}>
          {who}
        </Text>
      )}
    </Grip>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    marginLeft: 3,
    marginRight: 2,
    paddingVertical: 0,
    paddingLeft: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: 6,
  },
  title: {flexShrink: 1},
  who: {flexShrink: 0, maxWidth: '45%'},
});
