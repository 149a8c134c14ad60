// A visit on the calendar, in its person's colour. A tap opens its job; a hold lifts it.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {isRepeating} from '~domain/schedule/repeats';
import {timesText} from '~domain/schedule/wording';
import {useIsUnsent} from '~hooks/useRecords';
import {useLook} from '~theme';
import {useBoard} from './boardContext';
import {useDragState} from './drag/dragContext';
import {Grip} from './drag/Grip';
import {tileStyles} from './tileStyles';

// `children` is a function of `{job, person, look, mark, icon}`.
export const VisitTile = ({piece, style, children}) => {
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
  const marks = [labelOf(visit.id), overlaps && 'Overlaps'].filter(Boolean);
  const icon =
    (overlaps && TriangleAlert) ||
    (unsent && CloudUpload) ||
    (isRepeating(visit) && Repeat);
  const change = () => showMenu({id: visit.id});

  return (
    <Grip
      label={[
        job.title,
        timesText(visit, zone),
        person.name,
        ...marks,
        ...(unsent ? ['Unsent'] : []),
      ].join(', ')}
      item={{visit, piece}}
      onPress={() => open(visit)}
      onHold={change}
      accessibilityActions={editable ? CHANGE : undefined}
      onAccessibilityAction={change}
      style={[look.tile, marks.length > 0 && look.marked, look[phase], style]}>
      {children({job, person, look, mark: marks[0], icon})}
    </Grip>
  );
};

const CHANGE = [{name: 'change', label: 'Change visit'}];
