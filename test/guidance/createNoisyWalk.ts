import {offsetPoint} from '@evenway/contract';
import {randomNormal} from 'd3-random';

import {getPointAt} from '@/guidance';

const WALKING_SPEED_MPS = 1.1;
const STOP_PROBABILITY = 1 / 200;
const STOP_DURATION_S = 40;
const FINAL_WAIT_S = 120;

/** Per axis: a bias that drifts over about 30 s, plus independent jitter. */
const BIAS_DEVIATION_M = 4;
const BIAS_RETENTION = Math.exp(-1 / 30);
const JITTER_DEVIATION_M = 1;
const JUMP_INTERVAL_S = 97;
const JUMP_M = 45;
const REPORTED_ACCURACY_M = 8;

/** Returns the true distance along the route at each second, with stops and a final wait. */
function createTimeline(distanceM, random) {
  const timeline = [];
  for (let alongM = 0; alongM < distanceM; alongM += WALKING_SPEED_MPS) {
    const durationS = random() < STOP_PROBABILITY ? STOP_DURATION_S : 1;
    timeline.push(...Array(durationS).fill(alongM));
  }
  return [...timeline, ...Array(FINAL_WAIT_S).fill(distanceM)];
}

/** Returns one fix a second. `trueAlongM` is where the walker really is. */
export function createNoisyWalk(route, random) {
  const sampleNormal = randomNormal.source(random)();
  const driftDeviationM = BIAS_DEVIATION_M * Math.sqrt(1 - BIAS_RETENTION ** 2);
  let biasM = [0, 0].map(() => sampleNormal() * BIAS_DEVIATION_M);

  return createTimeline(route.distanceM, random).map((trueAlongM, second) => {
    biasM = biasM.map(
      axisM => axisM * BIAS_RETENTION + sampleNormal() * driftDeviationM,
    );
    const [eastM, northM] = biasM.map(
      axisM => axisM + sampleNormal() * JITTER_DEVIATION_M,
    );
    const jumpM = (second + 1) % JUMP_INTERVAL_S === 0 ? JUMP_M : 0;
    const jumpAngle = random() * 2 * Math.PI;
    return {
      ...offsetPoint(
        getPointAt(route, trueAlongM),
        eastM + jumpM * Math.cos(jumpAngle),
        northM + jumpM * Math.sin(jumpAngle),
      ),
      accuracyM: REPORTED_ACCURACY_M,
      heading: null,
      time: second * 1000,
      trueAlongM,
    };
  });
}
