import type {OsmElementType, OsmRelation} from '../../importing/osm/elements';

export interface TurnRestriction {
  /** True for `only_*`, which bans every other continuation. */
  isMandatory: boolean;
  fromWayIds: number[];
  viaNodeId: number | undefined;
  viaWayIds: number[];
  toWayIds: number[];
}

const CAR_EXCEPTION_PATTERN = /\b(motorcar|motor_vehicle)\b/;

function getMemberIds(
  {members}: OsmRelation,
  role: string,
  type: OsmElementType,
): number[] {
  return members
    .filter(member => member.role === role && member.type === type)
    .map(member => member.id);
}

/** Returns null unless `relation` restricts cars. */
export function readTurnRestriction(
  relation: OsmRelation,
): TurnRestriction | null {
  const {tags} = relation;
  const value =
    tags['restriction:motorcar'] ??
    tags['restriction:motor_vehicle'] ??
    tags.restriction;
  if (
    (tags.type !== 'restriction' && tags.type !== 'restriction:motorcar') ||
    !(value?.startsWith('no_') || value?.startsWith('only_')) ||
    CAR_EXCEPTION_PATTERN.test(tags.except ?? '')
  ) {
    return null;
  }
  return {
    isMandatory: value.startsWith('only_'),
    fromWayIds: getMemberIds(relation, 'from', 'way'),
    viaNodeId: getMemberIds(relation, 'via', 'node')[0],
    viaWayIds: getMemberIds(relation, 'via', 'way'),
    toWayIds: getMemberIds(relation, 'to', 'way'),
  };
}
