// The member's cards, in their own order, and the ways to change it.
import {useMemo} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {usePreference} from '~hooks/usePreference';
import {useRunningEntry} from '~screens/time/useClocking';
import {inOrder, moved} from './arrangement';
import {OFFICE_CARDS, SOLO_CARDS, TECHNICIAN_CARDS} from './cardCatalogue';

const AS_FIRST = {order: [], hidden: []};

// On a phone, a running clock would otherwise be two screens down.
const WHILE_WORKING = ['clock', 'visit'];

export const useCards = () => {
  const {memberId, can} = useAccount();
  const office = can('reports');
  const running = useRunningEntry(memberId);
  const {columns, short} = useLayout();
  const working = (columns === 1 || short) && office && !!running;
  const officeCards =
    usePeople().bookable.length > 1 ? OFFICE_CARDS : SOLO_CARDS;
  const cards = office ? officeCards : TECHNICIAN_CARDS;
  const [chosen, choose] = usePreference(
    office ? 'officeCards' : 'technicianCards',
    AS_FIRST,
  );
  return useMemo(() => {
    const {order, hidden} = chosen;
    const all = inOrder(
      cards,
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
  }, [cards, working, chosen, choose]);
};
