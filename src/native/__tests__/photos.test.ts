import RNFS from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {photos} from '../photos';
import {describeOn, PLATFORMS} from './platforms';

jest.mock('react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const URI = 'file:///cache/ramp%20%E5%9D%A1.jpg';
const FILE_PATH = '/cache/ramp 坡.jpg';

beforeEach(() => {
  RNFS.DocumentDirectoryPath = '/container-a/Documents';
});

describeOn(PLATFORMS, () => {
  test('asks for resized, re-encoded photos up to the limit', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    await photos.pickPhotos('library', 2);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
      selectionLimit: 2,
    });
  });

  test('returns the picked photos whatever their declared type', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: URI, fileSize: 900, type: 'image/heic'}],
    });
    expect(await photos.pickPhotos('library', 3)).toEqual({
      status: 'picked',
      photos: [{uri: URI, sizeBytes: 900}],
    });
  });

  test('reports a cancelled picker', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(await photos.pickPhotos('library', 3)).toEqual({
      status: 'cancelled',
    });
  });

  test.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['permission', 'permission'],
    ['others', 'unknown'],
  ])('maps error code %s to %s', async (errorCode, reason) => {
    launchCamera.mockResolvedValue({errorCode});
    expect(await photos.pickPhotos('camera', 1)).toEqual({
      status: 'failed',
      reason,
    });
  });

  test('fails if an asset has no file', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{}]});
    expect(await photos.pickPhotos('library', 1)).toEqual({
      status: 'failed',
      reason: 'unknown',
    });
  });

  test('copies the decoded file to a relative path in app storage', async () => {
    const path = await photos.storePhoto({uri: URI});
    expect(path).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(RNFS.copyFile).toHaveBeenCalledWith(
      FILE_PATH,
      `/container-a/Documents/${path}`,
    );
  });

  test('gives each copy of one photo its own path', async () => {
    expect(await photos.storePhoto({uri: URI})).not.toBe(
      await photos.storePhoto({uri: URI}),
    );
  });

  test("resolves a stored path after the app's container has moved", async () => {
    const path = await photos.storePhoto({uri: URI});
    RNFS.DocumentDirectoryPath = '/container-b/Documents';
    expect(photos.getPhotoUri(path)).toBe(
      `file:///container-b/Documents/${path}`,
    );
  });

  test('lists relative paths', async () => {
    RNFS.exists.mockResolvedValue(true);
    RNFS.readdir.mockResolvedValue(['a.jpg']);
    expect(await photos.listPhotoPaths()).toEqual(['photos/a.jpg']);
  });

  test('lists nothing before the first photo is stored', async () => {
    RNFS.exists.mockResolvedValue(false);
    expect(await photos.listPhotoPaths()).toEqual([]);
  });

  test('deletes a stored photo', async () => {
    RNFS.exists.mockResolvedValue(true);
    await photos.deletePhoto('photos/a.jpg');
    expect(RNFS.unlink).toHaveBeenCalledWith(
      '/container-a/Documents/photos/a.jpg',
    );
  });

  test('does not unlink a missing photo', async () => {
    RNFS.exists.mockResolvedValue(false);
    await photos.deletePhoto('photos/a.jpg');
    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});

describeOn(['android'], () => {
  test('opens the camera without requesting a permission', async () => {
    launchCamera.mockResolvedValue({didCancel: true});
    await photos.pickPhotos('camera', 1);
    expect(launchCamera).toHaveBeenCalled();
    expect(request).not.toHaveBeenCalled();
  });
});

describeOn(['ios'], () => {
  test('does not open a blocked camera', async () => {
    request.mockResolvedValueOnce('blocked');
    expect(await photos.pickPhotos('camera', 1)).toEqual({
      status: 'failed',
      reason: 'permission',
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('measures a file whose size the picker omits', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: URI}]});
    RNFS.stat.mockResolvedValue({size: 700});
    const result = await photos.pickPhotos('library', 1);
    expect(RNFS.stat).toHaveBeenCalledWith(FILE_PATH);
    expect(result.photos[0].sizeBytes).toBe(700);
  });
});
