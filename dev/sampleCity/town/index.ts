import {createNameTags, createNode, type Feature} from '../features';
import {AVENUE} from './avenue';
import {createHouses} from './houses';
import {LANDMARKS} from './landmarks';
import {LANDSCAPE} from './landscape';
import {SHOPS} from './shops';
import {STATION} from './station';
import {STREETS} from './streets';

export const TOWN_NAME_TAGS = createNameTags(
  '柳湾（示例） Willow Bay (sample)',
);

/** Returns every feature of Willow Bay, an invented harbour town. */
export function createTown(): Feature[] {
  const features = [
    createNode([30, 0], {place: 'town', ...TOWN_NAME_TAGS}),
    ...AVENUE,
    ...STREETS,
    ...STATION,
    ...LANDSCAPE,
    ...LANDMARKS,
    ...SHOPS,
  ];
  return [...features, ...createHouses(features)];
}
