import {
  getArcWay,
  getEdge,
  getFullSpan,
  orientOffsetM,
  type Span,
} from '../graph/streetGraph';
import {type Network, PUBLIC_ZONE} from '../network/network';
import type {LinkWeights} from '../search/searchProblem';
import type {Cuts} from '../snapping/cuts';
import {isRoad} from '../tags/wayAttributes';
import {getLinkTurnCost, getSpanCost} from './linkCosts';
import {getMinCheckedFlag, getSpanSeverity} from './linkFlags';
import type {TripRules} from './tripRules';

/** What is computed once for each traveller, and shared by all requests. */
export interface CostTables {
  network: Network;
  linkCosts: Float32Array;
  linkFlags: Uint8Array;
}

/** The private zones in which a trip may start and end. */
interface TripZones {
  originZones: number[];
  destinationZones: number[];
}

/** Applies one request's limits, closures and cuts on top of the precomputed costs. */
export class TripWeights implements LinkWeights {
  readonly linkCosts: Float32Array;
  private readonly network: Network;
  private readonly linkFlags: Uint8Array;
  private readonly minCheckedFlag: number;
  private readonly hasClosures: boolean;
  private readonly changedEdges: ReadonlySet<number> | null;

  constructor(
    tables: CostTables,
    private readonly rules: TripRules,
    private readonly cuts: Cuts,
    private readonly zones: TripZones,
  ) {
    this.network = tables.network;
    this.linkCosts = tables.linkCosts;
    this.linkFlags = tables.linkFlags;
    this.minCheckedFlag = getMinCheckedFlag(rules.limits);
    const edges = [...rules.facilities.getChangedEdges(), ...cuts.changedEdges];
    this.changedEdges = edges.length > 0 ? new Set(edges) : null;
    this.hasClosures =
      edges.length > 0 || rules.facilities.sites.closedEdges.length > 0;
  }

  needsCheck(link: number): boolean {
    return (
      this.linkFlags[link] >= this.minCheckedFlag ||
      (this.changedEdges !== null &&
        this.changedEdges.has(getEdge(this.network.linkArcs[link])))
    );
  }

  getLinkSeverity(link: number): number {
    return this.canEnterLink(link)
      ? this.getSpanSeverity(this.getLinkSpan(link))
      : Infinity;
  }

  getLinkCost(link: number): number {
    return this.changedEdges === null
      ? this.linkCosts[link]
      : getSpanCost(this.rules, this.getLinkSpan(link)) +
          getLinkTurnCost(this.rules, this.network, link);
  }

  /** Returns Infinity for a span that is closed or cut. */
  getSpanSeverity(span: Span): number {
    return this.hasClosures &&
      span.startM < span.endM &&
      this.isSpanBlocked(span)
      ? Infinity
      : getSpanSeverity(this.rules, span);
  }

  /** Returns whether the trip may pass the node at which `link` starts. */
  canEnterLink(link: number): boolean {
    const {edgeZones, stateArcs, linkSources, linkArcs} = this.network;
    const fromZone = edgeZones[getEdge(stateArcs[linkSources[link]])];
    const toZone = edgeZones[getEdge(linkArcs[link])];
    const mayLeave =
      fromZone === PUBLIC_ZONE || this.zones.originZones.includes(fromZone);
    const mayEnter =
      toZone === PUBLIC_ZONE || this.zones.destinationZones.includes(toZone);
    return (
      (fromZone === toZone || (mayLeave && mayEnter)) &&
      !(this.hasClosures && this.isStartNodeBlocked(linkArcs[link]))
    );
  }

  private getLinkSpan(link: number): Span {
    return getFullSpan(this.rules.streets, this.network.linkArcs[link]);
  }

  private isStartNodeBlocked(arc: number): boolean {
    const {streets, facilities} = this.rules;
    const node = streets.arcStartNodes[arc];
    return (
      this.cuts.nodes.has(node) ||
      facilities.getNodeState(node, 'lift') === 'closed' ||
      (!isRoad(getArcWay(streets, arc)) &&
        (facilities.getNodeState(node, 'ramp') === 'closed' ||
          facilities.getNodeState(node, 'accessible_entrance') === 'closed'))
    );
  }

  private isSpanBlocked({arc, startM, endM}: Span): boolean {
    const {streets, facilities} = this.rules;
    const edge = getEdge(arc);
    const way = getArcWay(streets, arc);
    const isCut = this.cuts.offsetsByEdge.get(edge)?.some(edgeOffsetM => {
      const offsetM = orientOffsetM(streets, arc, edgeOffsetM);
      return startM < offsetM && offsetM < endM;
    });
    // Steps remain when the ramp beside them is closed.
    const isRampOnly = way.kind !== 'steps' && !isRoad(way);
    return (
      isCut ||
      facilities.getEdgeState(edge, 'lift') === 'closed' ||
      (isRampOnly && facilities.getEdgeState(edge, 'ramp') === 'closed')
    );
  }
}
