// The one white card that every screen before the dashboard is drawn on.
import Wrench from 'lucide-react-native/icons/wrench';
import {
  Card,
  FormFailure,
  IconTile,
  PlainPage,
  Stack,
  SubmitButton,
  Text,
} from '~components/kit';

export const AccountFrame = ({
  icon = Wrench,
  tone = 'warning',
  title,
  message,
  below,
  children,
}) => (
  <PlainPage>
    <Card padding={20} gap={14}>
      <Stack gap={6} align="center">
        <IconTile icon={icon} tone={tone} size={56} />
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
export const SendToServer = ({label}) => (
  <>
    <FormFailure />
    <SubmitButton label={label} />
    <Text variant="caption" color="muted" align="center">
      This needs a connection.
    </Text>
  </>
);
