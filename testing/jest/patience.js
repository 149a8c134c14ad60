// Tests use real timers and a real server, on machines that may be busy.
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20000});
