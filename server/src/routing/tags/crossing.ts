import type {OsmTags} from '../../importing/osm/elements';
import {isSet} from './values';

export type CrossingControl = 'signals' | 'marked' | 'none';

export function readCrossingControl(tags: OsmTags): CrossingControl | null {
  const {crossing} = tags;
  if (
    crossing === 'traffic_signals' ||
    isSet(tags['crossing:signals']) ||
    tags.highway === 'traffic_signals'
  ) {
    return 'signals';
  }
  if (
    crossing === 'marked' ||
    crossing === 'zebra' ||
    tags.crossing_ref === 'zebra' ||
    isSet(tags['crossing:markings'])
  ) {
    return 'marked';
  }
  return crossing === 'uncontrolled' ||
    crossing === 'unmarked' ||
    tags['crossing:signals'] === 'no'
    ? 'none'
    : null;
}

/** `locate` only helps to find the pole; it does not sound the walk phase. */
export function readHasSound(tags: OsmTags): boolean | null {
  switch (tags['traffic_signals:sound']) {
    case 'yes':
    case 'walk':
      return true;
    case 'no':
    case 'locate':
      return false;
    default:
      return null;
  }
}

export function readHasTactilePaving(tags: OsmTags): boolean | null {
  switch (tags.tactile_paving) {
    case 'yes':
    case 'contrasted':
      return true;
    case 'no':
    case 'incorrect':
      return false;
    default:
      return null;
  }
}
