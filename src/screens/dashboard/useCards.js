// The member's cards, in their own order, and the ways to change it.
import {useMemo} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {usePreference} from '~hooks/usePreference';
import {inOrder, moved, phoneOrderOf, withoutHidden} from './arrangement';
import {OFFICE_CARDS, SOLO_CARDS, TECHNICIAN_CARDS} from './cardCatalogue';
import {useMyStop} from './cards/useMyStop';

const AS_FIRST = {order: [], hidden: []};

// The role's cards, and what the member has chosen about them. A tap of the clock changes neither.
export const useCardChoice = () => {
  const office = useAccount().can('reports');
  const alone = usePeople().bookable.length < 2;
  const officeCards = alone ? SOLO_CARDS : OFFICE_CARDS;
  const cards = office ? officeCards : TECHNICIAN_CARDS;
  const [chosen, choose] = usePreference(
    office ? 'officeCards' : 'technicianCards',
    AS_FIRST,
  );
  return {office, alone, cards, chosen, choose};
};

export const useCards = () => {
  const {office, alone, cards, chosen, choose} = useCardChoice();
  const {stop, clocking} = useMyStop();
  const {columns, short} = useLayout();
  const byDay = office && (columns === 1 || short) && !chosen.order.length;
  const working = byDay && !!clocking.running;
  const visiting = working && !!stop;
  return useMemo(() => {
    const {order, hidden} = chosen;
    const keys = byDay ? phoneOrderOf({alone, working, visiting}) : order;
    const all = inOrder(cards, keys);
    return {
      all,
      shown: withoutHidden(all, chosen),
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
  }, [cards, byDay, alone, working, visiting, chosen, choose]);
};
