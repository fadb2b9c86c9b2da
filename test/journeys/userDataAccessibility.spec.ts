import {expect, test} from './support';
import {
  expectNoAxeViolations,
  focusByKeyboard,
  pressByKeyboard,
} from './support/accessibility';
import {choosePhoto, getButton, getTab} from './support/reports';
import {getRow} from './support/search';

const LABELS = {
  en: {
    savedTab: 'Saved',
    meTab: 'Me',
    largeText: 'Large text',
    newReport: 'Report a facility',
    ramp: 'Ramp',
    name: 'Name',
    useMyLocation: 'Use my location',
    choosePhoto: 'Choose photo',
    removePhoto: 'Remove photo 1',
    save: 'Save report',
    edit: 'Edit report',
    back: 'Back',
    deleteRow: /^Delete/,
    limits: /^Wheelchair limits/,
    about: /^About/,
    clearFavorites: /^Clear favourites/,
  },
  zh: {
    savedTab: '收藏',
    meTab: '我的',
    largeText: '大字体',
    newReport: '上报设施',
    ramp: '坡道',
    name: '名称',
    useMyLocation: '使用我的位置',
    choosePhoto: '从相册选择',
    removePhoto: '移除第1张照片',
    save: '保存上报',
    edit: '编辑上报',
    back: '返回',
    deleteRow: /^删除/,
    limits: /^轮椅通行条件/,
    about: /^关于/,
    clearFavorites: /^清空收藏/,
  },
};

async function typeByKeyboard(field, text) {
  await focusByKeyboard(field);
  await field.page().keyboard.type(text);
}

test('a report goes from start to deletion by keyboard, with no map, drag or swipe', async ({
  page,
  app,
}) => {
  const getField = name => page.getByRole('textbox', {name});
  await app.launch({settings: {permission: 'blocked', hasMapTiles: false}});
  await pressByKeyboard(getTab(page, 'Saved'));
  await pressByKeyboard(getButton(page, 'Report a facility'));

  await pressByKeyboard(page.getByRole('radio', {name: 'Ramp'}));
  await pressByKeyboard(getButton(page, 'Save report'));
  await expect(getField('Name')).toBeFocused();
  await page.keyboard.type('Side ramp');
  await pressByKeyboard(getButton(page, 'Choose a place'));
  await typeByKeyboard(page.getByRole('searchbox'), 'library');
  await pressByKeyboard(getRow(page, 'Central Library').first());
  await typeByKeyboard(getField('Slope'), '6');
  await pressByKeyboard(getButton(page, 'Save report'));

  await pressByKeyboard(getButton(page, 'Edit report'));
  await typeByKeyboard(getField('Note'), 'Has a handrail');
  await pressByKeyboard(getButton(page, 'Save report'));
  await pressByKeyboard(getButton(page, 'Withdraw report'));
  await pressByKeyboard(getButton(page, 'Restore report'));
  await expect(page.getByText('Has a handrail')).toBeVisible();

  await pressByKeyboard(getButton(page, 'Back'));
  await pressByKeyboard(getButton(page, 'Delete Side ramp'));
  await expect(page.getByText('Deleted Side ramp')).toBeFocused();
  await expect(page.getByText('No reports yet')).toBeVisible();
});

for (const [language, colorScheme, hasNetwork] of [
  ['en', 'light', true],
  ['zh', 'dark', false],
]) {
  const labels = LABELS[language];
  const connection = hasNetwork ? 'online' : 'offline';

  test.describe(`axe at 320 px with large text: ${language}, ${colorScheme}, ${connection}`, () => {
    test.use({language, colorScheme, viewport: {width: 320, height: 568}});

    test.beforeEach(async ({page, app}) => {
      await app.launch({
        position: {lat: 22.3, lon: 160},
        settings: {hasNetwork},
      });
      await getTab(page, labels.meTab).tap();
      await page.getByRole('switch', {name: labels.largeText}).tap();
    });

    test('finds nothing in Saved or the report form', async ({page}) => {
      await getTab(page, labels.savedTab).tap();
      await expectNoAxeViolations(page);

      await getButton(page, labels.newReport).tap();
      await page.getByRole('radio', {name: labels.ramp}).tap();
      await getButton(page, labels.useMyLocation).tap();
      await choosePhoto(page, () => getButton(page, labels.choosePhoto).tap());
      await expect(getButton(page, labels.removePhoto)).toBeVisible();
      await getButton(page, labels.save).tap();
      await expectNoAxeViolations(page);

      await page.getByRole('textbox', {name: labels.name}).fill('A');
      await getButton(page, labels.save).tap();
      await getButton(page, labels.edit).scrollIntoViewIfNeeded();
      await expectNoAxeViolations(page);

      await getButton(page, labels.back).tap();
      await expectNoAxeViolations(page);

      await getButton(page, labels.deleteRow).tap();
      await expectNoAxeViolations(page);
    });

    test('finds nothing in Me or the screens that it opens', async ({page}) => {
      await expectNoAxeViolations(page);

      for (const name of [labels.limits, labels.about]) {
        await getButton(page, name).tap();
        await expectNoAxeViolations(page);
        await getButton(page, labels.back).tap();
      }

      await getButton(page, labels.clearFavorites).tap();
      await expectNoAxeViolations(page);
    });
  });
}
