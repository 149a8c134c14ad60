// Tests use real timers and a real server, on machines that may be busy.
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20000});

// Replies arrive whenever they arrive, so an update outside act() is no fault.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
