import {atom} from 'jotai';

import {hasUnreadableDraftsAtom, hasUnreadableReportsAtom} from './reports';
import {servicesAtom} from './services';

/**
 * Deletes those of `paths` that no stored value refers to. It searches the raw
 * text, so that a reference from an unreadable record counts too.
 */
export const deleteUnusedPhotosAtom = atom(
  null,
  async (get, _set, paths: readonly string[]) => {
    const {storage, photos} = get(servicesAtom);
    const storedTexts = storage.getAllKeys().map(key => storage.getString(key));
    const unusedPaths = [...new Set(paths)].filter(
      path => !storedTexts.some(text => text?.includes(path)),
    );
    // `deleteOrphanedPhotosAtom` retries a failed deletion at the next launch.
    await Promise.allSettled(unusedPaths.map(path => photos.deletePhoto(path)));
  },
);

/**
 * Deletes the photos left by a process that was killed, e.g. while it offered
 * an undo. Runs only at launch, when no form or undo can need a photo.
 */
export const deleteOrphanedPhotosAtom = atom(null, async (get, set) => {
  // A damaged record may have lost its paths, so any photo could belong to it.
  if (get(hasUnreadableReportsAtom) || get(hasUnreadableDraftsAtom)) {
    return;
  }
  const {photos} = get(servicesAtom);
  const paths = await photos.listPhotoPaths().catch(() => []);
  await set(deleteUnusedPhotosAtom, paths);
});
