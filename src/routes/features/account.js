// The screens of the account feature. routeTable.js describes an entry.
import {BusinessSetup} from '~screens/account/BusinessSetup';
import {CheckEmail} from '~screens/account/CheckEmail';
import {ConfirmLink} from '~screens/account/ConfirmLink';
import {DeleteAccount} from '~screens/account/DeleteAccount';
import {ForgotPassword} from '~screens/account/ForgotPassword';
import {InviteLink} from '~screens/account/InviteLink';
import {Removed} from '~screens/account/Removed';
import {ResetLink} from '~screens/account/ResetLink';
import {SignIn} from '~screens/account/SignIn';
import {SignUp} from '~screens/account/SignUp';

export default [
  ['SignIn', 'sign-in', 'Sign in', ['signedOut'], SignIn],
  ['SignUp', 'sign-up', 'Sign up', ['signedOut'], SignUp],
  ['CheckEmail', 'check-email', 'Check your email', ['confirming'], CheckEmail],
  ['Removed', 'removed', 'No longer on the team', ['removed'], Removed],
  ['BusinessSetup', 'setup', 'Set up', ['setup', 'removed'], BusinessSetup],
  ['ForgotPassword', 'forgot', 'Forgot password', 'any', ForgotPassword],
  ['ConfirmLink', 'confirm', 'Confirm your email', 'any', ConfirmLink],
  ['ResetLink', 'reset', 'New password', 'any', ResetLink],
  ['InviteLink', 'invite', 'Join a team', 'any', InviteLink],
  ['DeleteAccount', 'delete-account', 'Delete account', 'any', DeleteAccount],
].map(([name, path, title, stages, component]) => ({
  name,
  path,
  title,
  stages,
  component,
}));
