// react-native-keychain, in memory.
const entries = new Map();

export const ACCESSIBLE = {
  WHEN_UNLOCKED: 'AccessibleWhenUnlocked',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword = jest.fn(
  async (username, password, {service} = {}) => {
    entries.set(service, {service, username, password});
    return {service, storage: 'keychain'};
  },
);

export const getGenericPassword = jest.fn(
  async ({service} = {}) => entries.get(service) ?? false,
);
