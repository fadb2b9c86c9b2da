import {getPavingSummary} from '../maneuvers/crossingAids';
import type {Turn} from '../maneuvers/turns';
import type {HazardDetails, Phrasebook} from './phrasebook';

const TURNS: Record<Turn, string> = {
  keep_left: '靠左',
  keep_right: '靠右',
  slight_left: '向左前方转',
  slight_right: '向右前方转',
  left: '左转',
  right: '右转',
  sharp_left: '向左后方转',
  sharp_right: '向右后方转',
  u_turn: '掉头',
};

const CONTROLS = {
  signals: '有红绿灯',
  marked: '有人行横道线',
  none: '没有红绿灯',
};

const SOUNDS = {
  available: '有过街提示音',
  missing: '没有过街提示音',
  closed: '过街提示音暂停使用',
};

const TACTILE_PAVINGS = {
  available: '有盲道',
  partial: '盲道不完整',
  missing: '没有盲道',
  closed: '盲道暂停使用',
};

const TARGETS = {
  destination: '目的地',
  entrance: '入口',
  accessible_entrance: '无障碍入口',
  parking: '无障碍停车位',
};

const DIRECTIONS = {
  left: '左侧',
  right: '右侧',
  ahead: '正前方',
  behind: '后方',
};

/** Returns 上 or 下 before `suffix`, or nothing if the direction is unknown. */
function formatDirection(isUphill: boolean | null, suffix = ''): string {
  if (isUphill === null) {
    return '';
  }
  return (isUphill ? '上' : '下') + suffix;
}

function formatSteps(stepCount: number | null): string {
  return stepCount === null ? '台阶' : `${stepCount}级台阶`;
}

function formatExtent({lengthM}: HazardDetails): string {
  return lengthM > 0 ? `，长${lengthM}米` : '';
}

function formatLevel(level: number): string {
  if (level === 0) {
    return '地面层';
  }
  return level < 0 ? `地下${-level}层` : `${level}层`;
}

function describeEstimatedSlope(details: HazardDetails): string {
  return `估算坡度最大${details.size}%${formatExtent(details)}`;
}

export const CHINESE: Phrasebook = {
  wayNouns: {
    path: '步道',
    pavement: '人行道',
    footbridge: '人行天桥',
    underpass: '地下通道',
    corridor: '室内通道',
    square: '步行区',
    platform: '站台',
    road: '无名道路',
  },
  compassPoints: ['北', '东北', '东', '东南', '南', '西南', '西', '西北'],
  tactileChanges: {
    tactile_start: '，从这里起有盲道',
    tactile_end: '，盲道到此结束',
  },
  hazards: {
    escalator: ({isUphill}) => `有${formatDirection(isUphill, '行')}自动扶梯`,
    steps: ({size, isUphill}) =>
      (isUphill === null ? '有' : `需要${formatDirection(isUphill)}`) +
      formatSteps(size),
    stile: () => '有需要翻越的栅栏梯',
    turnstile: () => '有旋转闸门',
    barrier: () => '路上有障碍物',
    no_wheelchair: details => `地图标注轮椅无法通行${formatExtent(details)}`,
    closed_entrance: () => '入口已关闭或正在维修',
    inaccessible_entrance: () => '轮椅无法通过该入口',
    narrow: details => `宽度仅${details.size}厘米${formatExtent(details)}`,
    kerb: ({size}) => `路缘高约${size}厘米`,
    slope: details =>
      formatDirection(details.isUphill, '坡，') +
      (details.size === null ? '坡度较陡' : `坡度${details.size}%`) +
      formatExtent(details),
    estimated_slope: describeEstimatedSlope,
    coarse_slope: describeEstimatedSlope,
    rough: details => `路面崎岖或松软${formatExtent(details)}`,
    moving_walkway: details => `途经自动人行道${formatExtent(details)}`,
    road_tunnel: details => `途经行车隧道${formatExtent(details)}`,
    no_pavement: details => `主干道没有人行道${formatExtent(details)}`,
    unknown_surface: details => `路面情况未知${formatExtent(details)}`,
    unmapped_gap: ({size}) => `路线这一端还有${size}米，地图上没有可通行的道路`,
  },
  describeDeparture: (compassPoint, way, mustTurnRound) =>
    `${mustTurnRound ? '掉头，' : ''}沿${way}向${compassPoint}前进`,
  describeTurns([first, second], way, isSameWay) {
    let clause = TURNS[first];
    if (second) {
      clause += `，随即${second === first ? '再' : ''}${TURNS[second]}`;
    }
    if (!way) {
      return clause;
    }
    return isSameWay ? `${clause}，继续沿${way}前进` : `${clause}，进入${way}`;
  },
  describeExitTurn: (turn, way, isCrossedStreet) =>
    way
      ? `然后${TURNS[turn]}，${isCrossedStreet ? '沿该路前进' : `进入${way}`}`
      : `然后${TURNS[turn]}`,
  describeContinuation: way => `沿${way}继续前进`,
  describeRoundabout(exitNumber, way) {
    if (exitNumber === null) {
      return '进入环岛';
    }
    return `进入环岛，从第${exitNumber}个出口${way ? `驶入${way}` : '驶出'}`;
  },
  describeClimb({type, isUphill, stepCount, isBesideSteps}) {
    if (type === 'steps') {
      return (formatDirection(isUphill) || '走') + formatSteps(stepCount);
    }
    const direction = formatDirection(isUphill, '行');
    if (type === 'escalator') {
      return `乘自动扶梯${direction}`;
    }
    return `走${isBesideSteps ? '台阶旁的' : ''}坡道${direction}`;
  },
  describeLift: (level, exit) =>
    `乘电梯${level === null ? '' : `到${formatLevel(level)}`}${exit ? `，出电梯后${exit}` : ''}`,
  describeCrossing({obstacle, side}, street) {
    if (side) {
      return `经过${DIRECTIONS[side]}的${street ?? ''}路口`;
    }
    return obstacle === 'railway' ? '横过轨道' : `横过${street ?? '马路'}`;
  },
  describeCrossingAids({isMapped}, aids) {
    const {control, sound} = aids;
    const tactilePaving = getPavingSummary(aids);
    const facts = [
      isMapped ? null : '地图未标注过街设施',
      control && CONTROLS[control],
      sound && SOUNDS[sound],
      tactilePaving && TACTILE_PAVINGS[tactilePaving],
      isMapped && control === 'signals' && !sound
        ? '不确定有无过街提示音'
        : null,
    ].filter(fact => fact !== null);
    return `；${facts.join('，') || '过街设施情况未知'}`;
  },
  describeArrival: (target, direction) =>
    direction === 'here'
      ? `到达${TARGETS[target]}`
      : `${TARGETS[target]}在${DIRECTIONS[direction]}`,
  describeParking: distanceM =>
    distanceM === 0
      ? '本路线的终点是目的地的无障碍停车位。'
      : `本路线的终点是无障碍停车位，距目的地${distanceM}米。`,
  describeMissingParking: radiusM =>
    `目的地${radiusM}米内没有已知可用的无障碍停车位。`,
  joinActions: clauses => clauses.join('，'),
};
