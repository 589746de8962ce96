/* global afterEach, jest */
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own clean-up first yields to timers, which would update the tree outside `act`.
// This hook is registered before the library is loaded, so that it runs first.
afterEach(() => cleanup());
const { cleanup, configure } = require('@testing-library/react-native');

// A cold module cache on two cores makes the first render of a file slow.
jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });
