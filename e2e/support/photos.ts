import {expect, type Page} from '@playwright/test';
import {Resvg} from '@resvg/resvg-js';
import {randomUUID} from 'node:crypto';

import type {TokenResponse} from '@/api/generated';

import {requestAs} from './accounts';

const SCENES = {
  entrance: `<rect width="400" height="300" fill="#B9684A"/>
    <rect y="262" width="400" height="38" fill="#9A9AA0"/>
    <rect x="20" y="22" width="360" height="38" fill="#1F4D46"/>
    <rect x="38" y="86" width="156" height="128" fill="#CFE2E8" stroke="#1F4D46" stroke-width="10"/>
    <rect x="234" y="80" width="116" height="178" fill="#1F4D46"/>
    <rect x="252" y="98" width="80" height="84" fill="#CFE2E8"/>
    <circle cx="334" cy="198" r="5" fill="#E2C275"/>
    <rect x="224" y="256" width="136" height="8" fill="#D8D5CE"/>`,
  interior: `<rect width="400" height="300" fill="#E9DCC5"/>
    <rect y="224" width="400" height="76" fill="#BD8B5C"/>
    <path d="M110 0V60M290 0V60" stroke="#1F4D46" stroke-width="4"/>
    <path d="M78 88a32 32 0 0 1 64 0zM258 88a32 32 0 0 1 64 0z" fill="#1F4D46"/>
    <path d="M40 176H180M110 176V256M220 176H360M290 176V256" stroke="#7A4A2B" stroke-width="12"/>`,
  toilet: `<rect width="400" height="300" fill="#CFE0E6"/>
    <rect y="224" width="400" height="76" fill="#8FA3AD"/>
    <path d="M50 150H130M270 150H350" stroke="#666B75" stroke-width="12" stroke-linecap="round"/>
    <rect x="162" y="86" width="76" height="78" rx="8" fill="#FFF"/>
    <path d="M146 172H254q0 50-34 60v24H180V232q-34-10-34-60z" fill="#FFF"/>`,
};

type Scene = keyof typeof SCENES;

const SCENE_NAMES = Object.keys(SCENES) as Scene[];

/** Returns a 2000 x 1500 px drawing, which is above the 1600 px limit. */
function createPhotoFile(scene: Scene) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1500" viewBox="0 0 400 300">${SCENES[scene]}</svg>`;
  const buffer = new Resvg(svg, {font: {loadSystemFonts: false}})
    .render()
    .asPng();
  return {name: `${scene}.png`, mimeType: 'image/png', buffer};
}

/** Chooses and tags an entrance, an interior and a toilet photo in the open photo field. */
export async function chooseThreePhotos(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose photos'}).click();
  await (await fileChooser).setFiles(SCENE_NAMES.map(createPhotoFile));
  await expect(
    page.getByRole('button', {name: 'Remove photo 3'}),
  ).toBeVisible();
  await page.getByRole('radio', {name: 'Interior'}).nth(1).click();
  await page.getByRole('radio', {name: 'Toilet'}).nth(2).click();
}

/** Uploads the same three photos through the API, the entrance last so that it is listed first. */
export async function uploadThreePhotos(
  page: Page,
  session: TokenResponse,
  placeId: string,
) {
  for (const tag of [...SCENE_NAMES].reverse()) {
    await requestAs(page, session, 'POST', '/photos', {
      multipart: {id: randomUUID(), placeId, tag, file: createPhotoFile(tag)},
    });
  }
}

/** Lets uploads pass, except that upload number uploadNumber is cut off or never answered. */
export async function interruptUpload(
  page: Page,
  uploadNumber: number,
  mode: 'abort' | 'stall',
) {
  let uploadCount = 0;
  await page.route('/api/photos', async route => {
    uploadCount += 1;
    if (uploadCount !== uploadNumber) {
      await route.continue();
    } else if (mode === 'abort') {
      await page.context().setOffline(true);
      await route.abort('internetdisconnected');
    }
  });
}
