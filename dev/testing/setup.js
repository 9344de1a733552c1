import {afterAll, beforeEach, jest} from '@jest/globals';
import {configure} from '@testing-library/react-native';

import {clearQueryTimeouts, trackQueryTimeouts} from './queryTimeouts';

// Each mock is the test set-up that the library ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 20000});

trackQueryTimeouts();
afterAll(clearQueryTimeouts);

// The app runs on real timers, so libraries update state between a test's
// steps. Tests wait for results with findBy and waitFor instead of act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
