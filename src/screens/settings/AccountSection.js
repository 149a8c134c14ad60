// The password, signing out and deletion. These work while the business is read-only.
import {useState} from 'react';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {NewPasswordField} from '~components/account/accountFields';
import {DownloadEverythingRow} from '~components/account/DownloadEverythingRow';
import {useLegalLinks} from '~components/account/LegalLinks';
import {
  FormSheet,
  ListRow,
  showToast,
  Text,
  TextField,
  TitledCard,
} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {passwordChangeSchema} from '~domain/schemas/accounts';
import {useAccountActions} from '~hooks/useAccount';
import {useDeletionRequest} from '~hooks/useDeletionRequest';
import {useBusiness} from '~hooks/useRecords';
import {useSignOut} from '~hooks/useSignOut';

const PasswordSheet = ({onClose}) => {
  const account = useAccountActions();
  const change = async values => {
    await account.changePassword(values);
    onClose();
    showToast('Password changed');
  };
  return (
    <FormSheet
      title="Change password"
      initialValues={{currentPassword: '', password: ''}}
      schema={passwordChangeSchema}
      onSubmit={change}
      onClose={onClose}>
      <TextField
        name="currentPassword"
        label="Current password"
        kind="password"
      />
      <NewPasswordField />
      <Text variant="small" color="muted">
        This needs a connection, and signs out your other devices.
      </Text>
    </FormSheet>
  );
};

export const AccountSection = () => {
  const {timeZone} = useBusiness();
  const signOut = useSignOut();
  const {requestedAt, label, timeText, request} = useDeletionRequest();
  const links = useLegalLinks();
  const [changing, setChanging] = useState(false);
  return (
    <TitledCard title="Account">
      <ListRow
        icon={KeyRound}
        title="Change password"
        onPress={() => setChanging(true)}
      />
      {links.map(link => (
        <ListRow
          key={link.label}
          icon={FileText}
          title={link.label}
          onPress={link.onPress}
        />
      ))}
      <DownloadEverythingRow />
      <ListRow
        icon={LogOut}
        title="Sign out"
        chevron={false}
        onPress={signOut}
      />
      <ListRow
        danger
        icon={UserX}
        title={label}
        subtitle={
          requestedAt &&
          `On ${formatInstant(requestedAt, timeZone, 'MMM D, YYYY')}. ${timeText} The account works until then. To keep it, tell them.`
        }
        chevron={false}
        onPress={requestedAt ? undefined : request}
      />
      {changing && <PasswordSheet onClose={() => setChanging(false)} />}
    </TitledCard>
  );
};
