import {mdiMapMarkerQuestionOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import RouteRow from '@/components/routes/RouteRow';
import WarningRow from '@/components/routes/WarningRow';
import Section from '@/components/Section';
import {useLanguage} from '@/hooks/useLanguage';
import {isNotableGap} from '@/models/routeWarnings';
import {formatSpokenDistance} from '@/utils/format';

import type {RouteOptions} from '../useRouteOptions';

const GAP_NAMES = ['originGapM', 'destinationGapM'] as const;

/** The selected route's warnings, and the stretches at its ends that it does not cover. */
export default function WarningsSection({options}: {options: RouteOptions}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const route = options.selectedRoute;
  if (!route || options.isLoading) {
    return null;
  }

  const gapNames = GAP_NAMES.filter(name => isNotableGap(route[name]));
  if (route.warnings.length === 0 && gapNames.length === 0) {
    return null;
  }
  return (
    <Section title={t('route.warnings')}>
      {route.warnings.map((warning, index) => (
        <WarningRow key={index} warning={warning} />
      ))}
      {gapNames.map(name => (
        <RouteRow
          key={name}
          icon={mdiMapMarkerQuestionOutline}
          tone="neutral"
          title={t(`route.gap.${name}`, {
            distance: formatSpokenDistance(route[name], language),
          })}
        />
      ))}
    </Section>
  );
}
