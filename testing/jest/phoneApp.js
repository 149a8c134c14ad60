// The real App in Jest, with each library's native half replaced, against a real server.
import {timeoutManager} from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import Config from 'react-native-config';
import {PASSWORD} from '../api';
import {signIn} from '../device';
import {startServerProcess} from '../serverProcess';

// With nothing cached, the whole app is compiled first.
const LOADING_MS = 300000;

// The timers that evict old queries would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, ms) => setTimeout(work, ms).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The last match is the one on top: a dialog's button, and not the page's.
const onTop = async finding => (await finding).at(-1);

export const see = text => onTop(screen.findAllByText(text));

// Not awaited inside act(), since a handler may be waiting on a question.
export const fire = (element, event, ...values) =>
  act(async () => {
    fireEvent(element, event, ...values);
  });

export const press = async (name, role = 'button') =>
  fire(
    await onTop(screen.findAllByRole(role, {name, disabled: false})),
    'press',
  );

export const fill = async (label, text) =>
  fire(await onTop(screen.findAllByLabelText(label)), 'changeText', text);

// The app reads the server's address as it loads, so it cannot be imported.
let App;

export const openApp = () => render(<App />);

export const closeApp = () => screen.unmountAsync();

export const upToDate = () =>
  screen.findByRole('button', {name: 'Sync: up to date'});

export const signInAs = async ({email}) => {
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
};

// The device is shared with the screens, and stops only when `work` and they are done with it.
const withDevice = async work => {
  const device = await require('~sync/thisDevice').openThisDevice();
  await work(device).finally(device.close);
};

// The device signs in first, which spares drawing the way in for every test.
export const openAppAs = user =>
  withDevice(async device => {
    await signIn(device, user);
    openApp();
    await upToDate();
  });

let site;

// Outside any describe(), whose hooks are skipped with its tests.
afterAll(() => site?.stop());

// Gives a test file `rig.site`, with its clock at `startAt`. Each test starts on a
// phone with nothing stored, and the next file on a phone as this one found it.
export const phoneRig = ({startAt} = {}) => {
  const rig = {};
  const usualWindow = Dimensions.get('window');
  beforeAll(async () => {
    rig.site = site ??= await startServerProcess();
    await site.clock.set(startAt ?? new Date().toISOString());
    // They last for an hour by a clock that has just been moved.
    await site.sql('delete from throttles');
    Config.API_URL = site.url;
    App = require('../../src/App').default;
  }, LOADING_MS);
  beforeEach(() => require('~native/storage').storage.clear());
  // Or the app's last writes could land on the next test's phone.
  afterEach(() => withDevice(cleanupAsync));
  afterAll(() => {
    Dimensions.set({window: usualWindow});
    delete Config.GOOGLE_MAPS_API_KEY;
    jest.clearAllMocks();
  });
  return rig;
};
