// What signing up and signing in take.
import {mixed} from 'yup';
import {LIMITS} from '../limits.js';
import {emailField, recordOf, textField} from './fields.js';

export const accountEmail = () =>
  emailField().required('Enter your email address.');

// Never trimmed: a space is part of a password.
const passwordField = (min, message) =>
  mixed()
    .meta({type: 'string', format: 'password'})
    .required(message)
    .test(
      'long enough',
      message,
      value =>
        value === undefined ||
        (typeof value === 'string' && value.length >= min),
    )
    .test(
      'short enough',
      `Use at most ${LIMITS.password} characters.`,
      value => !(value?.length > LIMITS.password),
    );

export const newPassword = () => passwordField(8, 'Use at least 8 characters.');
const knownPassword = () => passwordField(1, 'Enter your password.');

export const linkToken = () =>
  textField().required('Open the link in your email again.');

// How long a `pendingToken` waits for its address to be confirmed.
export const PENDING_DAYS = 7;

export const signUpSchema = recordOf({
  email: accountEmail(),
  password: newPassword(),
  name: textField(),
});

export const signInSchema = recordOf({
  email: accountEmail(),
  password: knownPassword(),
});

export const emailOnlySchema = recordOf({email: accountEmail()});
export const tokenOnlySchema = recordOf({token: linkToken()});

export const passwordResetSchema = recordOf({
  token: linkToken(),
  password: newPassword(),
});

export const passwordChangeSchema = recordOf({
  currentPassword: knownPassword(),
  password: newPassword(),
});
