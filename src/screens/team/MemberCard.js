// One member, with their role and status.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Avatar,
  Card,
  Icon,
  Pill,
  Row,
  Stack,
  Text,
  UnsentPill,
} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {ROLE_NAMES} from '~domain/records/members/kind';
import {useBusiness, useIsUnsent} from '~hooks/useRecords';

export const STANDINGS = {
  active: {label: 'Active', tone: 'success'},
  invited: {label: 'Invited', tone: 'info'},
  undelivered: {label: 'Invite not delivered', tone: 'danger'},
  expired: {label: 'Invite expired', tone: 'warning'},
  removed: {label: 'Removed', tone: 'danger'},
};

const inviteNote = ({delivery, expiresAt}, timeZone) =>
  ({
    queued: 'The email is on its way',
    retrying: `The email has not gone yet, and is being tried again. ${delivery?.reason}`,
    failed: `Tap to correct the address or send it again. ${delivery?.reason}`,
    filed: 'This server sends no email. Ask whoever runs it for the link',
  })[delivery?.state] ??
  `The link works until ${formatInstant(expiresAt, timeZone, 'MMM D')}`;

export const MemberCard = ({person, isYou, onPress}) => {
  const {id, name, email, role, standing, invite, colorKey} = person;
  const {timeZone} = useBusiness();
  const unsent = useIsUnsent(id);
  const status = STANDINGS[standing];
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <Avatar name={name} colorKey={colorKey} size={44} />
        <Stack grow gap={4}>
          <Stack gap={0}>
            <Text variant="strong">{isYou ? `${name} (you)` : name}</Text>
            {name !== email && (
              <Text variant="small" color="muted" numberOfLines={1}>
                {email}
              </Text>
            )}
          </Stack>
          <Row wrap gap={6}>
            <Pill label={ROLE_NAMES[role]} />
            <Pill {...status} />
            {unsent && <UnsentPill />}
          </Row>
          {invite && standing !== 'expired' && (
            <Text variant="caption" color="muted">
              {inviteNote(invite, timeZone)}
            </Text>
          )}
        </Stack>
        {onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
      </Row>
    </Card>
  );
};
