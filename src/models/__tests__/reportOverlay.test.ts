import {
  createProblemReport,
  createReport,
  STATION_LIFT,
} from '../../../test/support/userData';
import {applyReport, applyReports, getReportedFacility} from '../reportOverlay';

describe('applyReports', () => {
  test('appends a facility that the user added', () => {
    const report = createReport();

    expect(applyReports([STATION_LIFT], [report])).toMatchObject([
      STATION_LIFT,
      {id: report.id, source: 'user', lastVerified: '2026-06-15'},
    ]);
  });

  test('overlays a problem report without adding a facility', () => {
    const report = createProblemReport(STATION_LIFT);

    expect(applyReports([STATION_LIFT], [report])).toMatchObject([
      {id: STATION_LIFT.id, status: 'closed', source: 'user'},
    ]);
  });

  test('uses the snapshot of a facility that is not in the list', () => {
    const report = createProblemReport(STATION_LIFT);

    expect(applyReports([], [report])).toMatchObject([
      {id: STATION_LIFT.id, address: STATION_LIFT.address},
    ]);
  });

  test('leaves out withdrawn reports', () => {
    const reports = [
      createReport({state: 'withdrawn'}),
      createProblemReport(STATION_LIFT, {state: 'withdrawn'}),
    ];

    expect(applyReports([STATION_LIFT], reports)).toEqual([STATION_LIFT]);
  });

  test('lists a facility once after the operator has imported its report', () => {
    const report = createReport();
    const importedFacility = {...applyReport(report), source: 'catalogue'};

    expect(applyReports([importedFacility], [report])).toHaveLength(1);
  });
});

describe('applyReport', () => {
  test("puts the user's photos before the catalogue's", () => {
    const facility = {...STATION_LIFT, photos: ['survey.jpg']};
    const report = createProblemReport(facility, {photoUris: ['user.jpg']});

    expect(applyReport(report).photos).toEqual(['user.jpg', 'survey.jpg']);
  });

  test('removes an attribute that the user cleared', () => {
    const report = createProblemReport(STATION_LIFT, {attributes: {}});

    expect(applyReport(report).attributes).toEqual({});
  });

  test('keeps an attribute that the form did not ask for', () => {
    const facility = {...STATION_LIFT, attributes: {slopePercent: 2}};
    const report = createProblemReport(facility, {attributes: {}});

    expect(applyReport(report).attributes).toEqual({slopePercent: 2});
  });

  test.each([
    ['2026-06-14', 'open'],
    ['2026-06-16', 'closed'],
  ])(
    'shows a lift verified closed on %s and reported open on 2026-06-15 as %s',
    (lastVerified, expectedStatus) => {
      const report = createProblemReport(STATION_LIFT, {status: 'open'});
      const facility = {...STATION_LIFT, status: 'closed', lastVerified};

      expect(applyReport(report, facility).status).toBe(expectedStatus);
    },
  );
});

describe('getReportedFacility', () => {
  test('reverts an overlaid facility when its report is withdrawn', () => {
    const report = createProblemReport(STATION_LIFT, {state: 'withdrawn'});

    expect(getReportedFacility(applyReport(report), [report])).toEqual(
      STATION_LIFT,
    );
  });

  test('does not repeat the photos of an overlaid facility', () => {
    const report = createProblemReport(STATION_LIFT, {photoUris: ['user.jpg']});

    expect(getReportedFacility(applyReport(report), [report]).photos).toEqual([
      'user.jpg',
    ]);
  });
});
