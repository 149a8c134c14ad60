// The link with which a new password is chosen.
import KeyRound from 'lucide-react-native/icons/key-round';
import {NewPasswordField} from '~components/account/accountFields';
import {Button, Form, showToast} from '~components/kit';
import {passwordResetSchema} from '~domain/schemas/accounts';
import {useAccountActions} from '~hooks/useAccount';
import {goHome} from '~routes/navigation';
import {AccountFrame, SendToServer} from './AccountFrame';
import {LinkOutcome} from './LinkOutcome';
import {offerPhoneApp} from './offerPhoneApp';
import {useMailLink} from './useMailLink';

export const ResetLink = ({navigation}) => {
  const account = useAccountActions();
  const {token, query} = useMailLink(account.previewReset);
  if (!query.data) {
    return (
      <LinkOutcome
        query={query}
        renewal={{
          label: 'Get a new link',
          onPress: () => navigation.navigate('ForgotPassword'),
        }}
      />
    );
  }
  const reset = async values => {
    const signedIn = await account.reset(values);
    showToast(
      signedIn
        ? 'Password changed'
        : 'Password changed. Use it when you next sign in.',
    );
    goHome();
    offerPhoneApp();
  };
  return (
    <AccountFrame
      icon={KeyRound}
      title="Choose a new password"
      message="Your other devices will be signed out. Their unsent work is kept."
      below={
        <>
          <Button
            variant="link"
            label="Get a new link"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          <Button variant="link" label="Cancel" onPress={goHome} />
        </>
      }>
      <Form
        initialValues={{password: ''}}
        prepare={values => ({...values, token})}
        schema={passwordResetSchema}
        onSubmit={reset}>
        <NewPasswordField />
        <SendToServer label="Save password" />
      </Form>
    </AccountFrame>
  );
};
