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
  expired: {label: 'Invite expired', tone: 'warning'},
  removed: {label: 'Removed', tone: 'danger'},
};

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
          {standing === 'invited' && (
            <Text variant="caption" color="muted">
              The link works until{' '}
              {formatInstant(invite.expiresAt, timeZone, 'MMM D')}
            </Text>
          )}
        </Stack>
        {onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
      </Row>
    </Card>
  );
};
