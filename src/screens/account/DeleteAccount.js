// The page for deleting an account, which the stores ask to be open to someone without the app.
import UserX from 'lucide-react-native/icons/user-x';
import {LegalLinks} from '~components/account/LegalLinks';
import {Banner, Button, Text} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {deletionTimeText, useDeletionRequest} from '~hooks/useDeletionRequest';
import {useService} from '~hooks/useService';
import {goHome} from '~routes/navigation';
import {AccountFrame} from './AccountFrame';
import {SignInForm} from './SignIn';

const Request = ({email}) => {
  const {requestedAt, label, request} = useDeletionRequest();
  return (
    <>
      <Text variant="small" color="muted" align="center">
        Signed in as {email}
      </Text>
      {requestedAt ? (
        <Banner message={`${label}. The account works until it is deleted.`} />
      ) : (
        <Button variant="danger" label={label} onPress={request} />
      )}
    </>
  );
};

export const DeleteAccount = () => {
  const {user, stage} = useAccount();
  const {data: service} = useService();
  const isSignedIn = !!user && stage !== 'signedOut';
  return (
    <AccountFrame
      icon={UserX}
      tone="danger"
      title="Delete your Field Service account"
      message={deletionTimeText(service)}
      below={
        <>
          <Button variant="link" label="Go to the app" onPress={goHome} />
          <LegalLinks />
        </>
      }>
      <Text>
        Your name, email and password are erased. Hours and records that you
        made stay with their business.
      </Text>
      <Text>
        An owner&apos;s business goes too, with every customer, job, invoice and
        file. Cancel any subscription in the store that you bought it from.
      </Text>
      {isSignedIn ? (
        <Request email={user.email} />
      ) : (
        <SignInForm label="Sign in to continue" />
      )}
      {!!service?.supportEmail && (
        <Text variant="small" color="muted" align="center">
          For help, write to {service.supportEmail}
        </Text>
      )}
    </AccountFrame>
  );
};
