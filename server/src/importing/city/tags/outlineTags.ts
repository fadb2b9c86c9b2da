import type {OutlineRow} from '../../../catalogue/tables';
import type {OsmTags} from '../../osm/elements';
import {isOneOf} from './access';

const NON_STREETS = [
  'proposed',
  'construction',
  'abandoned',
  'razed',
  'no',
  'elevator',
  'platform',
  'bus_stop',
  'services',
  'rest_area',
  'raceway',
];
const RAILWAYS = [
  'rail',
  'light_rail',
  'subway',
  'tram',
  'monorail',
  'funicular',
  'narrow_gauge',
];
const WATERWAYS = ['river', 'canal', 'stream'];
const WATER_AREAS = ['water', 'reservoir', 'basin', 'riverbank'];
const GREEN_AREAS = [
  'park',
  'garden',
  'pitch',
  'playground',
  'golf_course',
  'grass',
  'forest',
  'wood',
  'scrub',
  'meadow',
  'grassland',
  'village_green',
  'recreation_ground',
  'cemetery',
];

export interface OutlineClass extends Pick<OutlineRow, 'kind' | 'subkind'> {
  /** Whether a closed way is a polygon, not a loop. */
  canBeArea: boolean;
}

export function getOutlineClass(tags: OsmTags): OutlineClass | null {
  const {highway, building, railway, waterway, natural} = tags;
  if (highway && !NON_STREETS.includes(highway)) {
    const canBeArea = tags.area === 'yes' || tags.type === 'multipolygon';
    return {kind: 'street', subkind: highway, canBeArea};
  }
  if (
    isOneOf(tags.tunnel, ['yes', 'culvert']) ||
    tags.location === 'underground'
  ) {
    return null;
  }
  if (natural === 'coastline') {
    return {kind: 'coastline', subkind: natural, canBeArea: false};
  }
  if (building && building !== 'no') {
    return {kind: 'building', subkind: building, canBeArea: true};
  }
  if (railway && RAILWAYS.includes(railway)) {
    return {kind: 'railway', subkind: railway, canBeArea: false};
  }
  if (waterway && WATERWAYS.includes(waterway)) {
    return {kind: 'water', subkind: waterway, canBeArea: false};
  }
  for (const subkind of [natural, waterway, tags.leisure, tags.landuse]) {
    if (subkind && WATER_AREAS.includes(subkind)) {
      return {kind: 'water', subkind, canBeArea: true};
    }
    if (subkind && GREEN_AREAS.includes(subkind)) {
      return {kind: 'park', subkind, canBeArea: true};
    }
  }
  return null;
}
