import {mdiHistory, mdiMapMarkerOutline} from '@mdi/js';
import {useAtomValue, useSetAtom} from 'jotai';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  recordSearchAtom,
  searchHistoryAtom,
  useClearSearchHistory,
} from '@/atoms/searchHistory';
import Button from '@/components/Button';
import Text from '@/components/Text';
import {useToast} from '@/hooks/useToast';
import ConfirmSheet from '@/modals/ConfirmSheet';
import type {SearchedPlace} from '@/models/anchor';
import {getChosenPlace, type SearchEntry} from '@/models/searchEntry';

import ShortcutRow from './ShortcutRow';

interface RecentSearchesProps {
  onChoosePlace: (place: SearchedPlace) => void;
  onChooseQuery: (query: string) => void;
}

function ClearHistoryButton() {
  const {t} = useTranslation();
  const showToast = useToast();
  const clearSearchHistory = useClearSearchHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    if (clearSearchHistory()) {
      showToast(t('search.history.cleared'));
    }
  }

  return (
    <>
      <Button
        variant="text"
        label={t('search.history.clear')}
        aria-label={t('search.history.clearLabel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('search.history.confirmTitle')}
        message={t('search.history.confirmMessage')}
        confirmLabel={t('search.history.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RecentSearches({onChoosePlace, onChooseQuery}: RecentSearchesProps) {
  const {t} = useTranslation();
  const history = useAtomValue(searchHistoryAtom);
  const recordSearch = useSetAtom(recordSearchAtom);
  if (history.length === 0) {
    return null;
  }

  function repeatSearch(entry: SearchEntry) {
    const place = getChosenPlace(entry);
    if (place) {
      recordSearch(entry.query, place);
      onChoosePlace(place);
    } else {
      onChooseQuery(entry.query);
    }
  }

  return (
    <View className="py-2">
      <View className="flex-row items-center pl-5 pr-2">
        <Text role="heading" variant="heading" className="flex-1">
          {t('search.history.title')}
        </Text>
        <ClearHistoryButton />
      </View>
      {history.map(entry => (
        <ShortcutRow
          key={entry.id}
          tone="neutral"
          icon={entry.chosenPlaceId ? mdiMapMarkerOutline : mdiHistory}
          label={entry.query}
          onPress={() => repeatSearch(entry)}
        />
      ))}
    </View>
  );
}

export default memo(RecentSearches);
