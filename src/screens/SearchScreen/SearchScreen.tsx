import {mdiMagnify} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {searchHistoryAtom} from '@/atoms/searchHistory';
import BackButton from '@/components/BackButton';
import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import RecentSearches from '@/components/search/RecentSearches';
import SearchField from '@/components/search/SearchField';
import SearchResults from '@/components/search/SearchResults';
import {useSearchText} from '@/components/search/useSearchText';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import {useShowPlaceOnMap} from '@/hooks/useShowPlaceOnMap';
import {toSearchedPlace} from '@/models/anchor';
import type {CatalogueItem} from '@/models/distance';
import type {StackScreenProps} from '@/navigation/params';

export default function SearchScreen({route}: StackScreenProps<'Search'>) {
  const {t} = useTranslation();
  const search = useSearchText();
  const hasHistory = useAtomValue(searchHistoryAtom).length > 0;
  const openDetail = useOpenDetail();
  const showPlaceOnMap = useShowPlaceOnMap();

  const openResult = useCallback(
    (item: CatalogueItem) =>
      'category' in item
        ? openDetail(item)
        : showPlaceOnMap(toSearchedPlace(item)),
    [openDetail, showPlaceOnMap],
  );

  return (
    <ScreenFrame>
      <SearchField
        search={search}
        leading={<BackButton />}
        initialInput={route.params?.startsDictation ? 'dictation' : 'keyboard'}
      />
      {search.query ? (
        <SearchResults query={search.query} onChoose={openResult} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {hasHistory ? (
            <RecentSearches
              onChoosePlace={showPlaceOnMap}
              onChooseQuery={search.submitText}
            />
          ) : (
            <EmptyState
              icon={mdiMagnify}
              title={t('search.intro.title')}
              message={t('search.intro.message')}
            />
          )}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
