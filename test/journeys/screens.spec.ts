import fixture from '../fixtures/backend.json' with {type: 'json'};
import {expect, test as journeyTest} from './support';
import {auditScreen, MIN_VOICE_MODE_TARGET_PX} from './support/audit';
import {getButton, getTab, getVisibleText} from './support/controls';
import {choosePhoto} from './support/reports';
import {getRow} from './support/search';

const SMALL_PHONE = {width: 320, height: 568};
const REGULAR_PHONE = {width: 390, height: 844};
const VARIANTS = [
  {
    language: 'en',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    hasLargeText: true,
  },
  {
    language: 'zh',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    hasLargeText: true,
  },
  {
    language: 'en',
    colorScheme: 'light',
    viewport: REGULAR_PHONE,
    hasLargeText: false,
  },
];

const NAMES = {
  library: {en: 'Central Library', zh: '中央图书馆'},
  museum: {en: 'Maritime Museum', zh: '海事博物馆'},
  temple: {en: 'Hilltop Temple', zh: '听涛寺'},
  pier: {en: 'Ferry Pier', zh: '渡轮码头'},
  toilet: {en: 'Harbour Avenue public toilet', zh: '海港大道公共厕所'},
};
/** On Harbour Avenue, where the sample city has a panorama. */
const POSITION = {lat: 22.30003, lon: 160.0001};

/** `user` finds controls by message key, so that one journey serves both languages. */
const test = journeyTest.extend({
  user: ({page, t, language}, use) => {
    const user = {
      pressButton: key => getButton(page, t(key)).last().click(),
      pressRow: key => getRow(page, t(key)).click(),
      pressRadio: key =>
        page.getByRole('radio', {name: t(key), exact: true}).click(),
      openTab: name => getTab(page, t(`common.tab.${name}`)).click(),
      waitForText: key => getVisibleText(page, t(key)).first().waitFor(),
      async searchName(names) {
        await user.pressButton('search.label');
        await page.getByRole('searchbox').fill(names[language]);
        const rows = getRow(page, names[language]);
        await rows.first().waitFor();
        return rows;
      },
      async openRouteSetup(names, mode) {
        await (await user.searchName(names)).first().click();
        await user.pressButton('common.navigate');
        await user.pressRadio(`common.mode.${mode}`);
      },
    };
    return use(user);
  },
});

for (const variant of VARIANTS) {
  const {language, colorScheme, viewport, hasLargeText} = variant;
  const textSize = hasLargeText ? 'large' : 'normal';

  test.describe(`${language}, ${colorScheme}, ${viewport.width} px, ${textSize} text`, () => {
    test.use(variant);

    test('the screens for finding places pass the audit', async ({
      page,
      app,
      t,
      user,
    }) => {
      await app.launch({position: POSITION});
      await page.getByRole('radiogroup').waitFor();
      await auditScreen(page, 'map');
      await user.pressButton('map.showView.list');
      await auditScreen(page, 'map-list');
      await user.pressButton('map.showView.map');

      const placeRows = await user.searchName(NAMES.museum);
      await auditScreen(page, 'search-results');
      await placeRows.first().click();
      await auditScreen(page, 'place-sheet');
      await user.pressRow('map.placeDetails');
      await auditScreen(page, 'place-detail');
      await user.pressButton('common.back');

      await user.pressButton('map.nearbyServices');
      await auditScreen(page, 'nearby-list');
      await user.pressButton('map.showView.map');
      await auditScreen(page, 'nearby-map');
      const name = NAMES.museum[language];
      await getButton(page, t('nearby.destinationLabel', {name})).click();
      await auditScreen(page, 'picker');
      await user.pressButton('search.picker.chooseOnMap');
      await auditScreen(page, 'picker-map');
    });

    test('the sheet of facilities at one position passes the audit', async ({
      page,
      app,
      map,
    }) => {
      const facility = {...fixture.facilities[0], ...POSITION};
      await page.route('**/api/facilities?*', route =>
        route.fulfill({json: [facility, {...facility, id: 'duplicate'}]}),
      );
      await app.launch({position: POSITION});
      await map.pressMarker(facility.name);
      await page.getByRole('dialog').waitFor();
      await auditScreen(page, 'map-cluster-sheet');
    });

    test('a facility, its photos and its favourite pass the audit', async ({
      page,
      app,
      t,
      user,
    }) => {
      await app.launch({position: POSITION});
      const rows = await user.searchName(NAMES.toilet);
      await rows
        .filter({hasText: t('common.status.open')})
        .first()
        .click();
      await auditScreen(page, 'facility-detail');
      await getButton(
        page,
        t('detail.photoPosition', {position: 1, total: 3}),
      ).click();
      await auditScreen(page, 'photo-viewer');
      await user.pressButton('common.back');

      await user.pressButton('saved.star.add');
      await user.pressButton('detail.reportProblem');
      await auditScreen(page, 'report-problem');
      await user.pressButton('common.back');
      await user.pressButton('common.back');
      await user.pressButton('search.clearText');
      await auditScreen(page, 'search-history');
      await user.pressButton('search.history.clearLabel');
      await auditScreen(page, 'search-history-sheet');
      await user.pressButton('common.cancel');
      await user.pressButton('common.back');
      await user.openTab('Saved');
      await auditScreen(page, 'saved-favourites');
    });

    test('empty, failed and offline screens pass the audit', async ({
      page,
      app,
      simulator,
      t,
      user,
    }) => {
      await app.launch({position: POSITION});
      await user.pressButton('search.label');
      await auditScreen(page, 'search-first-use');
      await page.getByRole('searchbox').fill('qqqqqq');
      await user.waitForText('map.empty');
      await auditScreen(page, 'search-empty');
      await user.pressButton('common.back');
      await (await user.searchName(NAMES.museum)).first().click();

      await page.route('**/api/route', route =>
        route.fulfill({status: 429, json: {message: 'Too many requests.'}}),
      );
      await user.pressButton('common.navigate');
      await getButton(page, t('common.retry')).waitFor();
      await auditScreen(page, 'route-setup-failed');

      await simulator.updateSettings({hasNetwork: false, hasMapTiles: false});
      await app.restart();
      await user.waitForText('common.connection.showingSaved');
      await auditScreen(page, 'offline-map');
      await user.pressButton('map.showView.list');
      await auditScreen(page, 'offline-list');
      await user.pressButton('common.navigate');
      await auditScreen(page, 'offline-route-setup');
      await user.pressButton('common.back');
      await user.pressButton('search.label');
      await page.getByRole('searchbox').fill('zzzzzz');
      await user.waitForText('search.unavailable.title');
      await auditScreen(page, 'offline-search');
      await user.pressButton('common.back');
      await user.openTab('Nearby');
      await auditScreen(page, 'offline-nearby');

      await page.route('**/api/nearby?*', route => route.fulfill({json: []}));
      await simulator.updateSettings({hasNetwork: true});
      await user.waitForText('map.empty');
      await auditScreen(page, 'nearby-empty');
    });

    test('a wheelchair trip with hazards passes the audit', async ({
      page,
      app,
      user,
    }) => {
      await app.launch({position: POSITION});
      await user.openRouteSetup(NAMES.temple, 'wheelchair');
      await auditScreen(page, 'route-setup');
      await user.pressButton('route.directions');
      await auditScreen(page, 'route-directions-sheet');
      await user.pressButton('common.close');
      await user.pressButton('route.start');
      await auditScreen(page, 'route-hazards-sheet');
      await user.pressButton('route.acknowledgement.confirm');
      await auditScreen(page, 'trip');
      await user.pressButton('guidance.blockage.action');
      await auditScreen(page, 'trip-blocked-sheet');

      await app.restart();
      await user.waitForText('guidance.resume.title');
      await auditScreen(page, 'trip-resume-sheet');
    });

    test('voice mode passes the audit, with its status in view', async ({
      page,
      app,
      simulator,
      t,
      user,
    }) => {
      const auditVoiceMode = screenName =>
        auditScreen(page, screenName, MIN_VOICE_MODE_TARGET_PX);
      await app.launch({position: POSITION});
      await user.openRouteSetup(NAMES.library, 'visually_impaired');
      await user.pressButton('route.start');
      await user.waitForText('guidance.blockage.action');
      await simulator.walkRoute(20);
      await auditVoiceMode('voice');
      await user.pressButton('route.directions');
      await auditVoiceMode('voice-directions-sheet');
      await user.pressButton('common.close');
      await user.pressButton('guidance.end.action');
      await auditVoiceMode('voice-end-sheet');
      await user.pressButton('common.close');

      await simulator.updateSettings({hasGps: false});
      await expect(page.getByText(t('guidance.signal.lost'))).toBeInViewport({
        ratio: 1,
      });
      await auditVoiceMode('voice-location-lost');

      await simulator.updateSettings({hasGps: true});
      await simulator.walkRoute();
      await user.waitForText('guidance.arrival.done');
      await auditVoiceMode('voice-arrival');
    });

    test('a panorama trip and a drive pass the audit', async ({
      page,
      app,
      simulator,
      t,
      user,
    }) => {
      await app.launch({position: POSITION});
      await user.openRouteSetup(NAMES.pier, 'panorama');
      await user.pressButton('route.start');
      await getButton(page, t('guidance.panorama.lookLeft')).waitFor();
      await auditScreen(page, 'trip-panorama');
      await user.pressButton('guidance.end.action');
      await user.pressButton('guidance.end.confirm');

      await user.openRouteSetup(NAMES.museum, 'driving');
      await auditScreen(page, 'route-setup-driving');
      await user.pressButton('route.start');
      await auditScreen(page, 'trip-driving');
      await simulator.walkRoute();
      await user.waitForText('guidance.arrival.done');
      await auditScreen(page, 'trip-arrival');
    });

    test('a trip without location passes the audit', async ({
      page,
      app,
      user,
    }) => {
      await app.launch({settings: {permission: 'denied', hasSpeech: false}});
      await user.openRouteSetup(NAMES.museum, 'visually_impaired');
      await auditScreen(page, 'route-setup-no-location');
      await user.pressButton('route.choose.origin');
      await page.getByRole('searchbox').fill(NAMES.library[language]);
      await getRow(page, NAMES.library[language]).first().click();
      await user.pressButton('route.start');
      await user.pressButton('guidance.next');
      await auditScreen(page, 'voice-no-location', MIN_VOICE_MODE_TARGET_PX);
    });

    test('Saved and the report form pass the audit', async ({
      page,
      app,
      t,
      user,
    }) => {
      await app.launch({position: POSITION});
      await user.openTab('Saved');
      await auditScreen(page, 'saved-empty');
      await user.pressButton('report.title.new');
      await auditScreen(page, 'report-new');

      await user.pressRadio('common.category.ramp');
      await user.pressButton('report.position.useMyLocation');
      await choosePhoto(page, () => user.pressButton('report.photos.library'));
      await getButton(page, t('report.photos.remove', {number: 1})).waitFor();
      await user.pressButton('report.save');
      await user.waitForText('report.error.name');
      await auditScreen(page, 'report-invalid');
      await user.pressButton('report.draft.discardDraft');
      await auditScreen(page, 'report-discard-sheet');
      await user.pressButton('common.cancel');

      const name = NAMES.library[language];
      await page
        .getByRole('textbox', {name: t('report.field.name')})
        .fill(name);
      await user.pressButton('report.save');
      await user.waitForText('report.own.title');
      await auditScreen(page, 'report-detail');
      await user.pressButton('report.own.deleteReport');
      await auditScreen(page, 'report-delete-sheet');
      await user.pressButton('common.cancel');
      await user.pressButton('common.back');
      await auditScreen(page, 'saved-reports');
      await getButton(page, t('saved.deleteItem', {name})).click();
      await auditScreen(page, 'saved-undo');
    });

    test('the sheet about an unsaved draft passes the audit', async ({
      page,
      app,
      t,
      user,
    }) => {
      await app.launch();
      await user.openTab('Saved');
      await user.pressButton('report.title.new');
      await app.failStorageWrites();

      await page
        .getByRole('textbox', {name: t('report.field.name')})
        .fill(NAMES.library[language]);
      await user.waitForText('common.saveFailed');
      await user.pressButton('common.back');

      await user.waitForText('report.draft.leaveTitle');
      await auditScreen(page, 'report-leave-sheet');
    });

    test('Me and the screens that it opens pass the audit', async ({
      page,
      app,
      user,
    }) => {
      await app.launch({position: POSITION});
      await user.openTab('Me');
      await auditScreen(page, 'me');
      await user.pressRow('me.limits.title');
      await auditScreen(page, 'me-limits');
      await user.pressButton('common.back');
      await user.pressRow('me.about.title');
      await auditScreen(page, 'me-about');
      await user.pressButton('common.back');
      await user.pressRow('me.clear.favorites.label');
      await auditScreen(page, 'me-clear-sheet');
    });
  });
}
