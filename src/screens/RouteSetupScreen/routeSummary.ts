import type {Language, Route} from '@evenway/contract';
import {mdiCheck} from '@mdi/js';

import {WARNING_ICONS} from '@/constant/routeIcons';
import type {Tone} from '@/constant/tones';
import {i18n} from '@/i18n';
import {getWarningTone} from '@/models/routeWarnings';
import {type formatDistance, joinClauses} from '@/utils/format';

interface RouteBadge {
  label: string;
  tone: Tone;
  icon: string;
}

/** Returns one badge for each type of warning on `route`. */
export function getRouteBadges(route: Route): RouteBadge[] {
  const {mode, warnings} = route;
  if (warnings.length === 0 && mode !== 'driving') {
    const hasUnknownData =
      route.unknownSlopeM > 0 ||
      route.unknownSurfaceM > 0 ||
      route.unknownKerbCount > 0;
    return [
      {
        label: i18n.t('route.noKnownBarriers'),
        // Green would promise a passable route where the data is silent.
        tone: hasUnknownData ? 'neutral' : 'positive',
        icon: mdiCheck,
      },
    ];
  }
  return [...new Set(warnings.map(({type}) => type))].map(type => {
    const count = warnings.filter(warning => warning.type === type).length;
    const label = i18n.t(`route.warningType.${type}`);
    return {
      label: count === 1 ? label : i18n.t('route.warningCount', {label, count}),
      tone: getWarningTone({type}),
      icon: WARNING_ICONS[type],
    };
  });
}

/** Returns "Unknown: slope for 250 m, kerbs at 1 crossing", or null if all is known. */
export function describeUnknownData(
  {mode, unknownSlopeM, unknownSurfaceM, unknownKerbCount}: Route,
  format: typeof formatDistance,
  language: Language,
): string | null {
  const list = joinClauses(
    [
      unknownSlopeM >= 1 &&
        i18n.t('route.unknown.slope', {
          distance: format(unknownSlopeM, language),
        }),
      unknownSurfaceM >= 1 &&
        i18n.t('route.unknown.surface', {
          distance: format(unknownSurfaceM, language),
        }),
      unknownKerbCount > 0 &&
        i18n.t('route.unknown.kerbs', {count: unknownKerbCount}),
    ],
    language,
  );
  return list === '' || mode === 'driving'
    ? null
    : i18n.t('route.unknown.summary', {list});
}

/** Returns "via Harbour Avenue" for the longest named step, or null if none is named. */
export function describeMainStreet({steps}: Route): string | null {
  const [longestStep] = steps
    .filter(({street}) => street !== null)
    .sort((a, b) => b.distanceM - a.distanceM);
  return longestStep?.street
    ? i18n.t('route.via', {street: longestStep.street})
    : null;
}
