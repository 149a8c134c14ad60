// The link with which a new password is chosen.
import KeyRound from 'lucide-react-native/icons/key-round';
import {NewPasswordField} from '~components/account/accountFields';
import {Button, Form, showToast} from '~components/kit';
import {passwordResetSchema} from '~domain/schemas/accounts';
import {useAccountActions} from '~hooks/useAccount';
import {goHome} from '~routes/navigation';
import {AccountFrame, SendToServer} from './AccountFrame';

export const ResetLink = ({navigation, route}) => {
  const account = useAccountActions();
  const reset = async values => {
    const signedIn = await account.reset(values);
    showToast(
      signedIn
        ? 'Password changed'
        : 'Password changed. Use it when you next sign in.',
    );
    goHome();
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
        prepare={values => ({...values, token: route.params?.token})}
        schema={passwordResetSchema}
        onSubmit={reset}>
        <NewPasswordField />
        <SendToServer label="Save password" />
      </Form>
    </AccountFrame>
  );
};
