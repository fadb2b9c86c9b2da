import type {Place, ServiceType} from '@evenway/contract';

import type {Match} from './distance';
import {passesFilter} from './filters';
import type {AccessFeature} from './placeText';

interface FilteredPlaces {
  matches: Match<Place>[];
  /** The number of places excluded only because their access is unknown. */
  unknownCount: number;
}

/** Only `yes` satisfies a required feature; `limited` and `unknown` do not. */
export function filterPlaces(
  matches: readonly Match<Place>[],
  types: readonly ServiceType[],
  requiredFeatures: readonly AccessFeature[],
): FilteredPlaces {
  const candidates = matches.filter(
    ({item: {serviceType, access}}) =>
      passesFilter(types, serviceType) &&
      requiredFeatures.every(
        feature => access[feature] === 'yes' || access[feature] === 'unknown',
      ),
  );
  const confirmed = candidates.filter(({item}) =>
    requiredFeatures.every(feature => item.access[feature] === 'yes'),
  );
  return {
    matches: confirmed,
    unknownCount: candidates.length - confirmed.length,
  };
}
