import {mdiCrosshairsGps, mdiMagnify, mdiMapMarkerRadius} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {PickedPlace} from '@/atoms/placePicker';
import Icon from '@/components/Icon';
import RecentSearches from '@/components/search/RecentSearches';
import SearchField from '@/components/search/SearchField';
import SearchResults from '@/components/search/SearchResults';
import ShortcutRow from '@/components/search/ShortcutRow';
import {useSearchText} from '@/components/search/useSearchText';

import SavedChoices from './SavedChoices';

interface SearchPickerProps {
  allowsMyLocation: boolean;
  onPick: (picked: PickedPlace) => void;
  /** Absent while there is no position to centre a map on. */
  onOpenMap?: () => void;
}

export default function SearchPicker({
  allowsMyLocation,
  onPick,
  onOpenMap,
}: SearchPickerProps) {
  const {t} = useTranslation();
  const search = useSearchText();

  return (
    <>
      <SearchField
        search={search}
        leading={
          <View className="pl-2 pr-1">
            <Icon path={mdiMagnify} />
          </View>
        }
      />
      {search.query ? (
        <SearchResults query={search.query} onChoose={onPick} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {allowsMyLocation ? (
            <ShortcutRow
              tone="brand"
              icon={mdiCrosshairsGps}
              label={t('common.myLocation')}
              onPress={() => onPick('my_location')}
            />
          ) : null}
          {onOpenMap ? (
            <ShortcutRow
              tone="brand"
              icon={mdiMapMarkerRadius}
              label={t('search.picker.chooseOnMap')}
              onPress={onOpenMap}
            />
          ) : null}
          <SavedChoices onPick={onPick} />
          <RecentSearches
            onChoosePlace={onPick}
            onChooseQuery={search.submitText}
          />
        </ScrollView>
      )}
    </>
  );
}
