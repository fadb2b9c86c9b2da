import type {ComponentType} from 'react';

import type {Backend} from './backend';
import type {
  BackgroundService,
  ConnectivityService,
  KeepAwakeService,
  LocaleService,
  ScreenReaderService,
  SharingService,
  VibrationService,
} from './device';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {PhotoService} from './photos';
import type {DictationService, SpeechService} from './speech';
import type {KeyValueStorage} from './storage';
import type {WebViewProps} from './webView';

/** Everything that `App` needs from its host. Each entry point supplies its own. */
export interface Services {
  backend: Backend;
  /** The user's own data. */
  storage: KeyValueStorage;
  /** Cached responses. A separate store, so that eviction cannot touch `storage`. */
  cacheStorage: KeyValueStorage;
  location: LocationService;
  speech: SpeechService;
  dictation: DictationService;
  photos: PhotoService;
  connectivity: ConnectivityService;
  vibration: VibrationService;
  sharing: SharingService;
  locale: LocaleService;
  keepAwake: KeepAwakeService;
  background: BackgroundService;
  screenReader: ScreenReaderService;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
}
