import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {v4 as createUuid} from 'uuid';

import type {
  PhotoPickFailure,
  PhotoService,
  PickedPhoto,
} from '@/services/photos';

const PHOTO_DIRECTORY = 'photos';

/** A quality below 1 forces re-encoding, which converts HEIC and drops GPS tags. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const;

const FAILURES_BY_CODE: Record<ErrorCode, PhotoPickFailure> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission',
  others: 'unknown',
};

function toAbsolutePath(relativePath: string): string {
  return `${RNFS.DocumentDirectoryPath}/${relativePath}`;
}

/** react-native-fs does not percent-decode a URI. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function takePhoto(): Promise<ImagePickerResponse> {
  // The picker does not check on iOS, and would show a black viewfinder.
  // Android's camera app needs no permission from the caller.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked'
  ) {
    return {errorCode: 'permission'};
  }
  return launchCamera(PICKER_OPTIONS);
}

async function toPickedPhoto({uri, fileSize}: Asset): Promise<PickedPhoto> {
  if (!uri) {
    throw new Error('The picked asset has no uri');
  }
  return {uri, sizeBytes: fileSize ?? (await RNFS.stat(toFilePath(uri))).size};
}

export const photos: PhotoService = {
  async pickPhotos(source, maxCount) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount});
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode) {
      return {status: 'failed', reason: FAILURES_BY_CODE[errorCode]};
    }
    try {
      return {
        status: 'picked',
        photos: await Promise.all(assets.map(toPickedPhoto)),
      };
    } catch {
      return {status: 'failed', reason: 'unknown'};
    }
  },

  async storePhoto({uri}) {
    const path = `${PHOTO_DIRECTORY}/${createUuid()}.jpg`;
    await RNFS.mkdir(toAbsolutePath(PHOTO_DIRECTORY));
    await RNFS.copyFile(toFilePath(uri), toAbsolutePath(path));
    return path;
  },

  getPhotoUri: path => `file://${encodeURI(toAbsolutePath(path))}`,

  async listPhotoPaths() {
    const directory = toAbsolutePath(PHOTO_DIRECTORY);
    if (!(await RNFS.exists(directory))) {
      return [];
    }
    const fileNames = await RNFS.readdir(directory);
    return fileNames.map(fileName => `${PHOTO_DIRECTORY}/${fileName}`);
  },

  async deletePhoto(path) {
    const absolutePath = toAbsolutePath(path);
    if (await RNFS.exists(absolutePath)) {
      await RNFS.unlink(absolutePath);
    }
  },
};
