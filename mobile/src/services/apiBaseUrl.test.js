import { TurboModuleRegistry } from 'react-native';

import { getApiBaseUrl } from './apiBaseUrl';

test('removes the trailing slash from the configured URL', () => {
  const url = getApiBaseUrl({ configuredUrl: 'https://example.com/', isDebugBuild: false });

  expect(url).toBe('https://example.com');
});

test.each([undefined, '', 'http://example.com'])('a release build rejects %p', (configuredUrl) => {
  expect(() => getApiBaseUrl({ configuredUrl, isDebugBuild: false })).toThrow('https URL');
});

test('a debug build accepts an http URL', () => {
  const url = getApiBaseUrl({ configuredUrl: 'http://localhost:4000', isDebugBuild: true });

  expect(url).toBe('http://localhost:4000');
});

test('a debug build defaults to port 3000 of the Metro host', () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
    getConstants: () => ({ scriptURL: 'http://laptop.local:8081/index.bundle?dev=true' }),
  });

  expect(getApiBaseUrl({ isDebugBuild: true })).toBe('http://laptop.local:3000');
});
