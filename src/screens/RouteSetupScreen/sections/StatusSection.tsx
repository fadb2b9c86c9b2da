import {mdiCrosshairsGps, mdiMapMarkerOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import QueryErrorBanner from '@/components/QueryErrorBanner';
import NeedsLocationBanner from '@/components/routes/NeedsLocationBanner';
import Text from '@/components/Text';
import {RequestRejectedError} from '@/services/backend';

import type {EndpointName, Endpoints} from '../useEndpoints';
import type {RouteOptions} from '../useRouteOptions';

/** An end is outside the city, or no route joins the ends. */
const UNROUTABLE_STATUS = 422;

interface StatusSectionProps {
  endpoints: Endpoints;
  query: RouteOptions['query'];
}

/** Says what stands between the user and a route, and what to do about it. */
export default function StatusSection({endpoints, query}: StatusSectionProps) {
  const {t} = useTranslation();
  const {origin, destination, hasLocation, pickEndpoint} = endpoints;
  const isIncomplete = !origin || !destination;
  const isUnroutable =
    query.error instanceof RequestRejectedError &&
    query.error.status === UNROUTABLE_STATUS &&
    !query.data;
  const nameToPick: EndpointName = destination ? 'origin' : 'destination';

  if (hasLocation && !isIncomplete && !query.error) {
    return null;
  }
  return (
    <View className="gap-3 px-5 pt-4">
      {hasLocation ? null : <NeedsLocationBanner />}
      {hasLocation && isIncomplete ? (
        <Banner
          tone="neutral"
          icon={mdiCrosshairsGps}
          message={t('route.locating')}
        />
      ) : null}
      <QueryErrorBanner query={query} />
      {query.error && query.data && query.isPreviousData ? (
        <Text color="content-muted">{t('route.outdated')}</Text>
      ) : null}
      {isIncomplete ? (
        <Text color="content-muted">{t('route.endpointRequired')}</Text>
      ) : null}
      {isIncomplete || isUnroutable ? (
        <Button
          variant="secondary"
          icon={mdiMapMarkerOutline}
          label={t(`route.choose.${nameToPick}`)}
          onPress={() => pickEndpoint(nameToPick)}
        />
      ) : null}
    </View>
  );
}
