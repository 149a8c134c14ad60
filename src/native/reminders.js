// Local notifications, which the system delivers with the app closed and no signal.
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {createLocks} from '~utils/locks';

const CHANNEL = {
  id: 'visits',
  name: 'Visit reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
// notifee throws on a time that has passed by the moment it is asked.
const SOONEST_MS = 2000;

const lock = createLocks();
const inTurn = work => lock('reminders', work);

// `allowed` is whether notifications show; `exact`, whether they show on the minute.
const accessOf = async ({authorizationStatus, android}) => ({
  allowed:
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id)),
  exact:
    Platform.OS !== 'android' ||
    android.alarm !== AndroidNotificationSetting.DISABLED,
});

const readAccess = () => notifee.getNotificationSettings().then(accessOf);

// Android reads a notification's text as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

const notificationOf = ({id, title, body, jobId}) => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: {jobId},
  ios: {sound: 'default'},
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  },
});

// Without the alarm permission notifee drops an exact trigger and reports success.
const triggerOf = (timestamp, exact) => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  alarmManager: {
    type: exact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});

// Leaves the system holding these and no others. `now()` is the corrected clock.
// Each is set afresh, because Android forgets its alarms on a force stop.
const hold = (planned, now) =>
  inTurn(async () => {
    const {allowed, exact} = await readAccess();
    const wanted = allowed ? planned : [];
    const isStale = id => !wanted.some(each => each.id === id);
    const stale = (await notifee.getTriggerNotificationIds()).filter(isStale);
    if (stale.length) {
      await notifee.cancelTriggerNotifications(stale);
    }
    // One that is already showing would go on naming the old time.
    const showing = await notifee.getDisplayedNotifications();
    const outdated = showing.map(({id}) => id).filter(isStale);
    if (outdated.length) {
      await notifee.cancelDisplayedNotifications(outdated);
    }
    if (wanted.length) {
      await notifee.createChannel(CHANNEL);
    }
    for (const reminder of wanted) {
      const waitMs = Date.parse(reminder.at) - Date.parse(now());
      if (waitMs >= SOONEST_MS) {
        await notifee.createTriggerNotification(
          notificationOf(reminder),
          triggerOf(Date.now() + waitMs, exact),
        );
      }
    }
  });

// A tap waits here until the app has a screen to open.
const taps = {waiting: null, listener: null, launchRead: false};

const deliver = notification => {
  const jobId = notification?.data?.jobId ?? taps.waiting;
  taps.waiting = taps.listener ? null : jobId;
  if (jobId) {
    taps.listener?.(jobId);
  }
};

const onEvent = async ({type, detail}) => {
  if (type === EventType.PRESS) {
    deliver(detail.notification);
  }
};

const onTap = listener => {
  taps.listener = listener;
  // iOS reports the tap that launched the app as an event.
  const asks = Platform.OS === 'android' && !taps.launchRead;
  const launch = asks ? notifee.getInitialNotification() : null;
  taps.launchRead = true;
  Promise.resolve(launch).then(opened => deliver(opened?.notification));
  return () => {
    taps.listener = null;
  };
};

// Before the app starts, since each tap is reported once, whether or not a screen is ready.
export const catchReminderTaps = () => {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
};

export const reminders = {
  readAccess,
  askForAccess: () => notifee.requestPermission().then(accessOf),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  hold,
  clear: () => inTurn(() => notifee.cancelAllNotifications()),
  onTap,
};
