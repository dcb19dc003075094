import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-blob-util', () => require('./tests/blobUtilMock').blobUtilMock);
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));

process.env.EXPO_PUBLIC_API_URL = 'https://cagework.example.com';
jest.requireActual('./index');
const [Root] = registerRootComponent.mock.lastCall;

test('the entry point opens sign-in with the real adapters', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});
