import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Text from '@/components/Text';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {useLanguage} from '@/hooks/useLanguage';
import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  joinFacts,
} from '@/utils/format';

import {
  destinationAtom,
  isHighContrastAtom,
  remainingDistanceAtom,
  remainingMinutesAtom,
} from '../atoms';

export default function RemainingSummary() {
  const {t} = useTranslation();
  const language = useLanguage();
  const isHighContrast = useAtomValue(isHighContrastAtom);
  const isCompact = useIsCompactHeight();
  const {name} = useAtomValue(destinationAtom);
  const remainingM = useAtomValue(remainingDistanceAtom);
  const duration = formatDuration(
    useAtomValue(remainingMinutesAtom) * 60,
    language,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t('guidance.remainingLabel', {
        distance: formatSpokenDistance(remainingM, language),
        duration,
        name,
      })}
      className={isHighContrast ? 'px-2' : 'flex-1 justify-center'}>
      <Text variant={isCompact ? 'heading' : 'title'}>
        {joinFacts([duration, formatDistance(remainingM, language)])}
      </Text>
      {isHighContrast ? null : (
        <Text color="content-muted" numberOfLines={1}>
          {name}
        </Text>
      )}
    </View>
  );
}
