// The screens of the account feature. routeTable.js describes an entry.
import {SignIn} from '~screens/account/SignIn';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    stages: ['signedOut'],
    component: SignIn,
  },
];
