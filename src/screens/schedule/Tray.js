// Services that are due, jobs that wait for a visit, then series that are running out: beside the calendar, or under it.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import {Icon, Pill, Row, Stack, Text} from '~components/kit';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {dueDayOf, isService} from '~domain/schedule/repeats';
import {dayText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {useRecord} from '~hooks/useRecords';
import {useLook} from '~theme';
import {useBoard} from './boardContext';
import {useDragState} from './drag/dragContext';
import {DragSurface} from './drag/DragSurface';
import {Grip} from './drag/Grip';

const TRAY_WIDTH = 236;

const TrayCard = ({job, purpose, icon, detail, pill, outlined, ...grip}) => {
  const {colors, shadows} = useLook();
  const boxShadow = outlined
    ? `0px 0px 0px 2px ${colors.primary}`
    : shadows.card;
  return (
    <Grip
      {...grip}
      label={`${purpose}: ${[job.title, detail, pill.label].filter(Boolean).join(', ')}`}
      style={[styles.card, {backgroundColor: colors.card, boxShadow}]}>
      <Icon icon={icon} size={16} color="muted" />
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={1}>
          {job.title}
        </Text>
        <Row gap={4}>
          <Text grow variant="small" color="muted" numberOfLines={1}>
            {detail}
          </Text>
          <Pill {...pill} />
        </Row>
      </Stack>
    </Grip>
  );
};

const WaitingJob = ({entry: {job, days}, chosen, onChoose}) => {
  const customer = useRecord('customers', job.customerId);
  const lifted = useDragState(({item}) => item?.job?.id === job.id);
  const lead = job.status === 'lead';
  const label = [lead && 'Lead', days > 0 && `${days} d`]
    .filter(Boolean)
    .join(' · ');
  return (
    <TrayCard
      job={job}
      icon={GripVertical}
      detail={customer?.name}
      pill={{label: label || 'No visit', tone: lead ? 'warning' : 'neutral'}}
      outlined={chosen || lifted}
      purpose="To book"
      aria-current={chosen || undefined}
      item={{job}}
      onPress={() => onChoose(chosen ? null : job.id)}
    />
  );
};

const EndingSeries = ({entry: {last}}) => {
  const {zone, jobs, showMenu} = useBoard();
  const job = jobs.get(last.jobId);
  const customer = useRecord('customers', job.customerId);
  return (
    <TrayCard
      job={job}
      icon={Repeat}
      {...(isService(last.repeat)
        ? {
            purpose: 'Due',
            detail: customer?.name,
            pill: {
              label: `Due ${formatDay(dueDayOf(last.repeat), 'MMM')}`,
              tone: 'warning',
            },
          }
        : {
            purpose: 'Running out',
            detail: `Ends ${dayText(dayOf(last.startAt, zone))}`,
            pill: {label: 'Extend', tone: 'info'},
          })}
      onPress={() => showMenu({id: last.id, step: 'extend'})}
    />
  );
};

const hintFor = (entries, chosenId, placeable) => {
  if (!entries.length) {
    return 'Every open job has a visit coming.';
  }
  if (!placeable) {
    return 'Tap a job to book it.';
  }
  return chosenId ? 'Now tap where it goes.' : 'Drag one on, or tap it.';
};

// `placeable` is false when there is no calendar to put a job on.
export const Tray = memo(({entries, beside, placeable, chosenId, onChoose}) => {
  const {fontScale} = useLayout();
  return (
    <View role="group" aria-label="To book" style={beside && styles.beside}>
      <Row wrap spread gap={0} style={styles.heading}>
        <Text role="heading" aria-level={2} variant="strong">
          To book
        </Text>
        <Text
          role="status"
          variant={chosenId ? 'tag' : 'caption'}
          color={chosenId ? 'text' : 'muted'}>
          {hintFor(entries, chosenId, placeable)}
        </Text>
      </Row>
      {entries.length > 0 && (
        <DragSurface
          name="tray"
          drags
          pulls={beside ? 'x' : 'y'}
          style={beside ? styles.fill : {height: 30 + 40 * fontScale}}>
          <FlashList
            key={beside}
            horizontal={!beside}
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={FROM_THE_START}
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({item: entry}) => (
              <View style={styles.place}>
                {entry.last ? (
                  <EndingSeries entry={entry} />
                ) : (
                  <WaitingJob
                    entry={entry}
                    chosen={entry.id === chosenId}
                    onChoose={onChoose}
                  />
                )}
              </View>
            )}
          />
        </DragSurface>
      )}
    </View>
  );
});

const FROM_THE_START = {disabled: true};

const styles = StyleSheet.create({
  beside: {width: TRAY_WIDTH},
  fill: {flex: 1},
  heading: {paddingHorizontal: 6},
  place: {width: TRAY_WIDTH, padding: 4},
  card: {
    padding: 8,
    gap: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
  },
});
