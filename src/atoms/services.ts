import {atom} from 'jotai';

import type {Services} from '@/services';
import {createResponseCache} from '@/storage/responseCache';

const providedServicesAtom = atom<Services | null>(null);

/** Written once, by `createAppStore`. */
export const servicesAtom = atom(
  get => {
    const services = get(providedServicesAtom);
    if (!services) {
      throw new Error('servicesAtom was read outside ServicesProvider');
    }
    return services;
  },
  (_get, set, services: Services) => set(providedServicesAtom, services),
);

export const responseCacheAtom = atom(get =>
  createResponseCache(get(servicesAtom).cacheStorage),
);
