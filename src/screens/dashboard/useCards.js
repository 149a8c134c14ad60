// The member's cards, in their own order, and the ways to change it.
import {useMemo} from 'react';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {usePreference} from '~hooks/usePreference';
import {useView} from '~hooks/useRecords';
import {runningEntryIn} from '~screens/time/useClocking';
import {inOrder, moved, withoutHidden} from './arrangement';
import {OFFICE_CARDS, SOLO_CARDS, TECHNICIAN_CARDS} from './cardCatalogue';

const AS_FIRST = {order: [], hidden: []};

// A phone's first screen is for what needs doing today, and a running clock comes before that.
const TODAY = ['start', 'schedule', 'attention', 'visit'];
const TODAY_ALONE = ['start', 'visit', 'attention', 'schedule'];
const WHILE_WORKING = ['clock', 'visit', 'start', 'attention', 'schedule'];

const phoneOrderOf = (running, alone) => {
  if (running) {
    return WHILE_WORKING;
  }
  return alone ? TODAY_ALONE : TODAY;
};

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
  const {memberId} = useAccount();
  const running = useView(({tables}) => !!runningEntryIn(tables, memberId));
  const {columns, short} = useLayout();
  const usualOrder =
    office && (columns === 1 || short)
      ? phoneOrderOf(running, alone)
      : AS_FIRST.order;
  return useMemo(() => {
    const {order, hidden} = chosen;
    const all = inOrder(cards, order.length ? order : usualOrder);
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
  }, [cards, usualOrder, chosen, choose]);
};
