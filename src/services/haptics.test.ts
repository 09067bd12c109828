import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test("plays the system's own success effect", () => {
  haptics.playSuccess();

  const actual = {
    ios: jest.mocked(ExpoHaptics.notificationAsync).mock.calls,
    android: jest.mocked(ExpoHaptics.performAndroidHapticsAsync).mock.calls,
  };
  const expected = Platform.select({
    ios: { ios: [['success']], android: [] },
    android: { ios: [], android: [['confirm']] },
  });
  expect(actual).toEqual(expected);
});
