import {Provider} from 'jotai';

import type {Backend} from '@/services/backend';

import {simulatorStore} from '../simulator/state';
import DeviceSection from './DeviceSection';
import MovementSection from './MovementSection';
import OutputSection from './OutputSection';
import PositionSection from './PositionSection';

export default function SimulatorPanel({backend}: {backend: Backend}) {
  return (
    <Provider store={simulatorStore}>
      <div className="simulator">
        <h1>Simulator</h1>
        <div className="simulator-controls">
          <MovementSection />
          <PositionSection backend={backend} />
          <DeviceSection />
        </div>
        <OutputSection />
      </div>
    </Provider>
  );
}
