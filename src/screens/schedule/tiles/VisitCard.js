// One visit in a list: when, what, where and who, with its marks.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import {View} from 'react-native';
import {
  Avatar,
  Card,
  Fact,
  IconButton,
  Pill,
  Row,
  Text,
  Touch,
  UnsentPill,
} from '~components/kit';
import {isFinished, isUnstaffed, placeInRun} from '~domain/schedule/days';
import {isRepeating} from '~domain/schedule/repeats';
import {repeatText, runText} from '~domain/schedule/wording';
import {clashWord} from '~domain/schedule/timeOff';
import {useAccount} from '~hooks/useAccount';
import {useJobContact} from '~hooks/useJobContact';
import {useClock} from '~hooks/useNow';
import {useIsUnsent, useRecord, useRelated} from '~hooks/useRecords';
import {CallButton} from '../sheets/CallButton';
import {TextButton} from '../tell/TextButton';
import {useWorkingWeek} from '../useWorkingWeek';

// Without `job`, the card leaves out what the job's own screen already shows.
// A technician sees only their own visits, so their name is left out too.
export const VisitCard = ({
  visit,
  when,
  job,
  person,
  overlaps,
  change,
  onPress,
  onMenu,
}) => {
  const {business, can} = useAccount();
  const done = job && isFinished(visit, job);
  const underWay = useClock(now => visit.startAt <= now && now < visit.endAt);
  const unstaffed = useClock(now => isUnstaffed(visit, person, now));
  const customer = useRecord('customers', job?.customerId);
  const contact = useJobContact(job);
  const unsent = useIsUnsent(visit.id);
  const run = placeInRun(
    visit,
    useRelated('visits', 'jobId', visit.jobId),
    business.timeZone,
  );
  const inTimeOff = useWorkingWeek().clashesOff([visit]).length > 0;
  const clash = clashWord({overlaps: overlaps || inTimeOff, inTimeOff});
  const marks = [
    can('runJobs') && (
      <Row key="person" gap={6} style={NAME}>
        <Avatar name={person.name} colorKey={person.colorKey} size={26} />
        <Text variant="small" numberOfLines={1} style={SHRINKING}>
          {person.name}
        </Text>
      </Row>
    ),
    unstaffed && <Pill key="left" label="Left the team" tone="danger" />,
    clash && (
      <Pill key="overlaps" label={clash} tone="warning" icon={TriangleAlert} />
    ),
    run && <Pill key="run" label={runText(run, can('runJobs'))} />,
    isRepeating(visit) && (
      <Pill key="repeat" label={repeatText(visit.repeat)} icon={Repeat} />
    ),
    unsent && <UnsentPill key="unsent" />,
  ].filter(Boolean);
  const Body = onPress ? Touch : View;

  return (
    <Card edge={person.colors.solid} padding={0} gap={0} style={ACROSS}>
      <Body onPress={onPress} style={BODY}>
        <Row wrap gap={6}>
          <Text variant={job ? 'label' : 'strong'}>{when}</Text>
          {job && underWay && !done && <Pill label="Now" tone="info" />}
          {change && <Pill label={change} tone="warning" />}
          {job?.status === 'completed' && !done && (
            <Pill label="Return visit" />
          )}
          {done && (
            <Pill label="Job completed" tone="success" icon={CircleCheck} />
          )}
        </Row>
        {job && (
          <Text variant="subheading" numberOfLines={2}>
            {job.title}
          </Text>
        )}
        <Fact icon={User} lines={2}>
          {customer?.name}
        </Fact>
        <Fact icon={MapPin}>{job?.address}</Fact>
        <Fact icon={StickyNote}>{visit.notes}</Fact>
        {marks.length > 0 && (
          <Row wrap gap={6} style={MARKS}>
            {marks}
          </Row>
        )}
      </Body>
      <View style={BUTTONS}>
        {onMenu && (
          <IconButton
            icon={EllipsisVertical}
            label={`Change visit: ${[job?.title, when].filter(Boolean).join(', ')}`}
            onPress={onMenu}
          />
        )}
        {!onMenu && <TextButton visit={visit} contact={contact} />}
        <CallButton customer={contact} />
      </View>
    </Card>
  );
};

const ACROSS = {flexDirection: 'row'};
const BODY = {flex: 1, gap: 2, padding: 12, paddingRight: 0};
const MARKS = {marginTop: 4};
const NAME = {maxWidth: '100%'};
const SHRINKING = {flexShrink: 1};
const BUTTONS = {padding: 8, gap: 6, justifyContent: 'space-between'};
