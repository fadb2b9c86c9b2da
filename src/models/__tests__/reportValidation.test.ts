import fixture from '../../../test/fixtures/backend.json';
import {createDraft} from '../../../test/support/userData';
import {createReportFormSchema} from '../reportValidation';

const VALID_VALUES = createDraft({
  category: 'ramp',
  position: fixture.city.centre,
}).values;

function parseForm(overrides) {
  return createReportFormSchema(fixture.city).safeParse({
    ...VALID_VALUES,
    ...overrides,
  });
}

function getErrors(overrides) {
  const issues = parseForm(overrides).error?.issues ?? [];
  return Object.fromEntries(issues.map(({path, message}) => [path, message]));
}

test('reports every missing field at once', () => {
  expect(getErrors({category: null, name: ' ', position: null})).toEqual({
    category: 'Choose a category.',
    name: 'Enter a name.',
    position: 'Set where the facility is.',
  });
});

describe('text', () => {
  test.each([
    ['name', 60],
    ['note', 500],
  ])('counts the characters of the %s after trimming', (field, maxLength) => {
    const text = '𠮷'.repeat(maxLength);

    expect(parseForm({[field]: `  ${text}\u3000`}).data[field]).toBe(text);
  });

  test.each([
    ['name', 60],
    ['note', 500],
  ])('refuses a %s of over %d characters', (field, maxLength) => {
    expect(getErrors({[field]: 'a'.repeat(maxLength + 1)})).toEqual({
      [field]: `Use ${maxLength} characters or fewer.`,
    });
  });

  test('puts a pasted name on one line', () => {
    expect(parseForm({name: 'East\r\n\u0000gate'}).data.name).toBe('East gate');
  });

  test('keeps the line breaks of a note', () => {
    expect(parseForm({note: 'Ring.\nWait.'}).data.note).toBe('Ring.\nWait.');
  });
});

describe('measurements', () => {
  test.each([
    ['8,5', 8.5],
    ['8%', 8],
    [' 8.5 % ', 8.5],
    ['８．５％', 8.5],
    ['８，５', 8.5],
    ['8。5', 8.5],
    ['0', 0],
    ['100', 100],
    ['', undefined],
  ])('parses the slope %j', (slopePercent, expected) => {
    const {attributes} = parseForm({slopePercent}).data;

    expect(attributes.slopePercent).toBe(expected);
  });

  test.each(['steep', '%', '-3', '100.1', '1e1', '0x10', '8,5,1', '5°'])(
    'refuses the slope %j',
    slopePercent => {
      expect(getErrors({slopePercent})).toEqual({
        slopePercent: 'Enter a number from 0 to 100.',
      });
    },
  );

  test.each(['90', '90 cm', '９０ＣＭ', '90厘米'])(
    'parses the door width %j',
    doorWidthCm => {
      const {attributes} = parseForm({category: 'lift', doorWidthCm}).data;

      expect(attributes.doorWidthCm).toBe(90);
    },
  );

  test.each(['0.9', '900 mm', '90%', '1001'])(
    'refuses the door width %j',
    doorWidthCm => {
      expect(getErrors({category: 'lift', doorWidthCm})).toEqual({
        doorWidthCm: 'Enter a number from 20 to 1000.',
      });
    },
  );

  test('ignores the attributes that do not fit the category', () => {
    const values = {category: 'lift', slopePercent: 'steep', floor: 'B1'};

    expect(parseForm(values).data.attributes).toEqual({floor: 'B1'});
  });
});

describe('position', () => {
  test('must be inside the city', () => {
    expect(getErrors({position: {lat: 22.128, lon: 113.6}})).toEqual({
      position: 'Choose a position inside Fixture City.',
    });
  });

  test('is accepted before the city has ever loaded', () => {
    const result = createReportFormSchema(undefined).safeParse(VALID_VALUES);

    expect(result.data).toMatchObject(fixture.city.centre);
  });
});
