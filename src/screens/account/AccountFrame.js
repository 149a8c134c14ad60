// The one white card that every screen before the dashboard is drawn on.
import HardHat from 'lucide-react-native/icons/hard-hat';
import Wrench from 'lucide-react-native/icons/wrench';
import styled from 'styled-components/native';
import {
  Card,
  FormFailure,
  Icon,
  IconTile,
  PlainPage,
  Stack,
  SubmitButton,
  Text,
} from '~components/kit';
import {paint} from '~theme';

export const AccountFrame = ({
  icon = Wrench,
  tone,
  title,
  message,
  below,
  children,
}) => (
  <PlainPage>
    <Card padding={20} gap={14}>
      <Stack gap={6} align="center">
        {tone ? (
          <IconTile icon={icon} tone={tone} size={56} />
        ) : (
          <BrandTile>
            <Icon icon={icon} size={28} color="accent" />
          </BrandTile>
        )}
        <Text role="heading" variant="title" align="center" style={FULL_WIDTH}>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center" style={FULL_WIDTH}>
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
    {below}
  </PlainPage>
);

export const InviteFrame = ({
  invite: {businessName, inviterName, role},
  ...frame
}) => (
  <AccountFrame
    icon={HardHat}
    title={`Join ${businessName}`}
    message={`${inviterName ?? businessName} has invited you as a ${role}.`}
    {...frame}
  />
);

// The foot of a form that only the server can answer.
export const SendToServer = ({label, note}) => (
  <>
    <FormFailure />
    <SubmitButton label={label} />
    {!!note && (
      <Text variant="caption" color="muted" align="center">
        {note}
      </Text>
    )}
  </>
);

// So that a long email address wraps inside the card.
const FULL_WIDTH = {alignSelf: 'stretch'};

const BrandTile = styled.View`
  padding: 14px;
  border-radius: 14px;
  background-color: ${paint('header')};
`;
