import { Linking } from 'react-native';

import { links } from './links';

const INVITE_URL = 'cagework://invite/ABC234';

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('passes an opened URL to the listener as a string', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: INVITE_URL });

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('unsubscribing removes the native subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
