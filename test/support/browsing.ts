import {getBoundsAround} from '@evenway/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';

import fixture from '../fixtures/backend.json';
import {pressControl} from './interactions';

/** A response can start the next request: city, facilities, then their cache. */
const MAX_REQUEST_CHAIN_LENGTH = 4;

/** Advances the fake timers, then settles the requests that this started. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < MAX_REQUEST_CHAIN_LENGTH; index++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function getMapProps() {
  return screen.getByTestId('map').props;
}

export function getMarkerTitles() {
  return getMapProps()
    .markers.map(({title}) => title)
    .sort();
}

/** Reports a viewport. By default it shows every fixture item as its own pin. */
export async function moveMap({
  centre = fixture.city.centre,
  zoom = 17,
  isUserGesture = false,
} = {}) {
  await advanceTime(10);
  const bounds = getBoundsAround(centre, 1000);
  fireEvent(screen.getByTestId('map'), 'viewportChange', {
    centre,
    bounds,
    zoom,
    isUserGesture,
  });
  await advanceTime(10);
}

/** Returns the names of the rows that state a distance, from top to bottom. */
export function getRowNames() {
  return screen
    .queryAllByRole('button', {name: /, [\d.]+ (kilo)?metres?, /})
    .map(
      row =>
        (row.props['aria-label'] ?? row.props.accessibilityLabel).split(
          ', ',
        )[0],
    );
}

export async function typeSearchText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(250);
}

/** Opens Search from the Map tab and types `text`. */
export async function searchText(text) {
  await pressControl('button', 'Search places and facilities');
  await typeSearchText(text);
}

/** Searches for the place or facility called `name`, and presses its row. */
export async function chooseSearchResult(name) {
  await searchText(name);
  await pressControl('button', new RegExp(`^${name}, `));
  await advanceTime(10);
}
