// The page around the schedule. Its subtitle and actions read the context, so the header is drawn once.
import {createContext, useContext} from 'react';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import styled from 'styled-components/native';
import {HeaderButton, Icon, Page, Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {dayText, weekText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {steadyButton} from '~hooks/useSteady';
import {openScreen} from '~routes/navigation';
import {paint} from '~theme';
import {countOf} from '~utils/countOf';
import {useBoard} from './boardContext';
import {useDay} from './useChosenDay';

const HeaderContext = createContext(null);

const NamedAction = steadyButton(({icon, label, ...rest}) => (
  <Outlined {...rest}>
    {icon && <Icon icon={icon} size={18} color="onHeader" />}
    <Text
      variant="label"
      color="onHeader"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={SHRINKING}>
      {label}
    </Text>
  </Outlined>
));

const Subtitle = () => {
  const {view, today, firstDay, week, chosenPerson} =
    useContext(HeaderContext).shown;
  const day = useDay();
  const count = view === 'day' && countOf(week.get(day).length, 'visit');
  return [
    {week: weekText(firstDay, today), month: formatDay(day, 'MMMM YYYY')}[
      view
    ] ?? dayText(day, today),
    chosenPerson?.shortName ?? count,
  ]
    .filter(Boolean)
    .join(' · ');
};

// A phone keeps the filter and Move this day in a menu.
const Actions = () => {
  const {shown, tray, roomy, cramped, onSheet, onBook} =
    useContext(HeaderContext);
  const {editable} = useBoard();
  const TimeOffAction = useLayout().width >= 1000 ? NamedAction : HeaderButton;
  return (
    <>
      {cramped && (
        <NamedAction label="Today" onPress={() => shown.setDay(shown.today)} />
      )}
      {cramped && editable && (
        <NamedAction
          label={tray.count ? `To book ${tray.count}` : 'To book'}
          aria-expanded={tray.open}
          onPress={tray.toggle}
        />
      )}
      {roomy && shown.filters && (
        <NamedAction
          icon={Users}
          label={shown.chosenPerson?.shortName ?? 'Everyone'}
          onPress={() => onSheet('person')}
        />
      )}
      {roomy && editable && ['day', 'list'].includes(shown.view) && (
        <NamedAction
          icon={CloudRain}
          label="Move this day"
          onPress={() => onSheet('move')}
        />
      )}
      {roomy && (
        <TimeOffAction
          icon={CalendarOff}
          label="Time off"
          onPress={() => openScreen('TimeOff')}
        />
      )}
      {!roomy && (editable || shown.filters) && (
        <HeaderButton
          icon={Ellipsis}
          label="Schedule options"
          onPress={() => onSheet('options')}
        />
      )}
      {editable && (
        <HeaderButton main icon={Plus} label="Book a visit" onPress={onBook} />
      )}
    </>
  );
};

const HEADER = {
  title: 'Schedule',
  subtitle: <Subtitle />,
  actions: <Actions />,
};

export const ScheduleFrame = ({children, ...header}) => (
  <HeaderContext value={header}>
    <Page {...HEADER} scroll={false} maxWidth={null}>
      {children}
    </Page>
  </HeaderContext>
);

const SHRINKING = {flexShrink: 1};

const Outlined = styled(Touch)`
  min-height: 44px;
  max-width: 190px;
  padding: 0 14px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border: 1px solid ${paint('headerOutline')};
  border-radius: 22px;
`;
