// The first screen after signing in: where the business stands, and what to do next.
import {Fragment, memo, useCallback, useState} from 'react';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {HeaderButton, Page, SectionBoundary} from '~components/kit';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {dayText, startText} from '~domain/schedule/wording';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {useOfflineSince, useRefresh} from '~hooks/useSyncStatus';
import {AFrameBehind} from '~hooks/useWhileShown';
import {ActionButtons, LooseCapture} from './ActionButtons';
import {ArrangeSheet} from './ArrangeSheet';
import {withoutHidden} from './arrangement';
import {CardGrid} from './CardGrid';
import {PlanBanner} from './PlanBanner';
import {useCardChoice, useCards} from './useCards';

const Cards = ({afterToday, onArrange}) => (
  <CardGrid cards={useCards().shown} {...{afterToday, onArrange}} />
);

// The header follows the connection. The cards must not be drawn again with it.
const Body = memo(({onArrange}) => {
  const {office, cards, chosen} = useCardChoice();
  const shown = withoutHidden(cards, chosen);
  const visitCardShown = shown.some(card => card.key === 'visit');
  // On a phone Photo and Receipt take a row of their own, which comes after the day's work.
  const inOneRow = useLayout().columns > 1 || !shown.length;
  // A technician's buttons are on the cards, which have no figures to wait for.
  const Pace = office ? AFrameBehind : Fragment;
  return (
    <>
      <PlanBanner />
      <SectionBoundary name="The buttons">
        <ActionButtons visitCardShown={visitCardShown} withCapture={inOneRow} />
      </SectionBoundary>
      <Pace>
        <Cards
          onArrange={onArrange}
          afterToday={
            !inOneRow && (
              <SectionBoundary name="The buttons">
                <LooseCapture visitCardShown={visitCardShown} />
              </SectionBoundary>
            )
          }
        />
      </Pace>
    </>
  );
});

const ageText = (syncedAt, today, zone) => {
  const day = dayOf(syncedAt, zone);
  return `updated ${day === today ? startText(syncedAt, zone) : formatDay(day, 'MMM D')}`;
};

export const DashboardPage = () => {
  const {business} = useAccount();
  const offlineSince = useOfflineSince();
  const refresh = useRefresh();
  const today = useToday();
  const [arranging, setArranging] = useState(false);
  const arrange = useCallback(() => setArranging(true), []);
  const age = offlineSince && ageText(offlineSince, today, business.timeZone);
  // With large text the line has room for only one of the two.
  const crowded = useLayout().fontScale > 1.15 && age;

  return (
    <Page
      title="Dashboard"
      subtitle={crowded ? age : `${dayText(today)} · ${age || business.name}`}
      maxWidth={1400}
      onRefresh={refresh}
      actions={
        <HeaderButton
          icon={SlidersHorizontal}
          label="Arrange cards"
          onPress={arrange}
        />
      }>
      <Body onArrange={arrange} />
      {arranging && <ArrangeSheet onClose={() => setArranging(false)} />}
    </Page>
  );
};
