import {afterAll, beforeAll, expect, test} from 'vitest';

import {createTestCity, MAP_LIFT_ID} from '../../server/src/__tests__/testCity';
import {startServer} from '../../server/src/http/startServer';
import {exportReports} from '../../src/models/reportExport';
import {createProblemReport, createReport} from '../support/userData';

const POSITION = {lat: 31.2, lon: 121.4};

let city;

beforeAll(async () => {
  city = await createTestCity();
});

afterAll(() => city.remove());

/** Starts a server, so that it has loaded every import so far. */
async function fetchFacility(id) {
  const server = await startServer(city.config);
  try {
    const response = await fetch(`${server.url}/facilities/${id}`);
    return await response.json();
  } finally {
    await server.close();
  }
}

test('imports a facility that the user added', async () => {
  const report = createReport({
    ...POSITION,
    category: 'accessible_toilet',
    name: '东门 "A" 卫生间 🚻',
    attributes: {doorWidthCm: 92.5, floor: 'B1', hours: '08:00–22:00'},
    note: `Ring the bell.\n${'长'.repeat(485)}`,
  });

  const summary = await city.importSurveyText(exportReports([report]));

  expect(summary).toMatchObject({addedCount: 1, warnings: []});
  expect(await fetchFacility(report.id)).toMatchObject({
    ...POSITION,
    category: report.category,
    name: report.name,
    status: report.status,
    attributes: report.attributes,
    lastVerified: '2026-06-15',
  });
});

test('imports a slope of zero', async () => {
  const report = createReport({...POSITION, attributes: {slopePercent: 0}});

  await city.importSurveyText(exportReports([report]));

  const {attributes} = await fetchFacility(report.id);
  expect(attributes).toEqual({slopePercent: 0});
});

test("imports a problem report as an update of the map's facility", async () => {
  const lift = await fetchFacility(MAP_LIFT_ID);
  const report = createProblemReport(lift, {status: 'under_repair'});

  const summary = await city.importSurveyText(exportReports([report]));

  expect(summary).toMatchObject({addedCount: 0, updatedCount: 1});
  expect(await fetchFacility(MAP_LIFT_ID)).toEqual({
    ...lift,
    status: 'under_repair',
    lastVerified: '2026-06-15',
  });
});

test('adds nothing when the same report is shared again', async () => {
  const geoJson = exportReports([createReport(POSITION)]);
  await city.importSurveyText(geoJson);

  const summary = await city.importSurveyText(geoJson);

  expect(summary).toMatchObject({addedCount: 0, unchangedCount: 1});
});
