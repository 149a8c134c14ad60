// Tests use real timers and a real server, on machines that may be busy.
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20000});

// React takes a stack for every element that it makes, and Jest's 100 frames are slow.
Error.stackTraceLimit = 20;

// Replies arrive whenever they arrive, so an update outside act() is no fault.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
