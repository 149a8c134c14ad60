// The member's own clock: its timer, its job and the week's hours.
import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Banner, Card, Icon, Row, Stack, Text, Touch} from '~components/kit';
import {startOfWeek} from '~domain/calendar/calendar';
import {durationText, minutesIn, weekSheetOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useNow, useToday} from '~hooks/useNow';
import {useRelated} from '~hooks/useRecords';
import {steadyButton, useSteady} from '~hooks/useSteady';
import {sharedStyle, useLook} from '~theme';
import {ClockButton} from './ClockButton';
import {DeletedJobBanners} from './DeletedJobBanners';
import {Stopwatch} from './Stopwatch';
import {useClocking} from './useClocking';
import {WrapUpOffer} from './WrapUpOffer';

const FootLink = steadyButton(({label, icon, onPress}) => (
  <Touch label={label} onPress={onPress} style={styles.link}>
    <Text variant="label" style={styles.shrinking}>
      {label}
    </Text>
    <Icon icon={icon} size={14} color="muted" />
  </Touch>
));

const WeekLink = memo(() => {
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
});

// `since` is when the running clock started.
const ClockFace = memo(
  ({
    since,
    runningName,
    nextTitle,
    allowed,
    forgotten,
    button,
    week,
    onChooseJob,
    onClockOut,
  }) => {
    const running = !!since;
    const {colors} = useLook();
    const Lead = useLayout().largeText ? Stack : Row;

    return (
      <Card
        label="Your clock"
        fill={running ? 'mint' : 'card'}
        style={edged(running ? colors.mintBorder : colors.card)}
        gap={4}>
        {running && (
          <Text variant="small" color="success">
            {`Clocked in · ${runningName}`}
          </Text>
        )}
        <Lead gap={12}>
          <Stack grow={Lead === Row} gap={0}>
            {running ? (
              <Stopwatch since={since} />
            ) : (
              <>
                <Text variant="subheading">Not clocked in</Text>
                {allowed && (
                  <Text variant="small" color="muted">
                    {button ? 'Starts' : 'Clock in starts'}
                    {nextTitle ? ` on ${nextTitle}` : ' as general time'}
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
            action={{label: 'Set time', onPress: onClockOut}}
          />
        )}
        {allowed && <DeletedJobBanners />}
        {allowed && <WrapUpOffer />}
        <Row spread wrap gap={0} style={styles.foot}>
          {allowed && (
            <FootLink
              label={running ? 'Change job' : 'Choose a job'}
              icon={ChevronDown}
              onPress={onChooseJob}
            />
          )}
          {week && <WeekLink />}
        </Row>
      </Card>
    );
  },
);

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
  return (
    <ClockFace
      {...{allowed, runningName, button, week}}
      since={running?.startAt}
      nextTitle={current?.job.title}
      forgotten={!!forgotten}
      onChooseJob={useSteady(chooseJob)}
      onClockOut={useSteady(clockOut)}
    />
  );
};

const edged = sharedStyle(borderColor => ({borderWidth: 1, borderColor}));

const styles = StyleSheet.create({
  foot: {marginBottom: -12},
  link: {
    minHeight: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  shrinking: {flexShrink: 1},
});
