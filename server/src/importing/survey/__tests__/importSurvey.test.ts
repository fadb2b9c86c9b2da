import {readFile, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import {
  createTestCity,
  MAP_LIFT_ID,
  TEST_CITY_PATH,
  type TestCity,
} from '../../../__tests__/testCity';
import {createPanoramaImage} from '../../../__tests__/testImages';
import {loadSnapshot} from '../../../snapshot/loadSnapshot';
import {loadSurveyEntries} from '../../../survey/surveyEntries';
import {importCity} from '../../city/importCity';

const NEW_RAMP = 'id,category,name,lat,lon\nr1,ramp,East ramp,31.205,121.405\n';
const LIFT_REPAIR = `id,status\n${MAP_LIFT_ID},under_repair\n`;

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
beforeEach(() => city.database.deleteFrom('survey_entries').execute());
afterAll(() => city.remove());

async function getFacility(id: string) {
  return (await loadSnapshot(city.database)).catalogue.getFacility(id);
}

describe('adding', () => {
  test('a row with a new id adds a facility of unknown status', async () => {
    await city.importSurveyText(NEW_RAMP);

    expect(await getFacility('r1')).toMatchObject({
      category: 'ramp',
      name: {zh: 'East ramp', en: 'East ramp'},
      status: 'unknown',
      lastVerified: null,
    });
  });

  test('an unnamed facility is named after its category', async () => {
    await city.importSurveyText(NEW_RAMP.replace('East ramp', ''));

    expect((await getFacility('r1')).name).toEqual({zh: '坡道', en: 'Ramp'});
  });

  test('a second import of the same file changes nothing', async () => {
    const text = `${NEW_RAMP},lift,,31.206,121.406\n${MAP_LIFT_ID},,Renamed,,\n`;
    await city.importSurveyText(text);
    const entries = await loadSurveyEntries(city.database);

    const summary = await city.importSurveyText(text);

    expect(summary).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
    });
    expect(await loadSurveyEntries(city.database)).toEqual(entries);
  });

  test('warns of a new facility beside a mapped one of its category', async () => {
    const {warnings} = await city.importSurveyText(
      'category,lat,lon\nlift,31.20102,121.401',
    );

    expect(warnings).toEqual([expect.stringContaining(MAP_LIFT_ID)]);
  });

  test('warns of an unknown column', async () => {
    const {warnings} = await city.importSurveyText(
      `id,floor,Surveyor\n${MAP_LIFT_ID},2,Mei`,
    );

    expect(warnings).toEqual([expect.stringContaining('"Surveyor"')]);
  });

  test('replace discards earlier surveys', async () => {
    await city.importSurveyText(NEW_RAMP);

    await city.importSurveyText(LIFT_REPAIR, {replace: true});

    expect(await getFacility('r1')).toBeUndefined();
  });
});

describe('updating', () => {
  test('a row changes only the cells that it fills', async () => {
    const mapLift = await getFacility(MAP_LIFT_ID);

    await city.importSurveyText(LIFT_REPAIR);

    expect(await getFacility(MAP_LIFT_ID)).toEqual({
      ...mapLift,
      status: 'under_repair',
    });
  });

  test('a blank cell keeps the value of an earlier survey', async () => {
    await city.importSurveyText(LIFT_REPAIR);

    await city.importSurveyText(`id,status,floor\n${MAP_LIFT_ID},,2`);

    expect((await getFacility(MAP_LIFT_ID)).status).toBe('under_repair');
  });

  test('of two rows for one facility, the later date wins', async () => {
    await city.importSurveyText(
      `id,status,date\n${MAP_LIFT_ID},closed,2025-02-01\n${MAP_LIFT_ID},open,2025-01-01`,
    );

    expect((await getFacility(MAP_LIFT_ID)).status).toBe('closed');
  });

  test("a problem report from the app keeps the facility's other translation", async () => {
    const feature = {
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [121.401, 31.201]},
      properties: {
        id: MAP_LIFT_ID,
        category: 'lift',
        name: '南门电梯',
        status: 'closed',
        slopePercent: null,
        doorWidthCm: 85,
        floor: null,
        hours: null,
        note: '按钮坏了',
        lastVerified: '2025-03-14',
      },
    };

    await city.importSurveyText(
      JSON.stringify({type: 'FeatureCollection', features: [feature]}),
    );

    expect(await getFacility(MAP_LIFT_ID)).toMatchObject({
      name: {zh: '南门电梯', en: 'South Gate lift'},
      status: 'closed',
      attributes: {doorWidthCm: 85, hours: '06:00-23:00'},
      lastVerified: '2025-03-14',
    });
  });
});

describe('a city re-import', () => {
  async function importEditedCity(editXml: (xml: string) => string) {
    const filePath = path.join(city.directory, 'edited.osm');
    await writeFile(filePath, editXml(await readFile(TEST_CITY_PATH, 'utf8')));
    await importCity(city.database, filePath);
    onTestFinished(() => importCity(city.database, TEST_CITY_PATH));
  }

  test('keeps surveyed values over the new map values', async () => {
    await city.importSurveyText(LIFT_REPAIR);

    await importEditedCity(xml => xml.replace('06:00', '07:00'));

    expect(await getFacility(MAP_LIFT_ID)).toMatchObject({
      status: 'under_repair',
      attributes: {hours: '07:00-23:00'},
    });
  });

  test('follows a facility that the map merges into another', async () => {
    await city.importSurveyText('id,status\nn11-accessible_toilet,closed');

    await importEditedCity(xml =>
      xml.replace(
        /<node id="11".*?<\/node>/s,
        node => node.replace('"11"', '"9"') + node,
      ),
    );

    expect((await getFacility('n9-accessible_toilet')).status).toBe('closed');
  });

  test('keeps a surveyed facility that the map no longer has', async () => {
    await city.importSurveyText(LIFT_REPAIR);

    await importEditedCity(xml => xml.replace('elevator', 'street_lamp'));

    expect((await getFacility(MAP_LIFT_ID)).status).toBe('under_repair');
  });
});

describe('photos', () => {
  function importPhoto(fileName: string) {
    return city.importSurveyText(`id,photos\n${MAP_LIFT_ID},${fileName}`);
  }

  test('are stored phone-sized and without metadata', async () => {
    await createPanoramaImage({width: 2000}).toFile(
      path.join(city.directory, 'lift.jpg'),
    );

    await importPhoto('lift.jpg');

    const [photoPath] = (await getFacility(MAP_LIFT_ID)).photoPaths;
    const image = sharp(path.join(city.config.mediaDirectory, photoPath));
    const {width, exif} = await image.metadata();
    expect({width, exif}).toEqual({width: 1600, exif: undefined});
  });

  test('must be images', async () => {
    await expect(importPhoto('survey.txt')).rejects.toThrow(
      'not a complete JPEG',
    );
  });

  test("must lie in the survey's directory", async () => {
    await symlink(TEST_CITY_PATH, path.join(city.directory, 'link.jpg'));

    await expect(importPhoto('link.jpg')).rejects.toThrow('outside');
  });
});

describe('encodings', () => {
  const gb18030Bytes = Buffer.concat([
    Buffer.from(`id,name\n${MAP_LIFT_ID},`),
    Buffer.from('b5e7ccdd', 'hex'),
  ]);

  test('GB18030 is refused by default', async () => {
    await expect(city.importSurveyText(gb18030Bytes)).rejects.toThrow(
      '--encoding',
    );
  });

  test('GB18030 is read when named', async () => {
    await city.importSurveyText(gb18030Bytes, {encoding: 'gb18030'});

    expect((await getFacility(MAP_LIFT_ID)).name.zh).toBe('电梯');
  });

  test('a byte-order mark is ignored', async () => {
    await city.importSurveyText(`\uFEFF${NEW_RAMP}`);

    expect(await getFacility('r1')).toBeDefined();
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', '', 'is empty'],
    ['a header alone', 'id,status\n', 'contains no facilities'],
    ['an update of an unknown id', `${NEW_RAMP}n999-lift,,Lift,,`, 'Row 3'],
    [
      'undated rows that conflict',
      `${LIFT_REPAIR}${MAP_LIFT_ID},open`,
      'row 2 gives other values',
    ],
  ])(
    '%s leaves earlier surveys whole',
    async (_title, text, expectedMessage) => {
      await city.importSurveyText(LIFT_REPAIR);
      const entries = await loadSurveyEntries(city.database);

      await expect(
        city.importSurveyText(text, {replace: true}),
      ).rejects.toThrow(expectedMessage);

      expect(await loadSurveyEntries(city.database)).toEqual(entries);
    },
  );

  test('an id that an earlier survey gave to another facility', async () => {
    await city.importSurveyText(NEW_RAMP);

    await expect(
      city.importSurveyText('id,category,lat,lon\nr1,toilet,31.209,121.401'),
    ).rejects.toThrow('an earlier survey gave the id "r1" to "East ramp"');
  });
});
