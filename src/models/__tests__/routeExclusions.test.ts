import {MAX_ROUTE_LIST_LENGTH} from '@evenway/contract';

import {
  createProblemReport,
  createReport,
  STATION_LIFT,
} from '../../../test/support/userData';
import {getRouteExclusions} from '../routeExclusions';

function createClosures(category) {
  return Array.from({length: MAX_ROUTE_LIST_LENGTH + 1}, () =>
    createReport({category, status: 'closed'}),
  );
}

test.each(['closed', 'under_repair'])(
  'names a catalogue facility reported %s by its id only',
  status => {
    const report = createProblemReport(STATION_LIFT, {status});

    expect(getRouteExclusions([report])).toEqual({
      closedFacilityIds: [STATION_LIFT.id],
      avoid: [],
    });
  },
);

test.each(['lift', 'ramp'])(
  'avoids the position of a closed %s that the user added',
  category => {
    const report = createReport({category, status: 'closed'});

    expect(getRouteExclusions([report]).avoid).toEqual([
      {lat: report.lat, lon: report.lon},
    ]);
  },
);

test('does not cut the path beside a closed toilet', () => {
  const report = createReport({
    category: 'accessible_toilet',
    status: 'closed',
  });

  expect(getRouteExclusions([report]).avoid).toEqual([]);
});

test.each([{state: 'withdrawn'}, {status: 'open'}, {status: 'unknown'}])(
  'excludes nothing for a report with %j',
  overrides => {
    const report = createProblemReport(STATION_LIFT, overrides);

    expect(getRouteExclusions([report]).closedFacilityIds).toEqual([]);
  },
);

test("stays within the request's limits", () => {
  const {closedFacilityIds, avoid} = getRouteExclusions(createClosures('ramp'));

  expect(closedFacilityIds).toHaveLength(MAX_ROUTE_LIST_LENGTH);
  expect(avoid).toHaveLength(MAX_ROUTE_LIST_LENGTH);
});

test('keeps an old closed lift when newer closures exceed the limit', () => {
  const reports = [
    ...createClosures('accessible_toilet'),
    createProblemReport(STATION_LIFT),
  ];

  expect(getRouteExclusions(reports).closedFacilityIds).toContain(
    STATION_LIFT.id,
  );
});
