import {mdiStar, mdiStarOutline} from '@mdi/js';
import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  addFavoriteAtom,
  favoritesAtom,
  removeFavoritesAtom,
} from '@/atoms/favorites';
import {useFavoriteRefresh} from '@/hooks/useFavoriteRefresh';
import {useToast} from '@/hooks/useToast';
import {type FavoriteItem, findFavorite} from '@/models/favorite';

import IconButton from './IconButton';

export default function FavoriteButton({item}: {item: FavoriteItem}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const favorite = findFavorite(useAtomValue(favoritesAtom), item);
  const addFavorite = useSetAtom(addFavoriteAtom);
  const removeFavorites = useSetAtom(removeFavoritesAtom);
  useFavoriteRefresh(item);

  function toggleFavorite() {
    const isStored = favorite
      ? removeFavorites([favorite.id])
      : addFavorite(item);
    if (isStored) {
      showToast(t(favorite ? 'saved.star.removed' : 'saved.star.added'));
    }
  }

  return (
    <IconButton
      label={t(favorite ? 'saved.star.remove' : 'saved.star.add')}
      icon={favorite ? mdiStar : mdiStarOutline}
      color={favorite ? 'brand' : 'content'}
      onPress={toggleFavorite}
    />
  );
}
