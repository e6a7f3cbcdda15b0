import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for every element that it makes, and Jest asks for a hundred frames.
// With many fewer than this, jest-expo cannot find its native mocks.
Error.stackTraceLimit = 10;

// The preset's is a mock, which would record each of React's million calls.
performance.now = Date.now;

configure({ asyncUtilTimeout: 20_000 });

// SQLite, HTTP and the radio answer in their own time, as on a phone, so no act() can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
