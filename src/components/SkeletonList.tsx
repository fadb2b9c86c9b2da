import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Grey rows that stand in for a list while it first loads. */
export default function SkeletonList({rowCount = 5}: {rowCount?: number}) {
  const {t} = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-5 py-4">
          <View className="h-11 w-11 rounded-full bg-surface-muted" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded bg-surface-muted" />
            <View className="h-3 w-2/5 rounded bg-surface-muted" />
          </View>
        </View>
      ))}
    </View>
  );
}
