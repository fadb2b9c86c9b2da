import {Provider} from 'jotai';
import {type PropsWithChildren, useEffect, useState} from 'react';

import {deleteOrphanedPhotosAtom} from '@/atoms/reportPhotos';
import {createAppStore, subscribeToServices} from '@/atoms/store';
import type {Services} from '@/services';

/** Makes `services` available to `useServices` and to every atom. */
export default function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => subscribeToServices(store), [store]);
  useEffect(() => {
    store.set(deleteOrphanedPhotosAtom);
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
