import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeLocation} from '../../../../test/support/fakeServices';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {failWrites} from '../../../../test/support/testStore';
import {createReport, readCollection} from '../../../../test/support/userData';
import {
  emitMapEvent,
  enterText,
  fillRequiredFields,
  openNewReport,
  POSITION,
  renderNewReport,
  renderReportEdit,
} from './formActions';

const getPin = () => screen.getByTestId('map').props.draggablePin;

describe('fields', () => {
  test('asks only for the attributes that fit the category', async () => {
    await renderNewReport();

    await pressControl('radio', 'Ramp');

    expect(screen.getByLabelText('Slope (%)')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Door width (cm)')).toBeNull();
  });

  test('shows an error and keeps what was typed', async () => {
    await renderNewReport();
    await fillRequiredFields();
    await enterText('Slope (%)', 'steep');

    await pressControl('button', 'Save report');

    expect(screen.getByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Slope (%)')).toHaveDisplayValue('steep');
  });

  test('announces the first error', async () => {
    const {screenReader} = await renderNewReport();

    await pressControl('button', 'Save report');

    expect(screenReader.announce).toHaveBeenLastCalledWith(
      'Not saved. Category: Choose a category.',
    );
  });
});

describe('position', () => {
  test.each([
    ['an accurate fix', {}, POSITION],
    ['an inaccurate fix', {accuracyM: 800}, undefined],
    ['an old fix', {timestamp: 0}, undefined],
    ['a fix outside the city', {lat: 50}, undefined],
  ])('starts from %s only if it is usable', async (_, fix, expectedPin) => {
    const {location} = await renderApp();
    await act(async () => location.emitFix({...POSITION, ...fix}));

    await openNewReport();

    expect(getPin()).toEqual(expectedPin);
  });

  test.each(['onPress', 'onPinDragEnd'])('moves with %s', async handlerName => {
    await renderNewReport();

    await emitMapEvent(handlerName, POSITION);

    expect(getPin()).toEqual(POSITION);
  });

  test('is refused at once outside the city', async () => {
    await renderNewReport();

    await emitMapEvent('onPress', {lat: 50, lon: 6});

    expect(
      screen.getByText('Choose a position inside Fixture City.'),
    ).toBeOnTheScreen();
  });

  test('waits for a fix after "Use my location"', async () => {
    const {location} = await renderNewReport();
    await pressControl('button', 'Use my location');

    await act(async () => location.emitFix(POSITION));

    expect(getPin()).toEqual(POSITION);
  });

  test('warns of an inaccurate fix', async () => {
    const {location} = await renderNewReport();
    await act(async () => location.emitFix({...POSITION, accuracyM: 120}));

    await pressControl('button', 'Use my location');

    expect(screen.getByText(/may be off by 120 m/)).toBeOnTheScreen();
  });

  test('stops waiting for a fix after the timeout', async () => {
    await renderNewReport();
    await pressControl('button', 'Use my location');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText(/Could not find you/)).toBeOnTheScreen();
  });

  test('explains a refused location permission', async () => {
    await renderNewReport({location: createFakeLocation('denied')});

    await pressControl('button', 'Use my location');

    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores the parsed fields', async () => {
    const {storage} = await renderNewReport();
    await fillRequiredFields();
    await enterText('Slope (%)', '８，５％');

    await pressControl('button', 'Save report');

    expect(readCollection(storage, 'reports')).toMatchObject([
      {
        ...POSITION,
        facilityId: null,
        category: 'ramp',
        name: 'Library ramp',
        status: 'unknown',
        attributes: {slopePercent: 8.5},
        state: 'saved',
      },
    ]);
  });

  test('opens the detail of the new facility', async () => {
    await renderNewReport();
    await fillRequiredFields();

    await pressControl('button', 'Save report');

    expect(
      screen.getByRole('heading', {name: 'Your report'}),
    ).toBeOnTheScreen();
  });

  test('returns to the detail after a double tap on Save', async () => {
    await renderReportEdit(createReport());
    await enterText('Note', 'Handrail on the left');
    const saveButton = screen.getByRole('button', {name: 'Save report'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(screen.getByText('Handrail on the left')).toBeOnTheScreen();
  });

  test('keeps the form open after a failed write', async () => {
    const {storage} = await renderNewReport();
    await fillRequiredFields();
    failWrites(storage);

    await pressControl('button', 'Save report');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Library ramp');
  });
});
