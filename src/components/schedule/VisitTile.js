// A visit on the calendar, in its person's colour. A tap opens its job; a hold lifts it.
import {StyleSheet} from 'react-native';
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

// `children` is a function of `{job, person, mark, icon}`.
export const VisitTile = ({piece, style, children}) => {
  const {visit, overlaps} = piece;
  const {zone, jobs, people, labelOf, editable, open, showMenu} = useBoard();
  const {colors, shadows} = useLook();
  const unsent = useIsUnsent(visit.id);
  const phase = useDragState(
    ({item, moved}) =>
      item?.visit?.id === visit.id && (moved ? 'away' : 'lifted'),
  );
  const job = jobs.get(visit.jobId);
  const person = people.get(visit.assigneeId);
  const {solid, tint} = person.colors;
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
      style={[
        styles.tile,
        {
          backgroundColor: tint,
          borderColor: colors.warning,
          borderLeftColor: solid,
        },
        marks.length > 0 && styles.marked,
        phase === 'lifted' && {
          boxShadow: `0px 0px 0px 2px ${solid}, ${shadows.floating}`,
        },
        phase === 'away' && styles.away,
        style,
      ]}>
      {children({job, person, mark: marks[0], icon})}
    </Grip>
  );
};

const CHANGE = [{name: 'change', label: 'Change visit'}];

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    paddingLeft: 5,
    paddingRight: 3,
    paddingVertical: 4,
    borderRadius: 8,
    borderLeftWidth: 4,
  },
  marked: {borderWidth: 1.5, paddingVertical: 2.5, paddingRight: 1.5},
  away: {opacity: 0.35},
});
