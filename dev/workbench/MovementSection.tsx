import {useAtomValue} from 'jotai';

import {
  movementElapsedSAtom,
  stopMovement,
  strayFromRoute,
  walkRoute,
} from '../simulator/movement';
import {routeAtom} from '../simulator/state';
import SettingSelect from './SettingSelect';

const SPEED_OPTIONS = [
  {value: 1, label: 'Walking'},
  {value: 4, label: '4× walking'},
  {value: 8, label: '8×, as a car'},
  {value: 20, label: '20× walking'},
  {value: 40, label: '40× walking'},
];

export default function MovementSection() {
  const hasRoute = useAtomValue(routeAtom) !== null;
  const isMoving = useAtomValue(movementElapsedSAtom) !== null;

  return (
    <section>
      <h2>Movement</h2>
      <div className="simulator-row">
        <button
          className="simulator-primary"
          disabled={!hasRoute}
          onClick={() => (isMoving ? stopMovement() : walkRoute())}>
          {isMoving ? 'Stand still' : 'Walk the route'}
        </button>
        <button disabled={!hasRoute} onClick={() => strayFromRoute()}>
          Stray from it
        </button>
      </div>
      {!hasRoute && <p>Plan a route in the app first.</p>}
      <SettingSelect name="speedFactor" label="Speed" options={SPEED_OPTIONS} />
    </section>
  );
}
