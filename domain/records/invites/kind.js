// An invite to join the team. It needs the server's secrets, so server/team writes it.
import {defineKind} from '../defineKind.js';
import {instant, json, link, text} from '../fieldTypes.js';

export default defineKind({
  noun: 'invite',
  verbs: [],
  readOnly: {
    memberId: link('members', {filter: true}),
    email: text(),
    role: text(),
    invitedBy: link('members'),
    tokenHash: text({private: true}),
    expiresAt: instant(),
    acceptedAt: instant(),
    delivery: json({since: 19}),
  },
});
