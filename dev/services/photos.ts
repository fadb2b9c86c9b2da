import {createStore, del, entries, set} from 'idb-keyval';
import {v4 as createUuid} from 'uuid';

import type {PhotoService} from '@/services/photos';

function chooseImageFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = isMultiple;
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Stores photos in IndexedDB. It loads them first: `getPhotoUri` is synchronous. */
export async function createPhotoService(): Promise<PhotoService> {
  const photoStore = createStore('evenway', 'photos');
  const storedPhotos = await entries<string, Blob>(photoStore);
  const uriByPath = new Map(
    storedPhotos.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  return {
    async pickPhotos(source, maxCount) {
      const files = await chooseImageFiles(
        source === 'library' && maxCount > 1,
      );
      const photos = files.map(file => ({
        uri: URL.createObjectURL(file),
        sizeBytes: file.size,
      }));
      return photos.length > 0
        ? {status: 'picked', photos}
        : {status: 'cancelled'};
    },

    async storePhoto({uri}) {
      const path = `photos/${createUuid()}`;
      const response = await fetch(uri);
      await set(path, await response.blob(), photoStore);
      uriByPath.set(path, uri);
      return path;
    },

    getPhotoUri: path => uriByPath.get(path) ?? path,

    listPhotoPaths: async () => [...uriByPath.keys()],

    async deletePhoto(path) {
      await del(path, photoStore);
      uriByPath.delete(path);
    },
  };
}
