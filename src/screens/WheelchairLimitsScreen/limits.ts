import {
  DEFAULT_WHEELCHAIR_LIMITS,
  type WheelchairLimits,
} from '@evenway/contract';
import {
  mdiArrowExpandHorizontal,
  mdiArrowExpandVertical,
  mdiSlopeUphill,
} from '@mdi/js';

/** A lowered kerb counts as 3 cm, so a smaller limit would rule out most crossings. */
export const PRESETS = [
  {name: 'standard', limits: DEFAULT_WHEELCHAIR_LIMITS},
  {name: 'manual', limits: {maxSlopePercent: 6, maxKerbCm: 3, minWidthCm: 75}},
  {
    name: 'powered',
    limits: {maxSlopePercent: 10, maxKerbCm: 5, minWidthCm: 85},
  },
] as const satisfies {name: string; limits: WheelchairLimits}[];

export const LIMIT_FIELDS = [
  {
    name: 'maxSlopePercent',
    icon: mdiSlopeUphill,
    range: {min: 1, max: 25, step: 1},
  },
  {
    name: 'maxKerbCm',
    icon: mdiArrowExpandVertical,
    range: {min: 0, max: 15, step: 1},
  },
  {
    name: 'minWidthCm',
    icon: mdiArrowExpandHorizontal,
    range: {min: 50, max: 150, step: 5},
  },
] as const;
