// A visit on the calendar, in its person's colour. A tap opens its job; a hold lifts it.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {isFinished} from '~domain/schedule/days';
import {isRepeating} from '~domain/schedule/repeats';
import {clashWord} from '~domain/schedule/timeOff';
import {pieceTimesText} from '~domain/schedule/wording';
import {useIsUnsent} from '~hooks/useRecords';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';
import {tileStyles} from './tileStyles';

const CHANGE = [{name: 'change', label: 'Change visit'}];

// `grip(words, style)` gives the props of the tile's Grip, from the words that it shows.
export const useVisitTile = piece => {
  const {visit, overlaps} = piece;
  const {zone, jobs, people, labelOf, editable, open, showMenu} = useBoard();
  const unsent = useIsUnsent(visit.id);
  const phase = useDragState(
    ({item, moved}) =>
      item?.visit?.id === visit.id && (moved ? 'away' : 'lifted'),
  );
  const job = jobs.get(visit.jobId);
  const person = people.get(visit.assigneeId);
  const look = tileStyles(useLook(), person);
  const change = labelOf(visit.id);
  const done = isFinished(visit, job);
  const times = pieceTimesText(piece, zone);
  const icon =
    (overlaps && TriangleAlert) ||
    (unsent && CloudUpload) ||
    (done && CircleCheck) ||
    (isRepeating(visit) && Repeat);
  const told = [
    times,
    person.name,
    change,
    done && 'Job completed',
    clashWord(piece),
    unsent && 'Unsent',
  ];
  const onHold = editable ? () => showMenu({id: visit.id}) : undefined;

  const grip = (words, style) => ({
    label: [...new Set([...words, ...told])].filter(Boolean).join(', '),
    item: {visit, piece},
    onPress: () => open(visit),
    onHold,
    accessibilityActions: onHold && CHANGE,
    onAccessibilityAction: onHold,
    style: [
      look.tile,
      done && look.done,
      (change || overlaps) && look.marked,
      look[phase],
      style,
    ],
  });
  return {job, person, look, change, times, icon, grip};
};
