import {act, fireEvent, screen} from '@testing-library/react-native';

import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {encodeCollections} from '../../../../test/support/userData';

export const POSITION = {lat: 22.101, lon: 113.601};

export async function openNewReport() {
  await pressControl('tab', 'Saved');
  await pressControl('button', 'Report a facility');
}

export async function renderNewReport(overrides = {}) {
  const services = await renderApp(overrides);
  await openNewReport();
  return services;
}

export async function renderReportEdit(report) {
  const services = await renderApp({
    storage: createMemoryStorage(encodeCollections({reports: [report]})),
  });
  await pressControl('tab', 'Saved');
  await pressControl('button', new RegExp(`^${report.name}`));
  await pressControl('button', 'Edit report');
  return services;
}

export async function enterText(label, text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function emitMapEvent(handlerName, position) {
  await act(async () => screen.getByTestId('map').props[handlerName](position));
}

export async function fillRequiredFields() {
  await pressControl('radio', 'Ramp');
  await enterText('Name', 'Library ramp');
  await emitMapEvent('onPress', POSITION);
}
