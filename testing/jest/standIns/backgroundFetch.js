// The native half of react-native-background-fetch. Its JavaScript half is the real one.
export default {
  configure: jest.fn(async () => 2),
  scheduleTask: jest.fn(async () => true),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
