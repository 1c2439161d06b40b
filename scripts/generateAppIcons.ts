// Draws the app icon and writes the icons and launch images of both native projects.
import {Resvg} from '@resvg/resvg-js';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {defaultColors} from '@/theme/tokens';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Rolvia/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const LAUNCH_ICON_SIZE_PT = 112;

// The unit is 1 dp of an adaptive icon. Its layers are 108 dp wide, a launcher
// shows the central 72 dp, and only a 66 dp circle is inside every mask.
const LAYER_VIEW_BOX = '-54 -54 108 108';
const ICON_VIEW_BOX = '-36 -36 72 72';

const {accent, primary, textInverse} = defaultColors;

// A wheelchair user whose body is a check mark.
const SYMBOL = `
  <g fill="none" stroke-width="5.8" stroke-linecap="round" stroke-linejoin="round">
    <path d="M11.4 8.6A15.5 15.5 0 1 1 -0.8 -8.7" stroke="${textInverse}"/>
    <path d="M-9.8 5.4l6.2 6.4L11.6 -8.8" stroke="${accent}"/>
  </g>
  <circle cx="17.2" cy="-18.6" r="5.4" fill="${textInverse}"/>`;

type IconFile = {filePath: string; svg: string; sizePx: number};

function createSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function createIconSvg(cornerRadius: number): string {
  const background = `<rect x="-36" y="-36" width="72" height="72" rx="${cornerRadius}" fill="${primary}"/>`;
  return createSvg(ICON_VIEW_BOX, background + SYMBOL);
}

const ROUNDED_ICON_SVG = createIconSvg(16);

function listAndroidFiles(): IconFile[] {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    // Android 7 has no adaptive icons.
    {
      filePath: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      svg: ROUNDED_ICON_SVG,
      sizePx: 48 * scale,
    },
    {
      filePath: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      svg: createSvg(LAYER_VIEW_BOX, SYMBOL),
      sizePx: 108 * scale,
    },
    {
      filePath: `${ANDROID_DIRECTORY}/drawable-${density}/launch_icon.png`,
      svg: ROUNDED_ICON_SVG,
      sizePx: LAUNCH_ICON_SIZE_PT * scale,
    },
  ]);
}

function listIosFiles(): IconFile[] {
  return [
    // iOS rounds the corners itself.
    {
      filePath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
      svg: createIconSvg(0),
      sizePx: 1024,
    },
    ...IOS_SCALES.map(scale => ({
      filePath: `${IOS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      svg: ROUNDED_ICON_SVG,
      sizePx: LAUNCH_ICON_SIZE_PT * scale,
    })),
  ];
}

async function writeIcon({filePath, svg, sizePx}: IconFile): Promise<void> {
  const image = sharp(
    new Resvg(svg, {fitTo: {mode: 'width', value: sizePx}}).render().asPng(),
  );
  // The App Store rejects an icon that has an alpha channel.
  if ((await image.stats()).isOpaque) {
    image.removeAlpha();
  }
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

async function generateAppIcons(): Promise<void> {
  const iconFiles = [...listAndroidFiles(), ...listIosFiles()];
  await Promise.all(iconFiles.map(writeIcon));
  console.log(`Wrote ${iconFiles.length} images`);
}

generateAppIcons();
