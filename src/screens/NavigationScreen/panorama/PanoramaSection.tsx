import {mdiImageOffOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import {MODE_ICONS} from '@/constant/symbols';
import {FLOATING_SHADOW} from '@/constant/theme';
import {useServices} from '@/hooks/useServices';

import type {BackdropProps} from '../components/TripLayout';
import TripMapSection from '../sections/TripMapSection';
import PanoramaControls from './PanoramaControls';
import PanoramaCredit from './PanoramaCredit';
import {useStepPanorama} from './useStepPanorama';
import {useViewer} from './useViewer';

const FOOTER_CORNER_RADIUS = 20;

function NoPanoramaNotice() {
  const {t} = useTranslation();

  return (
    <View
      className="min-h-12 shrink flex-row items-center gap-2 rounded-full bg-surface px-4"
      style={FLOATING_SHADOW}>
      <Icon path={mdiImageOffOutline} size={20} color="content-muted" />
      <Text variant="label" className="shrink">
        {t('guidance.panorama.unavailable')}
      </Text>
    </View>
  );
}

/** The viewer stays mounted below the map, so that it can load the next image ahead. */
export default function PanoramaSection(props: BackdropProps) {
  const {t} = useTranslation();
  const {WebView} = useServices();
  const [prefersMap, setPrefersMap] = useState(false);
  const [followsMotion, setFollowsMotion] = useState(false);
  const {panorama, scene, nextImageUrl, ...lookup} = useStepPanorama();
  const viewer = useViewer({scene, nextImageUrl, followsMotion});

  const isLoading = lookup.isLoading || viewer.isLoading;
  const isAvailable = isLoading || viewer.isLoaded;
  const showsMap = prefersMap || !isAvailable;

  return (
    <View className="flex-1">
      <View
        aria-hidden={showsMap}
        className="absolute inset-x-0 top-0"
        style={{bottom: props.padding.bottom - FOOTER_CORNER_RADIUS}}>
        {viewer.webViewProps ? (
          <WebView
            title={t('guidance.panorama.title')}
            {...viewer.webViewProps}
          />
        ) : null}
      </View>
      {showsMap ? (
        <TripMapSection {...props}>
          {isAvailable ? (
            <IconButton
              isFloating
              label={t('guidance.panorama.showPanorama')}
              icon={MODE_ICONS.panorama}
              onPress={() => setPrefersMap(false)}
            />
          ) : (
            <NoPanoramaNotice />
          )}
        </TripMapSection>
      ) : null}
      {!showsMap && isLoading ? (
        <View className="flex-1 justify-center bg-surface-muted">
          <ActivityIndicator
            size="large"
            aria-label={t('guidance.panorama.loading')}
          />
        </View>
      ) : null}
      {!showsMap && panorama && props.showsControls ? (
        <View
          className="absolute inset-x-0 gap-2.5"
          style={{bottom: props.padding.bottom}}>
          <PanoramaControls
            followsMotion={followsMotion}
            onToggleMotion={() => setFollowsMotion(!followsMotion)}
            onShowMap={() => setPrefersMap(true)}
            sendCommand={viewer.sendCommand}
          />
          <PanoramaCredit panorama={panorama} />
        </View>
      ) : null}
    </View>
  );
}
