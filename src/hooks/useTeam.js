// The team with its invites and seats, and the ways to change it.
import {isOnSchedule} from '~domain/schedule/days';
import {
  isPendingInvite,
  seatLimitOf,
  seatsTaken,
} from '~domain/subscription/seats';
import {deleteStep, updateStep} from '~utils/steps';
import {useNow} from './useNow';
import {useOnlineChange} from './useOnlineChange';
import {usePeople} from './usePeople';
import {useBusiness, useRelated, useTable} from './useRecords';
import {useSave} from './useSave';

const INVITES_OFFLINE =
  'Invites need a connection. Try again when you have one.';
const ROLES_OFFLINE = 'Changing a role needs a connection.';

export const useSeats = () => {
  const members = useTable('members').all;
  const taken = seatsTaken(members, useTable('invites').all, useNow());
  const limit = seatLimitOf(useBusiness());
  return {taken, limit, full: taken >= limit};
};

const standingOfInvite = (invite, now) => {
  if (!isPendingInvite(invite, now)) {
    return 'expired';
  }
  return invite.delivery?.state === 'failed' ? 'undelivered' : 'invited';
};

// Each person's `standing` is active, invited, undelivered, expired or removed. Someone who
// never joined, or whose account was deleted, is not listed once they are removed.
export const useTeam = () => {
  const invites = useTable('invites');
  const now = useNow();
  const listed = usePeople().all.filter(
    person => person.status !== 'removed' || person.userId,
  );
  return listed.map(person => {
    const invite =
      person.status === 'invited' && invites.by('memberId', person.id)[0];
    const standing = invite ? standingOfInvite(invite, now) : person.status;
    return {...person, invite, standing};
  });
};

export const useVisitsAhead = memberId => {
  const jobs = useTable('jobs');
  const now = useNow();
  return useRelated('visits', 'assigneeId', memberId).filter(
    visit => visit.endAt > now && isOnSchedule(visit, jobs),
  );
};

const unlessGone = error => {
  if (error.code !== 'not_found') {
    throw error;
  }
};

export const useTeamActions = () => {
  const change = useOnlineChange();
  const save = useSave();
  const withdraw = ({id}) =>
    change(api => api.withdrawInvite(id), INVITES_OFFLINE);
  return {
    // An invite to a `mistaken` address goes first, since it may hold the last seat.
    invite: async (person, key, mistaken) => {
      if (mistaken && mistaken.email !== person.email.trim().toLowerCase()) {
        await withdraw(mistaken).catch(unlessGone);
      }
      return change(api => api.invite(person, key), INVITES_OFFLINE);
    },
    resend: ({invite}) =>
      change(api => api.resendInvite(invite.id), INVITES_OFFLINE),
    changeRole: ({id}, role) =>
      change(api => api.changeRole(id, role), ROLES_OFFLINE),
    // With an `assigneeId`, that person takes over the visits.
    remove: async ({id, invite}, {visits, assigneeId}) => {
      const steps = assigneeId
        ? visits.map(visit => updateStep('visits', visit.id, {assigneeId}))
        : [];
      if (invite) {
        await withdraw(invite);
      } else {
        // Its own write, so that a refused visit cannot keep them on the team.
        await save(deleteStep('members', id));
      }
      if (steps.length) {
        await save(steps);
      }
    },
  };
};
