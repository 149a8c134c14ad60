// What inviting someone, and accepting, take.
import {accountEmail, linkToken, newPassword} from './accounts.js';
import {choiceField, recordOf, textField} from './fields.js';

export const inviteSchema = recordOf({
  email: accountEmail(),
  role: choiceField(['manager', 'technician']).required('Choose a role.'),
  name: textField(),
});

export const inviteAcceptSchema = recordOf({
  token: linkToken(),
  name: textField().required('Enter your name.'),
  password: newPassword(),
});
