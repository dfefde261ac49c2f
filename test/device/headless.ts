// For tests of the commands that draw no screen, and so need no React Native.
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  Dimensions: { get: () => ({ width: 390, height: 844 }) },
}));

export * from '.';
