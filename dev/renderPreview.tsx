import {lazy} from 'react';
import {createRoot} from 'react-dom/client';

import {i18n} from '@/i18n';
import type {Backend} from '@/services/backend';

import {APP_ONLY_QUERY} from './previewUrls';
import {createBrowserServices} from './services';
import {simulatorControls} from './simulator/controls';
import Workbench from './workbench/Workbench';

import './page.css';

/** Lazy, since a wide window shows only an iframe that loads its own copy. */
const App = lazy(() => import('../App'));

/** Renders the app on `backend` and the browser's stand-ins. */
export async function renderPreview(backend: Backend): Promise<void> {
  window.simulator = simulatorControls;
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });

  const app = <App services={await createBrowserServices(backend)} />;
  const root = createRoot(document.getElementById('root')!, {
    // A crash that a screen's error boundary catches must still fail a journey.
    onCaughtError: error => window.reportError(error),
  });
  root.render(
    window.location.search === APP_ONLY_QUERY ? (
      app
    ) : (
      <Workbench app={app} backend={backend} />
    ),
  );
}
