import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  commitDeletionAtom,
  type Deletion,
  undoDeletionAtom,
} from '@/atoms/deletion';
import {useServices} from '@/hooks/useServices';

/** `deletion` is null if it failed. */
export type DeletionHandler = (name: string, deletion: Deletion | null) => void;

/**
 * Offers to undo the latest deletion. The offer has no timeout, as reaching it
 * can take long with a screen reader or a switch; it ends on leaving the screen.
 */
export function useUndoableDeletion() {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const undoDeletion = useSetAtom(undoDeletionAtom);
  const commitDeletion = useSetAtom(commitDeletionAtom);
  const [offer, setOffer] = useState<{name: string; deletion: Deletion}>();
  const dismissOffer = useCallback(() => setOffer(undefined), []);

  useFocusEffect(useCallback(() => dismissOffer, [dismissOffer]));

  useEffect(
    () => () => {
      // After an undo, the restored records refer to the photos and keep them.
      if (offer) {
        commitDeletion(offer.deletion);
      }
    },
    [offer, commitDeletion],
  );

  const offerUndo = useCallback<DeletionHandler>((name, deletion) => {
    if (deletion) {
      setOffer({name, deletion});
    }
  }, []);

  function acceptOffer() {
    if (offer && undoDeletion(offer.deletion)) {
      screenReader.announce(t('saved.restored', {name: offer.name}));
      dismissOffer();
    }
  }

  return {offer, offerUndo, acceptOffer, dismissOffer};
}
