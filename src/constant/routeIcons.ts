import type {Maneuver, Step, WarningType} from '@evenway/contract';
import {
  mdiAlert,
  mdiArrowBottomLeft,
  mdiArrowBottomRight,
  mdiArrowLeftTop,
  mdiArrowRightTop,
  mdiArrowTopLeft,
  mdiArrowTopRight,
  mdiArrowUDownLeft,
  mdiArrowUp,
  mdiAutorenew,
  mdiDotsGrid,
  mdiElevatorPassenger,
  mdiEscalator,
  mdiFlagVariant,
  mdiHelpCircleOutline,
  mdiNavigation,
  mdiSlopeUphill,
  mdiStairs,
} from '@mdi/js';

const ZEBRA_CROSSING =
  'M5 5h3.4L6.6 19H2zM10.3 5h3.4l.6 14H9.7zM15.6 5H19l3 14h-4.6z';
const KERB = 'M2 19v-4h9V8h11v11z';

export const MANEUVER_ICONS: Record<Maneuver, string> = {
  depart: mdiNavigation,
  continue: mdiArrowUp,
  slight_left: mdiArrowTopLeft,
  left: mdiArrowLeftTop,
  sharp_left: mdiArrowBottomLeft,
  slight_right: mdiArrowTopRight,
  right: mdiArrowRightTop,
  sharp_right: mdiArrowBottomRight,
  u_turn: mdiArrowUDownLeft,
  roundabout: mdiAutorenew,
  crossing: ZEBRA_CROSSING,
  steps: mdiStairs,
  escalator: mdiEscalator,
  ramp: mdiSlopeUphill,
  lift: mdiElevatorPassenger,
  tactile_start: mdiDotsGrid,
  tactile_end: mdiDotsGrid,
  arrive: mdiFlagVariant,
};

/** Returns the icons in order, as an arrow then a zebra for "Turn left and cross". */
export function getStepIcons({maneuver, turnSide}: Step): [string, string?] {
  return turnSide && !maneuver.endsWith(turnSide)
    ? [MANEUVER_ICONS[turnSide], MANEUVER_ICONS[maneuver]]
    : [MANEUVER_ICONS[maneuver]];
}

export const WARNING_ICONS: Record<WarningType, string> = {
  steps: mdiStairs,
  steep_slope: mdiSlopeUphill,
  no_kerb_cut: KERB,
  unknown_surface: mdiHelpCircleOutline,
  obstacle: mdiAlert,
};
