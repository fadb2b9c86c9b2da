import {getMapState} from './mapState';
import {placeUser, stopMovement, strayFromRoute, walkRoute} from './movement';
import {
  outputAtom,
  type OutputKind,
  simulatorStore,
  updateSettings,
} from './state';

/** Returns the texts of one `kind` of output, oldest first. */
function getOutput(kind: OutputKind): string[] {
  return simulatorStore
    .get(outputAtom)
    .filter(entry => entry.kind === kind)
    .map(entry => entry.text);
}

/** The simulator for scripts: journeys and the browser's console. */
export const simulatorControls = {
  updateSettings,
  placeUser,
  walkRoute,
  strayFromRoute,
  stopMovement,
  getOutput,
  getMapState,
};

declare global {
  interface Window {
    simulator: typeof simulatorControls;
  }
}
