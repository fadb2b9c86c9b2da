import type {Route} from '@evenway/contract';
import {mdiCheckCircle, mdiCircleOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {useLanguage} from '@/hooks/useLanguage';
import {cn} from '@/utils/cn';
import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  joinClauses,
  joinFacts,
} from '@/utils/format';

import {
  describeMainStreet,
  describeUnknownData,
  getRouteBadges,
} from '../routeSummary';

interface RouteCardProps {
  route: Route;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

export default function RouteCard({
  route,
  index,
  isSelected,
  onPress,
}: RouteCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const duration = formatDuration(route.durationS, language);
  const mainStreet = describeMainStreet(route);
  const badges = getRouteBadges(route);
  const unknownData = describeUnknownData(route, formatDistance, language);
  const label = joinClauses(
    [
      t('route.routeNumber', {number: index + 1}),
      duration,
      formatSpokenDistance(route.distanceM, language),
      mainStreet,
      ...badges.map(badge => badge.label),
      describeUnknownData(route, formatSpokenDistance, language),
    ],
    language,
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      className={cn(
        'flex-row items-center gap-3 rounded-card border-2 py-2.5 pl-4 pr-3',
        isSelected ? 'border-brand' : 'border-surface-pressed',
      )}
      onPress={onPress}>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title" color={isSelected ? 'brand' : 'content'}>
            {duration}
          </Text>
          <Text color="content-muted" className="shrink">
            {joinFacts([formatDistance(route.distanceM, language), mainStreet])}
          </Text>
        </View>
        {badges.length > 0 ? (
          <View className="flex-row flex-wrap gap-1">
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        ) : null}
        {unknownData ? (
          <Text variant="caption" color="content-muted">
            {unknownData}
          </Text>
        ) : null}
      </View>
      <Icon
        path={isSelected ? mdiCheckCircle : mdiCircleOutline}
        color={isSelected ? 'brand' : 'outline'}
      />
    </Touchable>
  );
}
