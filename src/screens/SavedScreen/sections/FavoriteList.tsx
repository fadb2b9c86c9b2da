import {mdiCloudOffOutline, mdiStarOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import {useFavorites} from '@/hooks/useFavorites';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import FavoriteRow from '../components/FavoriteRow';
import SavedList from '../components/SavedList';

export default function FavoriteList() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const favorites = useFavorites();
  const isOnline = useAtomValue(isOnlineAtom);

  return (
    <SavedList
      data={favorites}
      keyExtractor={({id}) => id}
      renderItem={({item}) => <FavoriteRow favorite={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={mdiStarOutline}
          title={t('saved.favorites.emptyTitle')}
          message={t('saved.favorites.emptyMessage')}>
          <Button
            variant="secondary"
            label={t('saved.favorites.explore')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Map'})}
          />
        </EmptyState>
      }
      ListHeaderComponent={
        isOnline ? null : (
          <Banner
            tone="caution"
            icon={mdiCloudOffOutline}
            message={t('common.connection.showingSaved')}
            className="mx-5 my-1"
          />
        )
      }
    />
  );
}
