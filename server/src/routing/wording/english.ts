import {type CrossingAids, getPavingSummary} from '../maneuvers/crossingAids';
import type {Turn} from '../maneuvers/turns';
import type {HazardDetails, Phrasebook} from './phrasebook';

const TURNS: Record<Turn, string> = {
  keep_left: 'Keep left',
  keep_right: 'Keep right',
  slight_left: 'Bear left',
  slight_right: 'Bear right',
  left: 'Turn left',
  right: 'Turn right',
  sharp_left: 'Turn sharp left',
  sharp_right: 'Turn sharp right',
  u_turn: 'Make a U-turn',
};

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
];

const CONTROLS = {
  signals: 'traffic lights',
  marked: 'road markings',
  none: 'no traffic lights',
};

const SOUNDS = {
  available: 'an audible signal',
  missing: 'no audible signal',
  closed: 'an audible signal that is out of service',
};

const TACTILE_PAVINGS = {
  available: 'tactile paving',
  partial: 'only partial tactile paving',
  missing: 'no tactile paving',
  closed: 'tactile paving that is out of service',
};

const TARGETS = {
  destination: 'Your destination',
  entrance: 'The entrance',
  accessible_entrance: 'The accessible entrance',
  parking: 'The accessible parking',
};

const TARGET_DIRECTIONS = {
  left: 'on the left',
  right: 'on the right',
  ahead: 'straight ahead',
  behind: 'behind you',
};

function lowerInitial(clause: string): string {
  return String.fromCharCode(clause.charCodeAt(0) | 32) + clause.slice(1);
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatList(items: string[]): string {
  let list = items[0];
  for (let index = 1; index < items.length; index++) {
    list += (index < items.length - 1 ? ', ' : ' and ') + items[index];
  }
  return list;
}

function formatDirection(isUphill: boolean | null, suffix = ''): string {
  if (isUphill === null) {
    return '';
  }
  return (isUphill ? ' up' : ' down') + suffix;
}

function formatExtent({lengthM}: HazardDetails): string {
  return lengthM > 0 ? ` for ${formatCount(lengthM, 'metre')}` : '';
}

function describeEstimatedSlope(details: HazardDetails): string {
  return `An estimated slope of up to ${details.size}%${formatExtent(details)}`;
}

function isNegative(phrase: string): boolean {
  return phrase.startsWith('no ');
}

/** Lists what is missing last, since "no audible signal and tactile paving" is ambiguous. */
function listAids(aids: CrossingAids): string[] {
  const {control, sound} = aids;
  const tactilePaving = getPavingSummary(aids);
  if (!control && !sound && !tactilePaving) {
    return [];
  }
  const phrases = [
    control && CONTROLS[control],
    sound && SOUNDS[sound],
    tactilePaving && TACTILE_PAVINGS[tactilePaving],
  ].filter(aid => aid !== null);
  return phrases.length > 1
    ? phrases.sort(
        (first, second) =>
          Number(isNegative(first)) - Number(isNegative(second)),
      )
    : phrases;
}

export const ENGLISH: Phrasebook = {
  wayNouns: {
    path: 'the path',
    pavement: 'the pavement',
    footbridge: 'the footbridge',
    underpass: 'the underpass',
    corridor: 'the corridor',
    square: 'the pedestrian area',
    platform: 'the platform',
    road: 'the road',
  },
  compassPoints: [
    'north',
    'north-east',
    'east',
    'south-east',
    'south',
    'south-west',
    'west',
    'north-west',
  ],
  tactileChanges: {
    tactile_start: ', where tactile paving starts',
    tactile_end: ', where the tactile paving ends',
  },
  hazards: {
    escalator: ({isUphill}) => `An escalator${formatDirection(isUphill)}`,
    steps: ({size, isUphill}) =>
      (size === null ? 'Steps' : formatCount(size, 'step')) +
      formatDirection(isUphill),
    stile: () => 'A stile',
    turnstile: () => 'A turnstile',
    barrier: () => 'A barrier across the path',
    no_wheelchair: details =>
      `Marked as not wheelchair accessible${formatExtent(details)}`,
    closed_entrance: () => 'The entrance is closed or under repair',
    inaccessible_entrance: () => 'The entrance is not wheelchair accessible',
    narrow: details => `Only ${details.size} cm wide${formatExtent(details)}`,
    kerb: ({size}) => `A kerb about ${size} cm high`,
    slope: details =>
      (details.size === null
        ? 'A steep slope'
        : `A slope of ${details.size}%`) +
      formatDirection(details.isUphill, 'hill') +
      formatExtent(details),
    estimated_slope: describeEstimatedSlope,
    coarse_slope: describeEstimatedSlope,
    rough: details => `Rough or loose ground${formatExtent(details)}`,
    moving_walkway: details => `A moving walkway${formatExtent(details)}`,
    road_tunnel: details =>
      `A road tunnel with traffic${formatExtent(details)}`,
    no_pavement: details =>
      `A main road with no pavement${formatExtent(details)}`,
    unknown_surface: details =>
      `The surface is unknown${formatExtent(details)}`,
    unmapped_gap: ({size}) =>
      `The map shows no open path for the ${size} metres at this end of the route`,
  },
  describeDeparture: (compassPoint, way, mustTurnRound) =>
    `${mustTurnRound ? 'Turn around and head' : 'Head'} ${compassPoint} along ${way}`,
  describeTurns([first, second], way, isSameWay) {
    let clause = TURNS[first];
    if (second) {
      clause += `, then ${lowerInitial(TURNS[second])}${second === first ? ' again' : ''}`;
    }
    return way
      ? `${clause} ${isSameWay ? 'to stay on' : 'onto'} ${way}`
      : clause;
  },
  describeExitTurn: (turn, way, isCrossedStreet) =>
    way
      ? `${TURNS[turn]} ${isCrossedStreet ? 'along it' : `onto ${way}`}`
      : TURNS[turn],
  describeContinuation: way => `Continue along ${way}`,
  describeRoundabout(exitNumber, way) {
    if (exitNumber === null) {
      return 'Enter the roundabout';
    }
    const ordinal = ORDINALS.at(exitNumber - 1);
    const exit = ordinal ? `the ${ordinal} exit` : `exit ${exitNumber}`;
    return `At the roundabout, take ${exit}${way ? ` onto ${way}` : ''}`;
  },
  describeClimb({type, isUphill, stepCount, isBesideSteps}) {
    const direction = formatDirection(isUphill);
    if (type === 'steps' && stepCount !== null) {
      return `${direction ? `Go${direction}` : 'Take the'} ${formatCount(stepCount, 'step')}`;
    }
    return `Take the ${type}${direction}${type === 'ramp' && isBesideSteps ? ' beside the steps' : ''}`;
  },
  describeLift(level, exit) {
    const floor = level === 0 ? 'ground level' : `level ${level}`;
    return `Take the lift${level === null ? '' : ` to ${floor}`}${exit ? `, then ${lowerInitial(exit)}` : ''}`;
  },
  describeCrossing({obstacle, side}, street) {
    if (side) {
      return `Pass ${street ?? 'a side street'} on your ${side}`;
    }
    return obstacle === 'railway'
      ? 'Cross the tracks'
      : `Cross ${street ?? 'the road'}`;
  },
  describeCrossingAids({isMapped}, aids) {
    const knownAids = listAids(aids);
    if (knownAids.length === 0) {
      return isMapped
        ? '; nothing more is known about the crossing'
        : '; the crossing is not mapped';
    }
    const subject = isMapped
      ? 'the crossing has'
      : 'the crossing is not mapped, but the junction has';
    const caveat =
      aids.control === 'signals' && !aids.sound
        ? ', but may have no audible signal'
        : '';
    return `; ${subject} ${formatList(knownAids)}${isMapped ? caveat : ''}`;
  },
  describeArrival: (target, direction) =>
    direction === 'here'
      ? `Arrive at ${lowerInitial(TARGETS[target])}`
      : `${TARGETS[target]} is ${TARGET_DIRECTIONS[direction]}`,
  describeParking: distanceM =>
    distanceM === 0
      ? 'This route ends at the accessible parking at your destination.'
      : `This route ends at accessible parking, ${formatCount(distanceM, 'metre')} from your destination.`,
  describeMissingParking: radiusM =>
    `No usable accessible parking is known within ${radiusM} metres of your destination.`,
  joinActions: clauses =>
    clauses.length === 1
      ? clauses[0]
      : formatList(
          clauses.map((clause, index) =>
            index === 0 ? clause : lowerInitial(clause),
          ),
        ),
};
