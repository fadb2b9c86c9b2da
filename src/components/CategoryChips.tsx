import {FACILITY_CATEGORIES} from '@evenway/contract';
import {useAtom} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {filterCategoriesAtom} from '@/atoms/settings';
import {FACILITY_SYMBOLS} from '@/constant/symbols';
import {toggleValue} from '@/models/filters';

import Chip from './Chip';
import ChipRow from './ChipRow';

function CategoryChips({isFloating}: {isFloating?: boolean}) {
  const {t} = useTranslation();
  const [categories, setCategories] = useAtom(filterCategoriesAtom);

  return (
    <ChipRow label={t('map.categories')}>
      {FACILITY_CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          label={t(`map.shortCategory.${category}`)}
          aria-label={t(`common.category.${category}`)}
          icon={FACILITY_SYMBOLS[category]}
          isSelected={categories.includes(category)}
          isFloating={isFloating}
          onPress={() => setCategories(toggleValue(categories, category))}
        />
      ))}
    </ChipRow>
  );
}

export default memo(CategoryChips);
