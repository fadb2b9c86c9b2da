export type PhotoSource = 'camera' | 'library';

/** A temporary file from the picker. */
export interface PickedPhoto {
  uri: string;
  sizeBytes: number;
}

export type PhotoPickFailure = 'permission' | 'camera_unavailable' | 'unknown';

export type PhotoPickResult =
  | {status: 'picked'; photos: PickedPhoto[]}
  | {status: 'cancelled'}
  | {status: 'failed'; reason: PhotoPickFailure};

export interface PhotoService {
  /** `maxCount` must be positive. Some pickers ignore it and return more. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /**
   * Copies `photo` into app storage and returns its path. The path is relative,
   * because iOS moves the app's container on updates.
   */
  storePhoto(photo: PickedPhoto): Promise<string>;
  /** Returns a URI that `Image` can display for a stored `path`. */
  getPhotoUri(path: string): string;
  listPhotoPaths(): Promise<string[]>;
  /** Does nothing if `path` does not exist. */
  deletePhoto(path: string): Promise<void>;
}
