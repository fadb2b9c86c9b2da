import {mdiCircleSlice8, mdiFlagVariant, mdiSwapVertical} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import BackButton from '@/components/BackButton';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';

import type {EndpointName, Endpoints} from '../useEndpoints';

const ENDPOINT_ICONS = {origin: mdiCircleSlice8, destination: mdiFlagVariant};

function EndpointField({
  name,
  endpoints,
}: {
  name: EndpointName;
  endpoints: Endpoints;
}) {
  const {t} = useTranslation();
  const waypoint = endpoints[name];
  const placeholder = endpoints.hasLocation
    ? t('common.myLocation')
    : t(`route.choose.${name}`);
  const label = waypoint?.name ?? placeholder;

  return (
    <Touchable
      aria-label={t(`route.endpoint.${name}`, {name: label})}
      className="flex-row items-center gap-3 px-3 py-1"
      onPress={() => endpoints.pickEndpoint(name)}>
      <Icon
        path={ENDPOINT_ICONS[name]}
        size={20}
        color={name === 'origin' ? 'brand' : 'content'}
      />
      <Text
        variant="label"
        color={waypoint ? 'content' : 'brand'}
        numberOfLines={2}
        className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

export default function EndpointsSection({endpoints}: {endpoints: Endpoints}) {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-start gap-1 px-2 pt-3">
      <BackButton />
      <View className="flex-1 overflow-hidden rounded-card bg-surface-muted">
        <EndpointField name="origin" endpoints={endpoints} />
        <View className="ml-11 h-px bg-divider" />
        <EndpointField name="destination" endpoints={endpoints} />
      </View>
      <IconButton
        label={t('route.swap')}
        icon={mdiSwapVertical}
        className="self-center"
        onPress={endpoints.swapEndpoints}
      />
    </View>
  );
}
