import type {
  PhotoPickFailure,
  PhotoService,
  PhotoSource,
} from '@/services/photos';

export const PHOTO_LIMITS = {maxCount: 3, maxSizeMb: 5};
const MAX_SIZE_BYTES = PHOTO_LIMITS.maxSizeMb * 1024 * 1024;

export type PhotoError =
  PhotoPickFailure | 'too_many' | 'too_large' | 'not_stored';

/**
 * Opens the picker and copies the photos within the limits into app storage.
 * Returns their paths, and the reasons for which others were refused.
 */
export async function pickAndStorePhotos(
  photoService: PhotoService,
  source: PhotoSource,
  attachedCount: number,
): Promise<{paths: string[]; errors: PhotoError[]}> {
  const remainingCount = PHOTO_LIMITS.maxCount - attachedCount;
  if (remainingCount <= 0) {
    return {paths: [], errors: ['too_many']};
  }
  const result = await photoService.pickPhotos(source, remainingCount);
  if (result.status !== 'picked') {
    return {
      paths: [],
      errors: result.status === 'failed' ? [result.reason] : [],
    };
  }

  const paths: string[] = [];
  const errors = new Set<PhotoError>();
  for (const photo of result.photos) {
    if (photo.sizeBytes > MAX_SIZE_BYTES) {
      errors.add('too_large');
    } else if (paths.length === remainingCount) {
      errors.add('too_many');
    } else {
      try {
        paths.push(await photoService.storePhoto(photo));
      } catch {
        errors.add('not_stored');
      }
    }
  }
  return {paths, errors: [...errors]};
}
