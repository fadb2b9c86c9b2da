import type {TripRules} from '../costs/tripRules';
import type {FacilityState} from '../facilities/FacilityStates';
import {getEdge, getNodeAttributes} from '../graph/streetGraph';
import type {CrossingControl} from '../tags/crossing';
import {type Crossing, getCrossingLegs} from './crossings';
import type {Leg} from './routeLine';

/** Null means that the data is silent. */
export type AidState = 'available' | 'missing' | 'closed' | null;

export interface CrossingAids {
  control: CrossingControl | null;
  sound: AidState;
  tactilePaving: AidState | 'partial';
}

const CONTROLS_BY_PRIORITY: CrossingControl[] = ['signals', 'marked', 'none'];

function getAidState(
  facilityStates: FacilityState[],
  isTaggedMissing: boolean,
): AidState {
  if (facilityStates.includes('closed')) {
    return 'closed';
  }
  if (facilityStates.includes('available')) {
    return 'available';
  }
  return isTaggedMissing ? 'missing' : null;
}

/** Combines the tags and facilities of a crossing's node, kerbs and ways. */
export function readCrossingAids(
  {streets, facilities}: TripRules,
  crossing: Crossing,
  routeLegs: Leg[],
): CrossingAids {
  const {nodes} = crossing;
  const legs = getCrossingLegs(crossing, routeLegs);
  const points = nodes.map(node => getNodeAttributes(streets, node));
  const elements = [...points, ...legs.map(leg => leg.way)];
  const lacksPaving = elements.some(
    element => element.hasTactilePaving === false,
  );
  const tactilePaving = getAidState(
    [
      ...nodes.map(node => facilities.getNodeState(node, 'tactile_paving')),
      ...legs.map(leg => facilities.getPavingState(getEdge(leg.arc), leg.way)),
    ],
    lacksPaving,
  );
  const sound = getAidState(
    nodes.map(node => facilities.getNodeState(node, 'audible_signal')),
    elements.some(element => element.hasSound === false),
  );
  const control = CONTROLS_BY_PRIORITY.find(candidate =>
    elements.some(element => element.control === candidate),
  );
  return {
    control: sound === 'available' ? 'signals' : (control ?? null),
    sound,
    tactilePaving:
      tactilePaving === 'available' && lacksPaving ? 'partial' : tactilePaving,
  };
}
