import { timeoutManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));

setUpTests();

// TanStack Query's five-minute garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop, where the timers of animations and
// lists would update the finished test's tree outside `act`.
afterEach(cleanupAsync);
