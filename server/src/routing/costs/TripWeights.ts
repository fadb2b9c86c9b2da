import {
  getArcWay,
  getEdge,
  getFullSpan,
  orientOffsetM,
  type Span,
} from '../graph/streetGraph';
import {PUBLIC_ZONE} from '../network/network';
import type {ShortcutWeights} from '../search/searchProblem';
import type {Cuts} from '../snapping/cuts';
import {isRoad} from '../tags/wayAttributes';
import {getMinCheckedLevel} from './checkLevels';
import {type CostTables, sumShortcutCost} from './costTables';
import {getSpanSeverity} from './severity';
import {getEdgeCost} from './spanCosts';
import type {TripRules} from './tripRules';

/** The private zones in which a trip may start and end. */
interface TripZones {
  originZones: number[];
  destinationZones: number[];
}

/** Applies one request's limits, closures and cuts on top of the precomputed costs. */
export class TripWeights implements ShortcutWeights {
  readonly shortcutCosts: Float32Array;
  private readonly shortcutLevels: Uint8Array;
  private readonly minCheckedLevel: number;
  private readonly hasClosures: boolean;
  private readonly changedEdges: ReadonlySet<number> | null;

  constructor(
    private readonly tables: CostTables,
    private readonly rules: TripRules,
    private readonly cuts: Cuts,
    private readonly zones: TripZones,
  ) {
    this.shortcutCosts = tables.shortcutCosts;
    this.shortcutLevels = tables.shortcutLevels;
    this.minCheckedLevel = getMinCheckedLevel(rules.limits);
    const edges = rules.facilities.getChangedEdges().concat(cuts.changedEdges);
    this.changedEdges = edges.length > 0 ? new Set(edges) : null;
    this.hasClosures =
      edges.length > 0 || rules.facilities.sites.closedEdges.length > 0;
  }

  needsCheck(shortcut: number): boolean {
    return (
      this.shortcutLevels[shortcut] >= this.minCheckedLevel ||
      (this.changedEdges !== null && this.hasChangedEdge(shortcut))
    );
  }

  getShortcutSeverity(shortcut: number): number {
    const {graph, edgeLevels} = this.tables;
    const {shortcutArcOffsets: offsets, shortcutArcs} = graph;
    let previousArc = graph.arrivalArcs[shortcut];
    let severity = 0;
    for (let i = offsets[shortcut]; i < offsets[shortcut + 1]; i++) {
      const arc = shortcutArcs[i];
      if (!this.canPassNode(previousArc, arc)) {
        return Infinity;
      }
      if (
        edgeLevels[getEdge(arc)] >= this.minCheckedLevel ||
        this.changedEdges?.has(getEdge(arc))
      ) {
        severity += this.getSpanSeverity(getFullSpan(this.rules.streets, arc));
      }
      previousArc = arc;
    }
    return severity;
  }

  getShortcutCost(shortcut: number): number {
    const {rules} = this;
    return this.changedEdges === null
      ? this.shortcutCosts[shortcut]
      : sumShortcutCost(rules, this.tables.graph, shortcut, edge =>
          getEdgeCost(rules, edge),
        );
  }

  /** Returns Infinity for a span that is closed or cut. */
  getSpanSeverity(span: Span): number {
    return this.hasClosures &&
      span.startM < span.endM &&
      this.isSpanBlocked(span)
      ? Infinity
      : getSpanSeverity(this.rules, span);
  }

  /** Returns whether the trip may pass the node between `fromArc` and `toArc`. */
  canPassNode(fromArc: number, toArc: number): boolean {
    const {edgeZones} = this.tables.network;
    const fromZone = edgeZones[getEdge(fromArc)];
    const toZone = edgeZones[getEdge(toArc)];
    const mayLeave =
      fromZone === PUBLIC_ZONE || this.zones.originZones.includes(fromZone);
    const mayEnter =
      toZone === PUBLIC_ZONE || this.zones.destinationZones.includes(toZone);
    return (
      (fromZone === toZone || (mayLeave && mayEnter)) &&
      !(this.hasClosures && this.isStartNodeBlocked(toArc))
    );
  }

  private hasChangedEdge(shortcut: number): boolean {
    const {shortcutArcOffsets: offsets, shortcutArcs} = this.tables.graph;
    for (let i = offsets[shortcut]; i < offsets[shortcut + 1]; i++) {
      if (this.changedEdges?.has(getEdge(shortcutArcs[i]))) {
        return true;
      }
    }
    return false;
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
