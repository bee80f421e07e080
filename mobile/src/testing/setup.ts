import nativeViewMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

configure({ asyncUtilTimeout: 20_000 });

// A query's garbage collection timer outlives its test, and would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Responses from the real server arrive between act() scopes.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The dropdown opens only after it has measured its position.
  nativeViewMethods.measureInWindow.mockImplementation(callback => callback(16, 100, 200, 44));
});
