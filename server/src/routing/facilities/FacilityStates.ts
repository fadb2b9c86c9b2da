import {type FacilityCategory, isOutOfService} from '@evenway/contract';

import type {FacilityRecord} from '../../catalogue/records';
import {getEdgeWay, type StreetGraph} from '../graph/streetGraph';
import {isRoad, type WayAttributes} from '../tags/wayAttributes';
import type {FacilitySites} from './facilitySites';
import {isSurveyOnly} from './locateSite';
import {type Measurements, mergeMeasurements} from './measurements';

export type FacilityState = 'absent' | 'available' | 'closed';

/** One surveyed point is evidence of paving for about a city block, not for a path of any length. */
const PAVING_M_PER_SURVEYED_POINT = 150;

/** Says which facilities are in service, given the ids that a request reports as closed. */
export class FacilityStates {
  private readonly closedIds: ReadonlySet<string>;

  constructor(
    readonly sites: FacilitySites,
    closedIds: readonly string[] = [],
  ) {
    this.closedIds = new Set(
      closedIds.map(id => sites.facilitiesById.get(id)?.id ?? id),
    );
  }

  isClosed({id, status}: FacilityRecord): boolean {
    return isOutOfService(status) || this.closedIds.has(id);
  }

  getEdgeState(edge: number, category: FacilityCategory): FacilityState {
    return this.getState(this.sites.facilitiesByEdge.get(edge), category);
  }

  getNodeState(node: number, category: FacilityCategory): FacilityState {
    return this.getState(this.sites.facilitiesByNode.get(node), category);
  }

  /** Counts only paving that runs along `edge`, not a patch mapped at a kerb or a stop nearby. */
  getPavingState(streets: StreetGraph, edge: number): FacilityState {
    const facilities = this.sites.facilitiesByEdge.get(edge);
    if (!facilities || getEdgeWay(streets, edge).hasTactilePaving) {
      return this.getState(facilities, 'tactile_paving');
    }
    const surveyedPoints = facilities.filter(
      facility =>
        facility.category === 'tactile_paving' && isSurveyOnly(facility),
    );
    const coveredM = surveyedPoints.length * PAVING_M_PER_SURVEYED_POINT;
    return coveredM < streets.edgeLengthsM[edge]
      ? 'absent'
      : this.getState(surveyedPoints, 'tactile_paving');
  }

  /** Applies the measurements of the ramps and lifts on `edge` to those of its tags. */
  getEdgeMeasurements(edge: number, way: WayAttributes): Measurements {
    const facilities = this.sites.facilitiesByEdge.get(edge);
    if (!facilities || isRoad(way)) {
      return way;
    }
    // The `incline` of steps describes the flight, not the ramp beside it.
    const hasSeparateRampSlope =
      way.kind === 'steps' &&
      facilities.some(({attributes}) => attributes.slopePercent !== undefined);
    return mergeMeasurements(
      hasSeparateRampSlope ? {slopePercent: null, widthCm: way.widthCm} : way,
      facilities,
    );
  }

  /** Applies the measurements of the ramps, lifts and doors at `node` to those of its tags. */
  getNodeMeasurements(node: number, tagged: Measurements): Measurements {
    const facilities = this.sites.facilitiesByNode.get(node);
    return facilities ? mergeMeasurements(tagged, facilities) : tagged;
  }

  /** Returns the edges that the request's closures affect. */
  getChangedEdges(): number[] {
    return [...this.closedIds].flatMap(
      id => this.sites.edgesByFacilityId.get(id) ?? [],
    );
  }

  /** Where two records describe one site, a closure wins. */
  private getState(
    facilities: FacilityRecord[] | undefined,
    category: FacilityCategory,
  ): FacilityState {
    let state: FacilityState = 'absent';
    for (let i = 0; facilities && i < facilities.length; i++) {
      if (facilities[i].category === category && state !== 'closed') {
        state = this.isClosed(facilities[i]) ? 'closed' : 'available';
      }
    }
    return state;
  }
}
