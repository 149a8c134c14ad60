// The member's cards, in their own order, and the ways to change it.
import {useMemo} from 'react';
import {useAccount} from '~hooks/useAccount';
import {usePreference} from '~hooks/usePreference';
import {inOrder, moved} from './arrangement';
import {OFFICE_CARDS, TECHNICIAN_CARDS} from './cardCatalogue';

const AS_FIRST = {order: [], hidden: []};

export const useCards = () => {
  const office = useAccount().can('reports');
  const [chosen, choose] = usePreference(
    office ? 'officeCards' : 'technicianCards',
    AS_FIRST,
  );
  return useMemo(() => {
    const {order, hidden} = chosen;
    const all = inOrder(office ? OFFICE_CARDS : TECHNICIAN_CARDS, order);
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
  }, [office, chosen, choose]);
};
