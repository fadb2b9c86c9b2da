import {FACILITY_CATEGORIES} from '@evenway/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {filterCategoriesAtom} from '@/atoms/settings';
import {FACILITY_SYMBOLS} from '@/constant/symbols';

import ChipRow from './ChipRow';
import FilterChip from './FilterChip';

function CategoryChips({isFloating}: {isFloating?: boolean}) {
  const {t} = useTranslation();

  return (
    <ChipRow label={t('map.categories')}>
      {FACILITY_CATEGORIES.map(category => (
        <FilterChip
          key={category}
          selectionAtom={filterCategoriesAtom}
          value={category}
          label={t(`map.shortCategory.${category}`)}
          aria-label={t(`common.category.${category}`)}
          icon={FACILITY_SYMBOLS[category]}
          isFloating={isFloating}
        />
      ))}
    </ChipRow>
  );
}

export default memo(CategoryChips);
