import {mdiChevronRight, mdiClose} from '@mdi/js';
import {type ReactNode, useState, useSyncExternalStore} from 'react';

import type {Backend} from '@/services/backend';

import {APP_ONLY_QUERY} from '../previewUrls';
import SimulatorPanel from './SimulatorPanel';

// The panel builds on Tailwind's style reset.
import '../../global.css';
import './workbench.css';

const wideWindowQuery = window.matchMedia(
  '(min-width: 860px) and (min-height: 500px)',
);

function subscribeToWindowWidth(listener: () => void) {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

interface WorkbenchProps {
  app: ReactNode;
  backend: Backend;
}

/**
 * In a wide window the app runs in an iframe, which confines its modals and its
 * window dimensions. In a phone-sized window it fills the window itself.
 */
export default function Workbench({app, backend}: WorkbenchProps) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isWideWindow = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches,
  );

  if (isWideWindow) {
    return (
      <main className="workbench">
        <iframe title="Evenway" src={APP_ONLY_QUERY} />
        <SimulatorPanel backend={backend} />
      </main>
    );
  }
  return (
    <>
      {app}
      <div className="workbench-drawer" lang="en">
        <button
          aria-label="Simulator"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}>
          <svg viewBox="0 0 24 24" aria-hidden>
            <path d={isPanelOpen ? mdiClose : mdiChevronRight} />
          </svg>
        </button>
        {isPanelOpen && <SimulatorPanel backend={backend} />}
      </div>
    </>
  );
}
