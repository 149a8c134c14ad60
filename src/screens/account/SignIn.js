// Signing in with an email address and a password.
import {OwnEmailField} from '~components/account/accountFields';
import {Banner, Button, Form, TextField, useForm} from '~components/kit';
import {signInSchema} from '~domain/schemas/accounts';
import {TRIAL_DAYS} from '~domain/subscription/subscription';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {AccountFrame, SendToServer} from './AccountFrame';
import {ForgotLink} from './ForgotPassword';

const ForgotLinkForTypedEmail = () => (
  <ForgotLink email={useForm().values.email} />
);

export const SignInForm = ({label}) => {
  const account = useAccountActions();
  const {email = ''} = useAccount();
  return (
    <Form
      initialValues={{email, password: ''}}
      schema={signInSchema}
      onSubmit={account.signIn}>
      <OwnEmailField />
      <TextField
        name="password"
        label="Password"
        kind="password"
        submitOnEnter
      />
      <SendToServer label={label} />
      <ForgotLinkForTypedEmail />
    </Form>
  );
};

export const SignIn = ({navigation}) => {
  const {expired, waited} = useAccount();
  return (
    <AccountFrame
      title="Field Service"
      message="Jobs, schedule and invoices in one place, with or without signal."
      below={
        <Button
          variant="outline"
          label={`Start a free ${TRIAL_DAYS}-day trial`}
          onPress={() => navigation.navigate('SignUp')}
        />
      }>
      {expired && (
        <Banner message="Your sign-in has expired. Any unsent work is still on this phone, and goes out when you sign in." />
      )}
      {waited && (
        <Banner message="Sign in to carry on, with the password that you chose last." />
      )}
      <SignInForm label="Sign in" />
    </AccountFrame>
  );
};
