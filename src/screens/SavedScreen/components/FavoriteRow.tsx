import {useSetAtom} from 'jotai';

import {deleteFavoriteAtom} from '@/atoms/deletion';
import FacilityRow from '@/components/FacilityRow';
import PlaceRow from '@/components/PlaceRow';
import {useFavoriteRefresh} from '@/hooks/useFavoriteRefresh';
import type {Favorite} from '@/models/favorite';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import {offerUndoAtom} from '../atoms';
import DeletableRow from './DeletableRow';

export default function FavoriteRow({favorite}: {favorite: Favorite}) {
  const navigation = useStackNavigation();
  const deleteFavorite = useSetAtom(deleteFavoriteAtom);
  const offerUndo = useSetAtom(offerUndoAtom);
  useFavoriteRefresh(favorite.snapshot);

  return (
    <DeletableRow
      name={favorite.label}
      onDelete={() => offerUndo(favorite.label, deleteFavorite(favorite.id))}>
      {favorite.kind === 'facility' ? (
        <FacilityRow
          facility={favorite.snapshot}
          onPress={facility =>
            navigation.navigate('FacilityDetail', {facility})
          }
        />
      ) : (
        <PlaceRow
          place={favorite.snapshot}
          onPress={place => navigation.navigate('PlaceDetail', {place})}
        />
      )}
    </DeletableRow>
  );
}
