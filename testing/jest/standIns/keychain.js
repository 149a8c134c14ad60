// react-native-keychain, in memory.
import {Platform} from 'react-native';

const entries = new Map();

export const ACCESSIBLE = {
  WHEN_UNLOCKED: 'AccessibleWhenUnlocked',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

// A test sets `lock.state`: 'open', 'locked', or 'restarted' (not unlocked since).
export const lock = {state: 'open'};

const isReadable = ({accessible}) =>
  lock.state === 'open' ||
  (lock.state === 'locked' && /AfterFirstUnlock/.test(accessible));

const refusal = () =>
  Object.assign(new Error('User interaction is not allowed.'), {
    code: Platform.select({ios: '-25308', android: 'E_INTERNAL_ERROR'}),
  });

export const setGenericPassword = jest.fn(
  async (username, password, {service, accessible} = {}) => {
    entries.set(service, {service, username, password, accessible});
    return {service, storage: 'keychain'};
  },
);

export const getGenericPassword = jest.fn(async ({service} = {}) => {
  const entry = entries.get(service) ?? false;
  return !entry || isReadable(entry) ? entry : Promise.reject(refusal());
});
