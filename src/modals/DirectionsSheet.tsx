import type {Route} from '@evenway/contract';
import {useTranslation} from 'react-i18next';

import RouteRow from '@/components/routes/RouteRow';
import WarningRow from '@/components/routes/WarningRow';
import {MANEUVER_ICONS} from '@/constant/routeIcons';
import {measureRoute} from '@/guidance';
import {useLanguage} from '@/hooks/useLanguage';
import {formatSpokenDistance} from '@/utils/format';
import {getItemAt} from '@/utils/getItemAt';

import Sheet, {type SheetProps} from './Sheet';

/** The server rounds a warning's distance, so it can fall just short of its step's. */
const WARNING_ORDER_OFFSET_M = 1;

interface DirectionListProps {
  route: Route;
  firstStepIndex?: number;
}

/** The steps and the warnings, in the order in which the user meets them. */
function DirectionList({route, firstStepIndex = 0}: DirectionListProps) {
  const language = useLanguage();
  const {steps, warnings} = measureRoute(route);
  const startM = getItemAt(steps, firstStepIndex).distanceAlongM;

  const stepRows = steps.map((step, index) => ({
    // A warning about the entrance precedes the arrival.
    alongM: index === steps.length - 1 ? Infinity : step.distanceAlongM,
    element: (
      <RouteRow
        key={`step-${index}`}
        icon={MANEUVER_ICONS[step.maneuver]}
        tone="brand"
        title={step.instruction}
        caption={
          step.distanceM >= 1
            ? formatSpokenDistance(step.distanceM, language)
            : undefined
        }
      />
    ),
  }));
  const warningRows = warnings.map((warning, index) => ({
    alongM: warning.distanceAlongM + WARNING_ORDER_OFFSET_M,
    element: <WarningRow key={`warning-${index}`} warning={warning} />,
  }));
  return [...stepRows, ...warningRows]
    .filter(({alongM}) => alongM >= startM)
    .sort((a, b) => a.alongM - b.alongM)
    .map(({element}) => element);
}

export default function DirectionsSheet({
  isVisible,
  onClose,
  ...listProps
}: DirectionListProps & Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const {t} = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('route.directions')}
      onClose={onClose}>
      <DirectionList {...listProps} />
    </Sheet>
  );
}
