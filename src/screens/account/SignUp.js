// Making an account.
import {Button, Form, TextField} from '~components/kit';
import {signUpSchema} from '~domain/schemas/accounts';
import {TRIAL_DAYS} from '~domain/subscription';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {goHome} from '~routes/navigation';
import {AccountFrame, SendToServer} from './AccountFrame';

export const SignUp = () => {
  const {account} = useDevice();
  const {email = ''} = useAccount();
  return (
    <AccountFrame
      title="Create your account"
      message={`Free for ${TRIAL_DAYS} days, with no payment details.`}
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
        <TextField
          name="name"
          label="Your name"
          kind="name"
          autoComplete="name"
        />
        <TextField
          name="email"
          label="Email"
          kind="email"
          autoComplete="email"
        />
        <TextField
          name="password"
          label="Password"
          kind="newPassword"
          hint="At least 8 characters."
          submitOnEnter
        />
        <SendToServer
          label="Sign up"
          note="Signing up needs a connection. Daily work does not."
        />
      </Form>
    </AccountFrame>
  );
};
