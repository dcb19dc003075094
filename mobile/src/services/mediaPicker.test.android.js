import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('opens the camera without requesting a permission', async () => {
  launchCamera.mockResolvedValueOnce({ didCancel: true });

  await mediaPicker.capture({ kind: 'photo' });

  expect(launchCamera).toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
});
