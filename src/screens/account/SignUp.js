// Making an account.
import {
  NewPasswordField,
  OwnEmailField,
  OwnNameField,
} from '~components/account/accountFields';
import {LegalLinks} from '~components/account/LegalLinks';
import {Button, Form} from '~components/kit';
import {signUpSchema} from '~domain/schemas/accounts';
import {TRIAL_DAYS} from '~domain/subscription/subscription';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {goHome} from '~routes/navigation';
import {AccountFrame, SendToServer} from './AccountFrame';

export const SignUp = () => {
  const account = useAccountActions();
  const {email = ''} = useAccount();
  return (
    <AccountFrame
      title="Create your account"
      message={`Free for ${TRIAL_DAYS} days, with no payment details. Joining a team? Open the link in your invite email instead.`}
      below={
        <Button
          variant="link"
          label="I already have an account"
          onPress={goHome}
        />
      }>
      <Form
        initialValues={{name: '', email, password: ''}}
        schema={signUpSchema}
        onSubmit={account.signUp}>
        <OwnNameField />
        <OwnEmailField />
        <NewPasswordField label="Password" />
        <SendToServer label="Sign up" note="Signing up needs a connection." />
      </Form>
      <LegalLinks />
    </AccountFrame>
  );
};
