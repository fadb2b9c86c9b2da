import {expect, test} from './support';
import {expectNoAxeViolations} from './support/accessibility';

const LABELS = {
  en: {
    search: 'Search places and facilities',
    showList: 'Show list',
    station: 'Willow Bay Station',
    toilet: 'Harbour Avenue public toilet',
    photo: 'Photo 1 of 3',
    nearbyServices: 'Nearby services',
    destination: 'Change the destination',
    chooseOnMap: 'Choose on the map',
    placeRow: /metres, Accessible entrance/,
    back: 'Back',
    retry: 'Retry',
  },
  zh: {
    search: '搜索地点和设施',
    showList: '显示列表',
    station: '柳湾站',
    toilet: '海港大道公共厕所',
    photo: '第1张照片，共3张',
    nearbyServices: '周边服务',
    destination: '更换目的地',
    chooseOnMap: '在地图上选点',
    placeRow: /米，无障碍入口/,
    back: '返回',
    retry: '重试',
  },
};

const getButton = (page, name) => page.getByRole('button', {name}).first();

async function auditScreen(page) {
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expectNoAxeViolations(page);
}

async function pressAndAudit(page, buttonName) {
  await getButton(page, buttonName).click();
  await auditScreen(page);
}

/** Audits the results for `name`, then the screen that its row opens. */
async function chooseAndAudit(page, name, rowPattern = '') {
  const rowName = new RegExp(`^${name}[,，].*${rowPattern}`);
  await page.getByRole('searchbox').fill(name);
  await getButton(page, rowName).waitFor();
  await auditScreen(page);
  await pressAndAudit(page, rowName);
}

for (const [language, labels] of Object.entries(LABELS)) {
  test.describe(`axe in ${language}`, () => {
    test.use({language});

    test('passes Map, Search, the Place sheet, Nearby, place info and the picker', async ({
      page,
      app,
    }) => {
      await app.launch();
      await page.getByRole('radiogroup').waitFor();
      await auditScreen(page);
      await pressAndAudit(page, labels.showList);
      await pressAndAudit(page, labels.search);
      await chooseAndAudit(page, labels.station);
      await pressAndAudit(page, labels.nearbyServices);
      await pressAndAudit(page, labels.placeRow);
      await getButton(page, labels.back).click();
      await pressAndAudit(page, labels.destination);
      await pressAndAudit(page, labels.chooseOnMap);
    });

    test('passes Facility Detail and the photo viewer', async ({page, app}) => {
      await app.launch();
      await getButton(page, labels.search).click();
      await chooseAndAudit(page, labels.toilet, '(Open|开放中)');
      await pressAndAudit(page, labels.photo);
    });

    test('passes the empty and offline states', async ({
      page,
      app,
      simulator,
    }) => {
      await app.launch();
      await getButton(page, labels.search).click();
      await page.getByRole('searchbox').fill('qqqqqq');
      await page.getByText('“qqqqqq”').waitFor();
      await auditScreen(page);

      await simulator.updateSettings({hasNetwork: false});
      await pressAndAudit(page, labels.retry);
      await pressAndAudit(page, labels.back);
      await pressAndAudit(page, labels.showList);
    });
  });
}
