import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {nativePhotoPicker} from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns at most maxCount URIs', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{uri: 'file:///1'}, {uri: 'file:///2'}, {uri: 'file:///3'}],
  });

  expect(await nativePhotoPicker.pickPhotos(2)).toEqual([
    'file:///1',
    'file:///2',
  ]);
});

it('passes maxCount as selectionLimit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});
  await nativePhotoPicker.pickPhotos(10);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 10,
  });
});

it('returns null when the user cancels the camera', async () => {
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

  expect(await nativePhotoPicker.takePhoto()).toBeNull();
});

it('rejects when the response has an errorCode', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(nativePhotoPicker.takePhoto()).rejects.toThrow(
    'camera_unavailable',
  );
});
