import {useSetAtom} from 'jotai';
import {memo} from 'react';

import {deleteFavoriteAtom} from '@/atoms/deletion';
import FacilityRow from '@/components/FacilityRow';
import PlaceRow from '@/components/PlaceRow';
import {useFavoriteRefresh} from '@/hooks/useFavoriteRefresh';
import type {Favorite} from '@/models/favorite';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import {offerUndoAtom} from '../atoms';
import DeletableRow from './DeletableRow';

function FavoriteRow({favorite}: {favorite: Favorite}) {
  const navigation = useStackNavigation();
  const deleteFavorite = useSetAtom(deleteFavoriteAtom);
  const offerUndo = useSetAtom(offerUndoAtom);
  useFavoriteRefresh(favorite.snapshot);

  function openFavorite() {
    if (favorite.kind === 'facility') {
      navigation.navigate('FacilityDetail', {facility: favorite.snapshot});
    } else {
      navigation.navigate('PlaceDetail', {place: favorite.snapshot});
    }
  }

  return (
    <DeletableRow
      name={favorite.label}
      onOpen={openFavorite}
      onDelete={() => offerUndo(favorite.label, deleteFavorite(favorite.id))}>
      {rowProps =>
        favorite.kind === 'facility' ? (
          <FacilityRow facility={favorite.snapshot} {...rowProps} />
        ) : (
          <PlaceRow place={favorite.snapshot} {...rowProps} />
        )
      }
    </DeletableRow>
  );
}

export default memo(FavoriteRow);
