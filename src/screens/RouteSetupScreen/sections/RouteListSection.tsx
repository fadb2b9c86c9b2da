import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import HazardsBanner from '@/components/routes/HazardsBanner';
import ParkingBanner from '@/components/routes/ParkingBanner';
import SkeletonList from '@/components/SkeletonList';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import RouteCard from '../components/RouteCard';
import type {RouteOptions} from '../useRouteOptions';

export default function RouteListSection({options}: {options: RouteOptions}) {
  const {t} = useTranslation();
  const {query, routes, selectedRoute, selectRoute} = options;
  useAnnouncement(
    routes && !query.isPreviousData
      ? t('route.routesFound', {count: routes.length})
      : null,
  );

  if (options.isLoading) {
    return <SkeletonList rowCount={2} />;
  }
  if (!routes || !selectedRoute) {
    return null;
  }
  return (
    <View className="gap-3 px-5 pt-4">
      <HazardsBanner route={selectedRoute} />
      <ParkingBanner route={selectedRoute} />
      <View role="radiogroup" aria-label={t('route.routes')} className="gap-2">
        {routes.map((route, index) => (
          <RouteCard
            key={route.id}
            route={route}
            index={index}
            isSelected={route === selectedRoute}
            onPress={() => selectRoute(route)}
          />
        ))}
      </View>
    </View>
  );
}
