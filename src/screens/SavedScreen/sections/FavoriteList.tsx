import {mdiCloudOffOutline, mdiStarOutline} from '@mdi/js';
import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {isOnlineAtom} from '@/atoms/connectivity';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import {useFavorites} from '@/hooks/useFavorites';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import FavoriteRow from '../components/FavoriteRow';

export default function FavoriteList() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const favorites = useFavorites();
  const isOnline = useAtomValue(isOnlineAtom);

  if (favorites.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow justify-center">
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
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={favorites}
      keyExtractor={({id}) => id}
      getItemType={({kind}) => kind}
      // A favourite added at the top must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => <FavoriteRow favorite={item} />}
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
