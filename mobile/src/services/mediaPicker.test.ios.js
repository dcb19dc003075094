import { launchCamera } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.DENIED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable'],
])('permission %s returns %s without opening the camera', async (permission, expectedStatus) => {
  request.mockResolvedValueOnce(permission);

  expect(await mediaPicker.capture({ kind: 'photo' })).toEqual({ status: expectedStatus });
  expect(launchCamera).not.toHaveBeenCalled();
});
