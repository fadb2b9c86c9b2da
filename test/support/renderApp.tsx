import {act, render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import App from '../../App';
import {createFakeServices} from './fakeServices';

// Real timers from toasts and the query cache would outlive the test.
jest.useFakeTimers();

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Renders the whole app on fake services, and returns those services. */
export async function renderApp(overrides = {}) {
  const services = createFakeServices(overrides);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return services;
}
