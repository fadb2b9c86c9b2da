import {
  mdiAlert,
  mdiCrosshairsQuestion,
  mdiMapMarkerPath,
  mdiVolumeOff,
} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Banner from '@/components/Banner';
import NeedsLocationBanner from '@/components/routes/NeedsLocationBanner';
import ParkingBanner from '@/components/routes/ParkingBanner';
import {WARNING_ICONS} from '@/constant/routeIcons';
import {getWarningTone} from '@/models/routeWarnings';

import {
  isLiveAtom,
  isOffRouteAtom,
  isSpeechAvailableAtom,
  rerouteStatusAtom,
  routeAtom,
  signalAtom,
  upcomingWarningAtom,
  upcomingWarningTextAtom,
  wayToRouteAtom,
} from '../atoms';
import NewHazardsBanner from '../components/NewHazardsBanner';

function LocationBanner() {
  const {t} = useTranslation();
  const isLive = useAtomValue(isLiveAtom);
  const signal = useAtomValue(signalAtom);
  if (!isLive) {
    return <NeedsLocationBanner isAnnounced={false} />;
  }
  return signal === 'good' ? null : (
    <Banner
      tone={signal === 'lost' ? 'negative' : 'caution'}
      icon={mdiCrosshairsQuestion}
      message={t(`guidance.signal.${signal}`)}
      isAnnounced={false}
    />
  );
}

function RerouteBanner() {
  const {t} = useTranslation();
  const status = useAtomValue(rerouteStatusAtom);
  return status === 'idle' ? null : (
    <Banner
      tone={status === 'pending' ? 'brand' : 'negative'}
      icon={status === 'pending' ? mdiMapMarkerPath : mdiAlert}
      message={t(`guidance.reroute.${status}`)}
      isAnnounced={false}
    />
  );
}

function OriginGapBanner() {
  const wayToRoute = useAtomValue(wayToRouteAtom);
  const isOffRoute = useAtomValue(isOffRouteAtom);
  return wayToRoute && !isOffRoute ? (
    <Banner
      tone="caution"
      icon={mdiMapMarkerPath}
      message={wayToRoute}
      isAnnounced={false}
    />
  ) : null;
}

function WarningBanner() {
  const warning = useAtomValue(upcomingWarningAtom);
  const text = useAtomValue(upcomingWarningTextAtom);
  return warning && text ? (
    <Banner
      tone={getWarningTone(warning)}
      icon={WARNING_ICONS[warning.type]}
      message={text}
      isAnnounced={false}
    />
  ) : null;
}

function SpeechBanner() {
  const {t} = useTranslation();
  return useAtomValue(isSpeechAvailableAtom) ? null : (
    <Banner
      tone="caution"
      icon={mdiVolumeOff}
      message={t('guidance.speechUnavailable')}
      detail={t('guidance.vibrationKey')}
      isAnnounced={false}
    />
  );
}

/** No banner announces itself, because the trip's one queue says the same. */
export default function StatusSection() {
  const route = useAtomValue(routeAtom);

  return (
    <View className="gap-2 px-3 pt-2">
      <WarningBanner />
      <NewHazardsBanner />
      <LocationBanner />
      <RerouteBanner />
      <OriginGapBanner />
      <ParkingBanner route={route} isAnnounced={false} />
      <SpeechBanner />
    </View>
  );
}
