// The first screen after signing in: where the business stands, and what to do next.
import {memo, useCallback, useState} from 'react';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {HeaderButton, Page, SectionBoundary} from '~components/kit';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {dayText, startText} from '~domain/schedule/wording';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {useOfflineSince, useRefresh} from '~hooks/useSyncStatus';
import {ActionButtons, LooseCapture} from './ActionButtons';
import {ArrangeSheet} from './ArrangeSheet';
import {CardGrid} from './CardGrid';
import {PlanBanner} from './PlanBanner';
import {useCards} from './useCards';

// The header follows the connection. The cards must not be drawn again with it.
const Body = memo(({onArrange}) => {
  const {shown} = useCards();
  const visitCardShown = shown.some(card => card.key === 'visit');
  // On a phone Photo and Receipt take a row of their own, which comes after the day's work.
  const inOneRow = useLayout().columns > 1 || !shown.length;
  return (
    <>
      <PlanBanner />
      <SectionBoundary name="The buttons">
        <ActionButtons visitCardShown={visitCardShown} withCapture={inOneRow} />
      </SectionBoundary>
      <CardGrid
        cards={shown}
        onArrange={onArrange}
        afterToday={
          !inOneRow && (
            <SectionBoundary name="The buttons">
              <LooseCapture visitCardShown={visitCardShown} />
            </SectionBoundary>
          )
        }
      />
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
