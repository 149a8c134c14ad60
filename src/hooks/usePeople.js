// The team, each with a colour and initials that are the same on every device.
import {useMemo} from 'react';
import {initialsOf} from '~components/kit/marks';
import {personColors, useLook} from '~theme';
import {useTable} from './useRecords';

// Colours go by joining order, so nobody's changes when someone joins or leaves.
const byJoining = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

// A person is a member with `colorKey` (for Avatar), `colors`, `initials` and `shortName`.
// `bookable` is `techniciansFirst` without those who were removed. `get(id)` always gives a person.
export const usePeople = () => {
  const members = useTable('members');
  const look = useLook();

  return useMemo(() => {
    const describe = (member, colorKey) => ({
      ...member,
      colorKey,
      colors: personColors(look, colorKey),
      initials: initialsOf(member.name),
      shortName: member.name.split(/[ @]/)[0],
    });
    const all = [...members.all].sort(byJoining).map(describe);
    const byId = new Map(all.map(person => [person.id, person]));
    const technicians = all.filter(person => person.role === 'technician');
    const techniciansFirst = [...new Set([...technicians, ...all])];
    return {
      all,
      techniciansFirst,
      bookable: techniciansFirst.filter(person => person.status !== 'removed'),
      get: id =>
        byId.get(id) ??
        describe({id, name: 'Former member', status: 'removed'}, id),
    };
  }, [members, look]);
};
