// The member's own clock: its timer, its job and the week's hours.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {Banner, Card, Icon, Row, Stack, Text, Touch} from '~components/kit';
import {startOfWeek} from '~domain/calendar/calendar';
import {durationText, minutesIn, weekSheetOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useNow, useToday} from '~hooks/useNow';
import {useRelated} from '~hooks/useRecords';
import {paint} from '~theme';
import {ClockButton} from './ClockButton';
import {DeletedJobBanners} from './DeletedJobBanners';
import {Stopwatch} from './Stopwatch';
import {useClocking} from './useClocking';
import {WrapUpOffer} from './WrapUpOffer';

const FootLink = ({label, icon, onPress}) => (
  <Link label={label} onPress={onPress}>
    <Shrinking variant="label">{label}</Shrinking>
    <Icon icon={icon} size={14} color="muted" />
  </Link>
);

const WeekLink = () => {
  const navigation = useNavigation();
  const {memberId, business} = useAccount();
  const entries = useRelated('timeEntries', 'memberId', memberId);
  const week = startOfWeek(useToday(), business.weekStartsOn);
  const now = useNow();
  const minutes = useMemo(
    () => minutesIn(weekSheetOf(entries, week, business.timeZone, now)),
    [entries, week, business.timeZone, now],
  );
  return (
    <FootLink
      label={`This week ${durationText(minutes)}`}
      icon={ChevronRight}
      onPress={() => navigation.navigate('TimeClock')}
    />
  );
};

export const ClockCard = ({button = true, week = true}) => {
  const {
    allowed,
    running,
    runningName,
    forgotten,
    current,
    chooseJob,
    clockOut,
  } = useClocking();
  const Lead = useLayout().fontScale > 1.3 ? Stack : Row;

  return (
    <Frame
      label="Your clock"
      fill={running ? 'mint' : 'card'}
      $running={!!running}
      gap={4}>
      {running && (
        <Text variant="small" color="success">
          Clocked in · {runningName}
        </Text>
      )}
      <Lead gap={12}>
        <Stack grow={Lead === Row} gap={0}>
          {running ? (
            <Stopwatch since={running.startAt} />
          ) : (
            <>
              <Text variant="subheading">Not clocked in</Text>
              {allowed && (
                <Text variant="small" color="muted">
                  {button ? 'Starts' : 'Clock in starts'}
                  {current ? ` on ${current.job.title}` : ' as general time'}
                </Text>
              )}
            </>
          )}
        </Stack>
        {button && <ClockButton />}
      </Lead>
      {allowed && forgotten && (
        <Banner
          message="Left running? When did you finish?"
          action={{label: 'Set time', onPress: clockOut}}
        />
      )}
      {allowed && <DeletedJobBanners />}
      {allowed && <WrapUpOffer />}
      <Foot spread wrap gap={0}>
        {allowed && (
          <FootLink
            label={running ? 'Change job' : 'Choose a job'}
            icon={ChevronDown}
            onPress={chooseJob}
          />
        )}
        {week && <WeekLink />}
      </Foot>
    </Frame>
  );
};

const Frame = styled(Card)`
  border-width: 1px;
  border-color: ${props => paint(props.$running ? 'mintBorder' : 'card')(props)};
`;

const Foot = styled(Row)`
  margin-bottom: -12px;
`;

const Link = styled(Touch)`
  min-height: 44px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 2px;
`;

const Shrinking = styled(Text)`
  flex-shrink: 1;
`;
