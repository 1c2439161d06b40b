import {BRUSSELS_CENTER} from '@/domain/geometry';

import {captureState, expect, openApp, test} from '../support';
import {isLayoutMode} from '../support/captureLayouts';
import {waitForMarkers} from '../support/map';
import {getVisibleText} from '../support/places';

for (const [language, largeTextLabel, listLabel] of [
  ['nl', 'Lijst', /^Lijst · \d+ toegankelijk/],
  ['fr', 'Liste', /^Liste · \d+ accessibles/],
  ['de', 'Liste', /^Liste · \d+ zugänglich/],
] as const) {
  test.describe(() => {
    test.use({locale: `${language}-BE`});

    test(`map-${language}`, async ({page}) => {
      await openApp(page, {position: BRUSSELS_CENTER});
      await waitForMarkers(page);
      const name = isLayoutMode() ? largeTextLabel : listLabel;
      await expect(page.getByRole('button', {name})).toBeVisible();
      await captureState(page, `map-${language}`);
    });
  });
}

test('place-detail-de', async ({page}) => {
  await openApp(page, {storedValues: {language: 'de'}});
  await page.getByRole('button', {name: 'Ort oder Adresse suchen'}).click();
  await page.getByRole('searchbox').fill('Maison Orla');
  await page.getByRole('button', {name: 'Maison Orla, '}).first().click();
  await expect(getVisibleText(page, 'Auf Karte zeigen')).toBeVisible();
  await expect(
    getVisibleText(page, 'Tür 78 cm, dein Rollstuhl 70 cm'),
  ).toBeVisible();
  await captureState(page, 'place-detail-de');
});
