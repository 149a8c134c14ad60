// The one white card that every screen before the dashboard is drawn on.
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
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
    {below}
  </PlainPage>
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

const BrandTile = styled.View`
  padding: 14px;
  border-radius: 14px;
  background-color: ${paint('header')};
`;
