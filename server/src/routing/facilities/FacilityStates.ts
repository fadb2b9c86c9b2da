import {type FacilityCategory, isOutOfService} from '@evenway/contract';

import type {FacilityRecord} from '../../catalogue/records';
import type {WayAttributes} from '../tags/wayAttributes';
import type {FacilitySites} from './facilitySites';
import {isSurveyOnly} from './locateSite';

export type FacilityState = 'absent' | 'available' | 'closed';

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
  getPavingState(edge: number, way: WayAttributes): FacilityState {
    const facilities = this.sites.facilitiesByEdge.get(edge);
    return this.getState(
      way.hasTactilePaving ? facilities : facilities?.filter(isSurveyOnly),
      'tactile_paving',
    );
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
    const matches = facilities?.filter(item => item.category === category);
    if (!matches?.length) {
      return 'absent';
    }
    return matches.some(item => this.isClosed(item)) ? 'closed' : 'available';
  }
}
