// What a phone's system does to the app: shows it, hides it, and wakes it.
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import scheduler from './standIns/backgroundFetch';

// Call it before the app's entry point loads. The app starts with no screen.
export const phoneSystem = () => {
  const listeners = new Set();
  AppState.currentState = 'background';
  AppState.addEventListener.mockImplementation((_name, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  const registering = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  // Android tells an app whose screens are closed through its headless task.
  const tell = (event, {headless = Platform.OS === 'android'} = {}) =>
    headless
      ? registering.mock.lastCall[1]()(event)
      : DeviceEventEmitter.emit('fetch', event);

  return {
    put: state => {
      AppState.currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
    // Resolves when the app says that it has finished. No timer fires until then.
    wake: async (taskId, options) => {
      const timers = jest.spyOn(global, 'setTimeout').mockReturnValue(0);
      const finished = await new Promise(resolve => {
        scheduler.finish.mockImplementation(resolve);
        tell({taskId, timeout: false}, options);
      });
      timers.mockRestore();
      expect(finished).toBe(taskId);
    },
    timeOut: (taskId, options) => tell({taskId, timeout: true}, options),
  };
};
