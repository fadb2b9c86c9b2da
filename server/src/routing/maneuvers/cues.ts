import {getTransport, type TripRules} from '../costs/tripRules';
import {getArcTurnAngle, getEdge} from '../graph/streetGraph';
import {isStairway} from '../tags/wayAttributes';
import type {Feature} from './features';
import {findRunEnd, getRunLengthM, type Leg} from './routeLine';
import {combineTurns, findTurn, MIN_TURN_ANGLE, type Turn} from './turns';

/** What one step of a route says, in no language yet. */
export interface Cue {
  legIndex: number;
  /** None, one, or two in quick succession. */
  turns: Turn[];
  feature: Feature | null;
  /** A turn that follows a short crossing at once. */
  exitTurn: Turn | null;
  tactileChange: 'tactile_start' | 'tactile_end' | null;
  /** The leg that names the way ahead. */
  onto: Leg;
}

/** Two turns this close together are one step. */
const MAX_TURN_GAPS_M = {foot: 12, car: 30};
/** A sidestep this short is not worth a word. */
const MAX_JOG_M = 4;
/** A link this short takes the name of the way that it leads to. */
const MAX_UNNAMED_LINK_M = 20;
/** A new name is announced only if it lasts this far. */
const MIN_NAMED_RUN_M = 40;

/** Returns the first named leg just ahead of leg `index`, or else that leg itself. */
function findNamingLeg(legs: Leg[], index: number): Leg {
  const first = legs[Math.min(index, legs.length - 1)];
  for (
    let next = index + 1;
    first.name === null && next < legs.length;
    next++
  ) {
    const leg = legs[next];
    if (
      leg.startM - first.startM > MAX_UNNAMED_LINK_M ||
      Math.abs(leg.turnAngle) >= MIN_TURN_ANGLE
    ) {
      break;
    }
    if (leg.name !== null) {
      return leg;
    }
  }
  return first;
}

/** Returns the index of the first leg that ends more than a sidestep beyond the start of leg `startIndex`. */
function skipJog(legs: Leg[], startIndex: number): number {
  let index = startIndex;
  while (
    index < legs.length - 1 &&
    getRunLengthM(legs, startIndex, index + 1) <= MAX_JOG_M
  ) {
    index++;
  }
  return index;
}

/** Turns the legs and features of a route into cues, from the departure to the last turn. */
class CueBuilder {
  readonly cues: Cue[] = [];
  private isOnPaving = false;

  constructor(
    private readonly rules: TripRules,
    private readonly legs: Leg[],
  ) {}

  private get lastCue(): Cue {
    return this.cues[this.cues.length - 1];
  }

  build(features: Feature[]): Cue[] {
    const {legs} = this;
    const departureIndex = skipJog(legs, 0);
    this.addCue(0, [], null, departureIndex);
    let featureIndex = 0;
    let lastSilentIndex = departureIndex;
    for (let index = 0; index < legs.length; index++) {
      const turn =
        index > lastSilentIndex
          ? findTurn(this.rules, legs[index - 1], legs[index])
          : null;
      if (turn) {
        this.addTurn(index, turn);
      }
      while (
        featureIndex < features.length &&
        features[featureIndex].legIndex === index
      ) {
        const feature = features[featureIndex++];
        const exitIndex =
          feature.type === 'lift'
            ? skipJog(legs, feature.endLegIndex)
            : feature.endLegIndex;
        this.addFeature(feature, exitIndex);
        // The instruction for a lift or a roundabout also says how to leave it.
        if (feature.type === 'lift' || feature.type === 'roundabout') {
          lastSilentIndex = exitIndex;
        }
      }
      if (this.rules.traveller === 'visually_impaired') {
        this.addTactileChange(index);
      }
      if (index > lastSilentIndex) {
        this.addNameChange(index);
      }
    }
    return this.cues;
  }

  private addCue(
    legIndex: number,
    turns: Turn[],
    feature: Feature | null,
    ontoIndex = legIndex,
  ): void {
    const onto = findNamingLeg(this.legs, ontoIndex);
    this.cues.push({
      legIndex,
      turns,
      feature,
      exitTurn: null,
      tactileChange: null,
      onto,
    });
  }

  /** Returns the distance back to the last cue if that is only a turn, and Infinity otherwise. */
  private getTurnGapM(index: number): number {
    const {legIndex, turns, feature, tactileChange} = this.lastCue;
    return turns.length > 0 && !feature && !tactileChange
      ? this.legs[index].startM - this.legs[legIndex].startM
      : Infinity;
  }

  private addTurn(index: number, turn: Turn): void {
    const {streets, traveller} = this.rules;
    const {legIndex, turns} = this.lastCue;
    const gapM = this.getTurnGapM(index);
    if (turns.length > 1 || gapM > MAX_TURN_GAPS_M[getTransport(traveller)]) {
      this.addSeparateTurn(index, turn);
      return;
    }
    this.cues.pop();
    const angle = getArcTurnAngle(
      streets,
      this.legs[legIndex - 1].arc,
      this.legs[index].arc,
    );
    const combinedTurns = combineTurns(
      turns[0],
      turn,
      angle,
      gapM <= MAX_JOG_M,
    );
    if (combinedTurns.length > 0) {
      this.addCue(legIndex, combinedTurns, null, index);
    }
  }

  private addSeparateTurn(index: number, turn: Turn): void {
    const {legs, rules, lastCue: cue} = this;
    const {feature} = cue;
    if (feature && feature.endLegIndex >= index && !cue.exitTurn) {
      const isShortCrossing =
        feature.type === 'crossing' &&
        getRunLengthM(legs, cue.legIndex, index) <= MAX_TURN_GAPS_M.foot;
      // A visually impaired user needs the whole instruction for the crossing itself.
      if (isShortCrossing && rules.traveller === 'wheelchair') {
        cue.exitTurn = turn;
        cue.onto = findNamingLeg(legs, index);
        return;
      }
      // The turn names the way ahead, so the feature must not.
      cue.onto = legs[feature.legIndex];
    }
    this.addCue(index, [turn], null);
  }

  private addFeature(feature: Feature, exitIndex: number): void {
    const {legIndex, turns} = this.lastCue;
    if (this.getTurnGapM(feature.legIndex) <= MAX_JOG_M) {
      this.cues.pop();
      this.addCue(legIndex, turns, feature, exitIndex);
    } else {
      this.addCue(feature.legIndex, [], feature, exitIndex);
    }
  }

  private addTactileChange(index: number): void {
    const {way, arc} = this.legs[index];
    // On these ways, the tag describes the paving at their ends.
    if (way.kind === 'crossing' || way.kind === 'lift' || isStairway(way)) {
      return;
    }
    const {streets, facilities} = this.rules;
    const isPaved =
      facilities.getPavingState(streets, getEdge(arc)) === 'available';
    if (isPaved === this.isOnPaving) {
      return;
    }
    this.isOnPaving = isPaved;
    if (this.lastCue.legIndex !== index) {
      this.addCue(index, [], null);
    }
    this.lastCue.tactileChange = isPaved ? 'tactile_start' : 'tactile_end';
  }

  private addNameChange(index: number): void {
    const {legs} = this;
    const {name} = legs[index];
    const {legIndex, feature, onto} = this.lastCue;
    if (
      name === null ||
      name.en === onto.name?.en ||
      name.zh === onto.name?.zh ||
      index <= (feature?.endLegIndex ?? legIndex)
    ) {
      return;
    }
    const endIndex = findRunEnd(legs, index, leg => leg.name === name);
    if (getRunLengthM(legs, index, endIndex) >= MIN_NAMED_RUN_M) {
      this.addCue(index, [], null);
    }
  }
}

/** Returns whether `feature` is a side street, or the second carriageway of the road just crossed. */
function isMinorCrossing(feature: Feature, previous: Feature | null): boolean {
  return (
    feature.type === 'crossing' &&
    (feature.obstacle === 'junction' ||
      (previous?.type === 'crossing' &&
        previous.obstacle === feature.obstacle &&
        previous.name === feature.name &&
        previous.endLegIndex >= feature.legIndex))
  );
}

/** The first cue is the departure. The arrival has none. */
export function findCues(
  rules: TripRules,
  legs: Leg[],
  features: Feature[],
): Cue[] {
  const cuedFeatures =
    rules.traveller === 'visually_impaired'
      ? features
      : features.filter(
          (feature, index) =>
            !isMinorCrossing(feature, index > 0 ? features[index - 1] : null),
        );
  return new CueBuilder(rules, legs).build(cuedFeatures);
}
