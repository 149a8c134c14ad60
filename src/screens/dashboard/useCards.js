// The member's cards, in their own order, and the ways to change it.
import {useMemo} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePreference} from '~hooks/usePreference';
import {useRunningEntry} from '~screens/time/useClocking';
import {inOrder, moved} from './arrangement';
import {OFFICE_CARDS, TECHNICIAN_CARDS} from './cardCatalogue';

const AS_FIRST = {order: [], hidden: []};

// In one column, a running clock would otherwise be two screens down.
const WHILE_WORKING = ['clock', 'visit'];

export const useCards = () => {
  const {memberId, can} = useAccount();
  const office = can('reports');
  const running = useRunningEntry(memberId);
  const working = useLayout().columns === 1 && office && !!running;
  const [chosen, choose] = usePreference(
    office ? 'officeCards' : 'technicianCards',
    AS_FIRST,
  );
  return useMemo(() => {
    const {order, hidden} = chosen;
    const all = inOrder(
      office ? OFFICE_CARDS : TECHNICIAN_CARDS,
      working && !order.length ? WHILE_WORKING : order,
    );
    return {
      all,
      shown: all.filter(card => !hidden.includes(card.key)),
      move: (index, by) =>
        choose({
          hidden,
          order: moved(
            all.map(card => card.key),
            index,
            by,
          ),
        }),
      setShown: (key, shown) =>
        choose({
          order,
          hidden: shown
            ? hidden.filter(other => other !== key)
            : [...hidden, key],
        }),
      reset: () => choose(AS_FIRST),
    };
  }, [office, working, chosen, choose]);
};
