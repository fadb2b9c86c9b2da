import type {TripRules} from '../costs/tripRules';
import type {FacilityState} from '../facilities/FacilityStates';
import {getEdge, getNodeAttributes} from '../graph/streetGraph';
import type {CrossingControl} from '../tags/crossing';
import type {NodeAttributes} from '../tags/nodeAttributes';
import type {WayAttributes} from '../tags/wayAttributes';
import {type Crossing, getCrossingLegs} from './crossing';
import type {Leg} from './routeLine';

/** Null means that the data is silent. */
type AidState = 'available' | 'missing' | 'closed' | null;

export interface CrossingAids {
  control: CrossingControl | null;
  sound: AidState;
  tactilePaving: AidState;
  /** Whether a kerb or another part is known to lack tactile paving. */
  hasUnpavedPart: boolean;
}

const CONTROLS_BY_PRIORITY = [null, 'none', 'marked', 'signals'];

/** A closed facility outranks one in service, which outranks a tag that says there is none. */
function combineAids(
  state: AidState,
  facility: FacilityState,
  isTagged: boolean | null,
): AidState {
  if (state === 'closed' || facility === 'absent') {
    return state ?? (isTagged === false ? 'missing' : null);
  }
  return facility;
}

function addElement(
  aids: CrossingAids,
  element: NodeAttributes | WayAttributes,
  sound: FacilityState,
  tactilePaving: FacilityState,
): void {
  if (
    element.control &&
    CONTROLS_BY_PRIORITY.indexOf(element.control) >
      CONTROLS_BY_PRIORITY.indexOf(aids.control)
  ) {
    aids.control = element.control;
  }
  aids.sound = combineAids(aids.sound, sound, element.hasSound);
  aids.tactilePaving = combineAids(
    aids.tactilePaving,
    tactilePaving,
    element.hasTactilePaving,
  );
  aids.hasUnpavedPart ||=
    element.hasTactilePaving === false && tactilePaving === 'absent';
}

/** Combines the tags and facilities of a crossing's node, kerbs and ways. */
export function readCrossingAids(
  {streets, facilities}: TripRules,
  {nodes, legIndex, endLegIndex}: Crossing,
  legs: Leg[],
): CrossingAids {
  const aids: CrossingAids = {
    control: null,
    sound: null,
    tactilePaving: null,
    hasUnpavedPart: false,
  };
  for (const node of nodes) {
    addElement(
      aids,
      getNodeAttributes(streets, node),
      facilities.getNodeState(node, 'audible_signal'),
      facilities.getNodeState(node, 'tactile_paving'),
    );
  }
  for (const {arc, way} of getCrossingLegs(legs, legIndex, endLegIndex)) {
    addElement(
      aids,
      way,
      'absent',
      facilities.getPavingState(streets, getEdge(arc)),
    );
  }
  return aids;
}

export function getPavingSummary({
  tactilePaving,
  hasUnpavedPart,
}: CrossingAids): AidState | 'partial' {
  return tactilePaving === 'available' && hasUnpavedPart
    ? 'partial'
    : tactilePaving;
}
