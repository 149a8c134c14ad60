// Waits for the address to be confirmed, here or on any other device.
import MailCheck from 'lucide-react-native/icons/mail-check';
import {Button, showToast, Text} from '~components/kit';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {openScreen} from '~routes/navigation';
import {AccountFrame} from './AccountFrame';
import {usePolling} from './usePolling';
import {useResendWait} from './useResendWait';

const ASK_EVERY_MS = 3000;

export const CheckEmail = () => {
  const account = useAccountActions();
  const {email} = useAccount();
  const seconds = useResendWait();
  usePolling(account.checkConfirmed, ASK_EVERY_MS);

  const resend = async () => {
    await account.resend();
    showToast(`Sent again to ${email}`);
  };
  const correctAddress = async () => {
    await account.signOut({email});
    openScreen('SignUp');
  };

  return (
    <AccountFrame
      icon={MailCheck}
      title="Check your email"
      message="Open the link that we sent to"
      below={
        <Button
          variant="link"
          label="Already confirmed? Sign in"
          onPress={() => account.signOut({email})}
        />
      }>
      <Text variant="subheading" align="center">
        {email}
      </Text>
      <Text variant="small" color="muted" align="center">
        This screen moves on by itself while you have a connection. If the email
        does not come, look in your spam folder.
      </Text>
      <Button
        variant="main"
        label={seconds ? `Resend in ${seconds} s` : 'Resend'}
        disabled={seconds > 0}
        onPress={resend}
      />
      <Button
        variant="outline"
        label="Use a different address"
        onPress={correctAddress}
      />
    </AccountFrame>
  );
};
