// Gives notifee's own mock a memory, and passes each request through notifee's own checks.
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

// `answer` is what the user says to the system's question.
export const freshNotificationCentre = () => {
  const held = new Map();
  const centre = {
    status: AuthorizationStatus.NOT_DETERMINED,
    answer: AuthorizationStatus.AUTHORIZED,
    alarm: AndroidNotificationSetting.ENABLED,
    pending: () => [...held.values()].sort((a, b) => a.timestamp - b.timestamp),
    tap: (subscription, notification) =>
      subscription.mock.lastCall[0]({
        type: EventType.PRESS,
        detail: {notification},
      }),
  };
  const settings = () => ({
    authorizationStatus: centre.status,
    android: {alarm: centre.alarm},
  });
  const calls = {
    getNotificationSettings: settings,
    requestPermission: () => {
      centre.status = centre.answer;
      return settings();
    },
    createChannel: channel => validateAndroidChannel(channel).id,
    createTriggerNotification: (notification, trigger) => {
      held.set(notification.id, {
        ...validateNotification(notification),
        ...validateTrigger(trigger),
      });
    },
    getTriggerNotificationIds: () => [...held.keys()],
    cancelTriggerNotifications: ids => ids.forEach(id => held.delete(id)),
    cancelAllNotifications: () => held.clear(),
    getInitialNotification: () => null,
  };
  for (const [name, call] of Object.entries(calls)) {
    notifee[name]
      .mockReset()
      .mockImplementation(async (...given) => call(...given));
  }
  return centre;
};
