jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-09T10:00:00.000Z')}));
afterEach(() => jest.clearAllTimers());
