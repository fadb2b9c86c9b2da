import {getDistanceM, type LatLon} from '@evenway/contract';
import {mdiCrosshairsGps, mdiCrosshairsQuestion, mdiMagnify} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {locationFixAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Text from '@/components/Text';
import {useLanguage} from '@/hooks/useLanguage';
import {formatDistance, joinFacts} from '@/utils/format';

import FormField from '../components/FormField';
import FormSection from '../components/FormSection';
import PinMap from '../components/PinMap';
import {usePinPosition} from '../hooks/usePinPosition';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** The position in words, for those who cannot see the pin. */
function PositionSummary({position}: {position: LatLon}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const fix = useAtomValue(locationFixAtom);
  const distance = fix && formatDistance(getDistanceM(fix, position), language);
  const coordinates = [position.lat, position.lon]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
    .join(', ');

  return (
    <Text variant="caption" color="content-muted">
      {joinFacts([
        distance && t('report.position.fromUser', {distance}),
        coordinates,
      ])}
    </Text>
  );
}

export default function PositionSection() {
  const {t} = useTranslation();
  const pin = usePinPosition();

  return (
    <FormSection>
      <FormField
        ref={pin.fieldRef}
        label={t('report.field.position')}
        hint={t(`report.position.${pin.position ? 'hint' : 'unsetHint'}`)}
        error={pin.error}>
        <PinMap
          position={pin.position}
          centre={pin.mapCentre}
          onMove={pin.movePin}
        />
        {pin.position ? <PositionSummary position={pin.position} /> : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="neutral"
            className="shrink grow px-2"
            icon={mdiCrosshairsGps}
            label={t(
              `report.position.${pin.isLocating ? 'locating' : 'useMyLocation'}`,
            )}
            aria-busy={pin.isLocating}
            onPress={pin.locateUser}
          />
          <Button
            variant="neutral"
            className="shrink grow px-2"
            icon={mdiMagnify}
            label={t('report.position.choosePlace')}
            onPress={pin.choosePlace}
          />
        </View>
        {pin.notice ? (
          <Banner
            tone="caution"
            icon={mdiCrosshairsQuestion}
            message={pin.notice}
          />
        ) : null}
      </FormField>
    </FormSection>
  );
}
