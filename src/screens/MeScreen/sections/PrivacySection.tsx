import {mdiInformationOutline} from '@mdi/js';
import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {favoritesAtom, removeFavoritesAtom} from '@/atoms/favorites';
import {searchHistoryAtom, useClearSearchHistory} from '@/atoms/searchHistory';
import Section from '@/components/Section';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import ClearDataRow from '../components/ClearDataRow';
import LocationRow from '../components/LocationRow';
import SettingRow from '../components/SettingRow';

export default function PrivacySection() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const searchHistory = useAtomValue(searchHistoryAtom);
  const clearSearchHistory = useClearSearchHistory();
  const favorites = useAtomValue(favoritesAtom);
  const removeFavorites = useSetAtom(removeFavoritesAtom);

  return (
    <Section title={t('me.section.privacy')}>
      <LocationRow />
      <ClearDataRow
        kind="history"
        itemCount={searchHistory.length}
        onClear={clearSearchHistory}
      />
      <ClearDataRow
        kind="favorites"
        itemCount={favorites.length}
        onClear={() => removeFavorites(favorites.map(({id}) => id))}
      />
      <SettingRow
        icon={mdiInformationOutline}
        label={t('me.about.title')}
        detail={t('me.about.summary')}
        onPress={() => navigation.navigate('About')}
      />
    </Section>
  );
}
