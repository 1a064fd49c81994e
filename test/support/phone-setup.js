const { Dimensions } = require('react-native');

require('react-native-reanimated').setUpTests();

// The preset's default font scale is 2, which would select the large-text layouts.
const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 9, 30), doNotFake: ['nextTick', 'setImmediate'] });
  // The app logs each failed write, and many tests inject one.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => jest.useRealTimers());
