// The moments that a phone gives the app when it is not on screen.
import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const AFTER_CLOSING = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// It needs no network, since reminders are topped up without one.
const REGULAR_WAKE = {...AFTER_CLOSING, minimumFetchInterval: 15};

// Android starts it as soon as there is a network, and iOS once the phone is idle.
// Info.plist lists its id.
const SENDING_WAKE = {
  ...AFTER_CLOSING,
  taskId: 'com.transistorsoft.send',
  delay: 0,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  requiresNetworkConnectivity: true,
};

// iOS refuses both wakes when Background App Refresh is off. Work then waits for the app.
const ifAllowed = asking => asking.catch(() => {});

export const askForSendingWake = () =>
  ifAllowed(BackgroundFetch.scheduleTask(SENDING_WAKE));

export const onLeaving = listener =>
  AppState.addEventListener(
    'change',
    state => state === 'background' && listener(),
  );

const onceOnScreen = work => {
  if (AppState.currentState === 'active') {
    work();
    return;
  }
  const watch = AppState.addEventListener('change', state => {
    if (state === 'active') {
      watch.remove();
      work();
    }
  });
};

// `work(signal)` is told through `signal` when its time is up. It gives
// `{before, after}`: how much was unsent when it began and ended.
export const onWake = work => {
  const stoppers = new Map();

  const wake = async taskId => {
    const stopper = new AbortController();
    stoppers.set(taskId, stopper);
    const timeIsUp = new Promise(resolve =>
      stopper.signal.addEventListener('abort', resolve),
    );
    // Nobody is there to be told. The app meets the same fault when it is opened.
    const working = work(stopper.signal).catch(() => ({}));
    await Promise.race([working, timeIsUp]);
    // Android may have begun the same task afresh.
    if (stoppers.get(taskId) === stopper) {
      stoppers.delete(taskId);
      BackgroundFetch.finish(taskId);
    }
    // A sending wake that got nowhere must not ask for another, or it would never rest.
    const {before, after} = await working;
    if (after && (after < before || taskId !== SENDING_WAKE.taskId)) {
      await askForSendingWake();
    }
  };

  const timeOut = async taskId =>
    stoppers.has(taskId)
      ? stoppers.get(taskId).abort()
      : BackgroundFetch.finish(taskId);

  const configure = () =>
    ifAllowed(BackgroundFetch.configure(REGULAR_WAKE, wake, timeOut));

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(({taskId, timeout}) =>
      timeout ? timeOut(taskId) : wake(taskId),
    );
    // Configuring would end the wake that has just started the app.
    onceOnScreen(configure);
  } else {
    // iOS holds back the wake that started the app until it is asked for again.
    configure();
    askForSendingWake();
  }
};
