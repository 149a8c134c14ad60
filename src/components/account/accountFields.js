// The fields that the account forms share.
import {TextField} from '~components/kit';

export const OwnNameField = () => (
  <TextField name="name" label="Your name" kind="name" autoComplete="name" />
);

export const OwnEmailField = props => (
  <TextField
    name="email"
    label="Email"
    kind="email"
    autoComplete="email"
    {...props}
  />
);

export const NewPasswordField = ({label = 'New password'}) => (
  <TextField
    name="password"
    label={label}
    kind="newPassword"
    hint="At least 8 characters."
    submitOnEnter
  />
);
