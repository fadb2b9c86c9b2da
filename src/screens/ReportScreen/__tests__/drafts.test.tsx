import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../test/support/interactions';
import {failWrites} from '../../../../test/support/testStore';
import {createReport, readCollection} from '../../../../test/support/userData';
import {
  enterText,
  fillRequiredFields,
  renderNewReport,
  renderReportEdit,
} from './formActions';

const readDrafts = storage => readCollection(storage, 'reportDrafts');

test('stores a draft as soon as a field changes', async () => {
  const {storage} = await renderNewReport();

  await enterText('Name', 'Lib');

  expect(readDrafts(storage)).toMatchObject([
    {state: 'draft', values: {name: 'Lib'}},
  ]);
});

test('keeps no draft of a form that is back to its initial values', async () => {
  const {storage} = await renderNewReport();
  await enterText('Name', 'Lib');

  await enterText('Name', '');

  expect(readDrafts(storage)).toEqual([]);
});

test('says on leaving that the draft is kept', async () => {
  const {screenReader} = await renderNewReport();
  await enterText('Name', 'Lib');

  await pressControl('button', 'Back');

  expect(screenReader.announce).toHaveBeenCalledWith(
    'Draft kept in My Reports',
  );
});

test('restores invalid text after a restart', async () => {
  const {storage} = await renderNewReport();
  await pressControl('radio', 'Ramp');
  await enterText('Slope (%)', 'about 8');
  screen.unmount();
  await renderNewReport({storage});

  await pressControl('button', 'Continue');

  expect(screen.getByLabelText('Slope (%)')).toHaveDisplayValue('about 8');
});

test('removes the draft when the report is saved', async () => {
  const {storage} = await renderNewReport();
  await fillRequiredFields();

  await pressControl('button', 'Save report');

  expect(readDrafts(storage)).toEqual([]);
});

test('does not alter a report through an unfinished edit', async () => {
  const report = createReport();
  const {storage} = await renderReportEdit(report);

  await enterText('Name', 'Renamed ramp');
  await pressControl('button', 'Back');

  expect(readCollection(storage, 'reports')).toEqual([report]);
});

test('continues an unfinished edit', async () => {
  await renderReportEdit(createReport());
  await enterText('Name', 'Renamed ramp');
  await pressControl('button', 'Back');

  await pressControl('button', 'Edit report');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed ramp');
});

test('discards an edit without removing its report', async () => {
  const report = createReport();
  const {storage} = await renderReportEdit(report);
  await enterText('Name', 'Renamed ramp');

  await pressControl('button', 'Discard draft');
  await pressControl('button', 'Discard');

  expect(readDrafts(storage)).toEqual([]);
  expect(readCollection(storage, 'reports')).toEqual([report]);
});

describe('when the draft cannot be stored', () => {
  async function leaveChangedForm() {
    const {storage} = await renderNewReport();
    failWrites(storage);
    await enterText('Name', 'Lib');
    await pressControl('button', 'Back');
  }

  test('asks before leaving', async () => {
    await leaveChangedForm();

    await pressControl('button', 'Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lib');
  });

  test('leaves once confirmed', async () => {
    await leaveChangedForm();

    await pressControl('button', 'Leave');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });
});
