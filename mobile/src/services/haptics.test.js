import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('playTap plays a light impact', () => {
  haptics.playTap();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('playSuccess plays the success pattern', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
