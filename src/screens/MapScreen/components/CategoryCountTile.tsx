import {mdiCheckCircle} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {filterCategoriesAtom} from '@/atoms/settings';
import Icon from '@/components/Icon';
import SymbolDisc from '@/components/SymbolDisc';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FACILITY_SYMBOLS} from '@/constant/symbols';
import {useFilterToggle} from '@/hooks/useFilterToggle';
import {useLanguage} from '@/hooks/useLanguage';
import type {CategoryCount} from '@/models/categoryCounts';
import {cn} from '@/utils/cn';
import {
  formatDistance,
  formatSpokenDistance,
  joinClauses,
} from '@/utils/format';

/** A category's count and nearest distance. Pressing it toggles the filter. */
export default function CategoryCountTile({
  category,
  count,
  nearestM,
}: CategoryCount) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isSelected, toggle] = useFilterToggle(filterCategoriesAtom, category);
  const label = t(`map.categoryCount.${category}`, {count});

  function describeNearest(format: typeof formatDistance): string {
    if (nearestM === undefined) {
      return t(count === 0 ? 'map.noneMapped' : 'map.noneInService');
    }
    return nearestM < 1
      ? t('map.onSite')
      : t('map.nearest', {distance: format(nearestM, language)});
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinClauses(
        [label, describeNearest(formatSpokenDistance)],
        language,
      )}
      className={cn(
        'flex-row items-center gap-2 rounded-control border border-divider py-1.5 pl-2 pr-3',
        isSelected && 'border-brand bg-brand-tint',
      )}
      onPress={toggle}>
      {isSelected ? (
        <Icon path={mdiCheckCircle} size={28} color="brand" />
      ) : (
        <SymbolDisc symbol={FACILITY_SYMBOLS[category]} size={28} />
      )}
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="content-muted">
          {describeNearest(formatDistance)}
        </Text>
      </View>
    </Touchable>
  );
}
