import {createAppStore} from '@/atoms/store';

import {createFakeServices, createMemoryStorage} from './fakeServices';

// A toast's real timer would outlive the test.
jest.useFakeTimers();

/** Returns an atom store on fake services whose storage holds `storedValues`. */
export function createTestStore(storedValues = {}) {
  const services = createFakeServices({
    storage: createMemoryStorage(storedValues),
  });
  return {
    ...services,
    store: createAppStore(services),
    /** Returns the store of a new process on the same storage. */
    restartStore: () => createAppStore(services),
  };
}

/** Makes every later write to `storage` fail, as on a full disk. */
export function failWrites(storage) {
  storage.setString.mockImplementation(() => {
    throw new Error('No space left on device');
  });
}
