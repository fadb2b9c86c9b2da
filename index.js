// @ts-check

import '@/native/randomValues';

import {AppRegistry} from 'react-native';

import {background} from '@/native/background';
import {getApiUrl} from '@/native/config';
import {createConnectivityService} from '@/native/connectivity';
import {createDictationService} from '@/native/dictation';
import {keepAwake} from '@/native/keepAwake';
import {locale} from '@/native/locale';
import {createLocationService} from '@/native/location';
import GoogleMapView from '@/native/map/GoogleMapView';
import {photos} from '@/native/photos';
import SameOriginWebView from '@/native/SameOriginWebView';
import {screenReader} from '@/native/screenReader';
import {sharing} from '@/native/sharing';
import {createSpeechService} from '@/native/speech';
import {createStorage} from '@/native/storage';
import {vibration} from '@/native/vibration';
import {createHttpBackend} from '@/services/httpBackend';

import App from './App';
import appConfig from './app.json';

const speech = createSpeechService();

/** @type {import('@/services').Services} */
const services = {
  backend: createHttpBackend(getApiUrl()),
  storage: createStorage('user'),
  cacheStorage: createStorage('cache'),
  location: createLocationService(),
  speech,
  dictation: createDictationService(speech),
  photos,
  connectivity: createConnectivityService(),
  vibration,
  sharing,
  locale,
  keepAwake,
  background,
  screenReader,
  MapView: GoogleMapView,
  WebView: SameOriginWebView,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
