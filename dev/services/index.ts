import type {Services} from '@/services';
import type {Backend} from '@/services/backend';

import {recordOutput} from '../simulator/state';
import {dictation} from './dictation';
import FrameWebView from './FrameWebView';
import {location} from './location';
import {applySimulatedNetwork, connectivity} from './network';
import {createPhotoService} from './photos';
import {createScreenReaderService} from './screenReader';
import SimulatedMapView from './SimulatedMapView';
import {speech} from './speech';
import {createBrowserStorage} from './storage';

export async function createBrowserServices(
  backend: Backend,
): Promise<Services> {
  return {
    backend: applySimulatedNetwork(backend),
    storage: createBrowserStorage('storage'),
    cacheStorage: createBrowserStorage('cache'),
    location,
    speech,
    dictation,
    photos: await createPhotoService(),
    connectivity,
    vibration: {vibrate: pattern => recordOutput('vibration', pattern)},
    sharing: {shareText: async ({message}) => recordOutput('share', message)},
    locale: {
      getDeviceLanguage: () =>
        navigator.language.startsWith('zh') ? 'zh' : 'en',
    },
    keepAwake: {
      setKeepAwake: isEnabled =>
        recordOutput('system', `Keep-awake ${isEnabled ? 'on' : 'off'}`),
    },
    background: {
      start: async () => recordOutput('system', 'Background service started'),
      stop: async () => recordOutput('system', 'Background service stopped'),
    },
    screenReader: createScreenReaderService(),
    MapView: SimulatedMapView,
    WebView: FrameWebView,
  };
}
