import {offsetPoint} from '@evenway/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';

import fixture from '../../../../test/fixtures/backend.json';
import {
  advanceTime,
  chooseSearchResult,
  getMapProps,
  getMarkerTitles,
  getRowNames,
  moveMap,
} from '../../../../test/support/browsing';
import {
  createFakeLocation,
  createMemoryStorage,
} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  createReport,
  encodeCollections,
  STATION_LIFT,
} from '../../../../test/support/userData';

const CITY_CENTRE = fixture.city.centre;

async function moveUser(location, eastM) {
  const position = offsetPoint(CITY_CENTRE, eastM, 0);
  await act(async () => location.emitFix(position));
  await advanceTime(10);
  return position;
}

async function pressMarker(markerId) {
  fireEvent(screen.getByTestId('map'), 'markerPress', markerId);
  await advanceTime(10);
}

describe('the centre', () => {
  test('is the user', async () => {
    const {location} = await renderApp();

    const position = await moveUser(location, 200);

    expect(getMapProps().ring).toMatchObject({centre: position, radiusM: 500});
  });

  test('is the city centre when location is denied', async () => {
    await renderApp({location: createFakeLocation('denied')});

    expect(
      await screen.findByText('4 facilities within 500 m of the city centre'),
    ).toBeOnTheScreen();
  });

  test('is the city centre, with the reason, for a user outside the city', async () => {
    const {location} = await renderApp();

    await moveUser(location, 50_000);

    expect(getMapProps().ring.centre).toMatchObject(CITY_CENTRE);
    expect(screen.getByText(/You are outside Fixture City/)).toBeOnTheScreen();
  });

  test('moves to a panned map on "Search this area"', async () => {
    await renderApp();
    await moveMap({
      centre: offsetPoint(CITY_CENTRE, 800, 300),
      isUserGesture: true,
    });

    await pressControl('button', 'Search this area');
    await advanceTime(10);

    expect(getMarkerTitles()).toEqual(['Market car park']);
  });

  test('returns to the user on "Locate me"', async () => {
    const {location} = await renderApp();
    const position = await moveUser(location, 200);
    await chooseSearchResult('Old Market');

    await pressControl('button', 'Locate me');

    expect(getMapProps().ring.centre).toMatchObject(position);
  });
});

describe('a GPS fix', () => {
  test('does not move a map that the user has panned', async () => {
    const {location} = await renderApp();
    await moveUser(location, 0);
    await moveMap({isUserGesture: true});
    const {camera} = getMapProps();

    await moveUser(location, 100);

    expect(getMapProps().camera).toBe(camera);
  });

  test("a few metres on changes only the user's marker", async () => {
    const {location} = await renderApp();
    await moveUser(location, 0);
    const previousProps = getMapProps();

    await moveUser(location, 5);

    const changedProps = Object.keys(previousProps).filter(
      name => getMapProps()[name] !== previousProps[name],
    );
    expect(changedProps).toEqual(['userPosition']);
  });
});

test('asks for the location permission on the first launch only', async () => {
  const {location, storage} = await renderApp({
    location: createFakeLocation('denied'),
  });
  screen.unmount();

  await renderApp({location, storage});

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

describe('pins', () => {
  test('open Facility Detail', async () => {
    await renderApp();
    await moveMap();

    await pressMarker('museum-ramp');

    expect(
      screen.getByRole('heading', {name: 'Museum ramp'}),
    ).toBeOnTheScreen();
  });

  test('in a cluster are zoomed to', async () => {
    await renderApp();
    await moveMap({zoom: 15});

    await pressMarker('station-lift/count');

    const [lift, toilet] = fixture.facilities;
    expect(getMapProps().camera.bounds).toEqual({
      west: toilet.lon,
      south: lift.lat,
      east: lift.lon,
      north: toilet.lat,
    });
  });

  test("at one position are listed, the user's reports included", async () => {
    const reports = [
      createReport({lat: STATION_LIFT.lat, lon: STATION_LIFT.lon}),
    ];
    await renderApp({
      storage: createMemoryStorage(encodeCollections({reports})),
    });
    await moveMap();

    await pressMarker(
      getMapProps().markers.find(({image}) => image === 'cluster_1').id,
    );

    expect(
      screen.getByRole('button', {name: /^Station lift/}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /^Library ramp.*User reported/}),
    ).toBeOnTheScreen();
  });

  test('are filtered by several categories', async () => {
    await renderApp();
    await moveMap();

    await pressControl('checkbox', 'Accessible toilet');
    await pressControl('checkbox', 'Ramp');

    expect(getMarkerTitles()).toEqual(['Museum ramp', 'Station toilet']);
  });
});

describe('the list', () => {
  test('has every pin, nearest first', async () => {
    await renderApp();
    await advanceTime(10);

    await pressControl('button', 'Show list');

    expect(getRowNames()).toEqual([
      'Station lift',
      'Station toilet',
      'Museum ramp',
      'Footbridge lift',
    ]);
  });

  test('offers a wider range when it is empty', async () => {
    await renderApp();
    await pressControl('checkbox', 'Accessible parking');
    await pressControl('button', 'Show list');
    await screen.findByText(
      'No accessible facilities found here. Widen the range or report one.',
    );

    await pressControl('button', 'Widen to 1 km');
    await advanceTime(10);

    expect(getRowNames()).toEqual(['Market car park']);
  });
});

test('does not call an area empty on a first launch without a connection', async () => {
  await renderApp({backend: createFixedBackend({failure: 'connection'})});

  expect(
    await screen.findByText('Nothing saved for this area'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/No accessible facilities/)).toBeNull();
});
