// Signing in with an email address and a password.
import {
  Banner,
  Form,
  FormFailure,
  SubmitButton,
  TextField,
} from '~components/kit';
import {signInSchema} from '~domain/schemas/accounts';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {AccountFrame} from './AccountFrame';

export const SignIn = () => {
  const {account} = useDevice();
  const {email = '', expired} = useAccount();
  return (
    <AccountFrame title="Field Service" message="Sign in to your business.">
      {expired && (
        <Banner message="Your sign-in has expired. Unsent work is still on this phone, and goes out when you sign in." />
      )}
      <Form
        initialValues={{email, password: ''}}
        schema={signInSchema}
        onSubmit={account.signIn}>
        <TextField name="email" label="Email" kind="email" />
        <TextField
          name="password"
          label="Password"
          kind="password"
          submitOnEnter
        />
        <FormFailure />
        <SubmitButton label="Sign in" />
      </Form>
    </AccountFrame>
  );
};
