// A person's place on the team. An invite makes one, and a removed one stays.
import {defineKind} from '../defineKind.js';
import {choice, instant, text} from '../fieldTypes.js';
import {everyRow} from '../rowRules.js';

export const ROLE_NAMES = {
  owner: 'Owner',
  manager: 'Manager',
  technician: 'Technician',
};

const STATUS_NAMES = {invited: 'Invited', active: 'Active', removed: 'Removed'};

export default defineKind({
  noun: 'team member',
  ability: 'manageTeam',
  verbs: ['update', 'delete'],
  fields: {
    name: text({label: 'Name', required: 'Enter a name.'}),
    role: choice(ROLE_NAMES, {label: 'Role', required: 'Choose a role.'}),
  },
  readOnly: {
    userId: text(),
    email: text(),
    status: choice(STATUS_NAMES, {filter: true}),
    invitedAt: instant(),
  },
  technician: {
    rows: everyRow,
    fields: ['id', 'businessId', 'createdAt', 'name', 'role', 'status'],
  },
});
