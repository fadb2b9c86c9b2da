import {getDistanceM, type LatLon} from '@evenway/contract';
import {basename} from 'node:path';

import type {LocalizedText} from '../../catalogue/records';
import {getLocalizedName} from '../osm/names';
import {findMinimum, groupBy} from './collections';
import type {Feature} from './features';

function findSettlementName(
  features: readonly Feature[],
  rank: string,
  centre: LatLon,
) {
  return findMinimum(
    features.filter(({tags, name}) => tags.place === rank && name),
    feature => getDistanceM(centre, feature.shape.position),
  )?.name;
}

function findAddressCity(features: readonly Feature[]) {
  const groups = groupBy(features, feature => feature.tags['addr:city']);
  groups.delete(undefined);
  const [name] = findMinimum(groups, ([, group]) => -group.length) ?? [];
  return getLocalizedName({name});
}

/** Turns `hong-kong-latest.osm.pbf` into `Hong Kong`. */
function formatFileName(filePath: string): LocalizedText {
  const name = basename(filePath)
    .replace(/(?:-latest)?(?:\.\w+)+$/, '')
    .replace(/[-_]+/g, ' ')
    .replace(/(?<=^| )\w/g, letter => letter.toUpperCase());
  return {zh: name, en: name};
}

/** Tries the nearest city, the nearest town, the commonest `addr:city`, then the file name. */
export function inferCityName(
  features: readonly Feature[],
  centre: LatLon,
  filePath: string,
): LocalizedText {
  return (
    findSettlementName(features, 'city', centre) ??
    findSettlementName(features, 'town', centre) ??
    findAddressCity(features) ??
    formatFileName(filePath)
  );
}
