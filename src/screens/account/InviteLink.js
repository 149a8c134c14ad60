// The link that joins a business. It proves the address, so nothing is confirmed or set up.
import {OwnNameField} from '~components/account/accountFields';
import {Banner, Button, Form, TextField, ValueLine} from '~components/kit';
import {inviteAcceptSchema} from '~domain/schemas/team';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {goHome} from '~routes/navigation';
import {InviteFrame, SendToServer} from './AccountFrame';
import {ForgotLink} from './ForgotPassword';
import {LinkOutcome} from './LinkOutcome';
import {offerPhoneApp} from './offerPhoneApp';
import {useMailLink} from './useMailLink';

export const InviteLink = () => {
  const account = useAccountActions();
  const {user} = useAccount();
  const {token, query} = useMailLink(account.previewInvite);
  if (!query.data) {
    return <LinkOutcome query={query} />;
  }
  const {name, email, hasAccount} = query.data;
  const isOwn = user?.email === email;
  const accept = async values => {
    await account.acceptInvite(values);
    goHome();
    offerPhoneApp();
  };
  return (
    <InviteFrame
      invite={query.data}
      below={<Button variant="link" label="Not now" onPress={goHome} />}>
      {user && !isOwn && (
        <Banner
          message={`${user.email} is signed in here. Joining signs them out. Their unsent work stays on this phone until they sign in again.`}
        />
      )}
      <ValueLine label="Your email" value={email} />
      <Form
        key={token}
        initialValues={{
          token,
          name: name || (isOwn && user.name) || '',
          password: '',
        }}
        schema={inviteAcceptSchema}
        onSubmit={accept}>
        <OwnNameField />
        <TextField
          name="password"
          label="Password"
          kind={hasAccount ? 'password' : 'newPassword'}
          hint={
            hasAccount
              ? 'You already have an account. Enter its password.'
              : 'Choose one of at least 8 characters.'
          }
          submitOnEnter
        />
        <SendToServer label="Join" note="Joining needs a connection." />
      </Form>
      {hasAccount && <ForgotLink email={email} />}
    </InviteFrame>
  );
};
