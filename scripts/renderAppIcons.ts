/** Renders the launcher icons, launch logo and notification icon into both native projects. */
import {Resvg} from '@resvg/resvg-js';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Deckhand/Images.xcassets';
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Drawings use an adaptive icon's 108-unit canvas; launchers show its central 72 units.
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const CARD_BOUNDS = 'x="39" y="33" width="30" height="41" rx="5"';
const CROWN_PATH = 'M45 61l-1.5-14 6 5.5 4.5-9 4.5 9 6-5.5-1.5 14z';

const BACKGROUND = `
  <radialGradient id="sky"><stop stop-color="#3E78E0"/><stop offset=".7" stop-color="#123268"/></radialGradient>
  <rect width="108" height="108" fill="url(#sky)"/>`;

function drawCard(
  angle: number,
  [topColor, bottomColor]: [string, string],
): string {
  return `
    <linearGradient id="card${angle}" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <g transform="translate(0 ${angle === 0 ? 0 : 3}) rotate(${angle} 54 88)" stroke="#07132B" stroke-width="2">
      <rect ${CARD_BOUNDS} fill="#07132B" transform="translate(0 2)"/>
      <rect ${CARD_BOUNDS} fill="url(#card${angle})"/>
    </g>`;
}

const LOGO = `
  ${drawCard(-17, ['#8FD0FF', '#2373E0'])}
  ${drawCard(17, ['#F29BFF', '#9B35DB'])}
  ${drawCard(0, ['#FFDC55', '#F59300'])}
  <path d="${CROWN_PATH}" fill="#FFFBE6" stroke="#5D2607" stroke-width="2" stroke-linejoin="round"/>
  <rect x="45" y="63.5" width="18" height="3" rx="1.5" fill="#5D2607"/>`;

// Android draws only the alpha channel of a notification icon.
const NOTIFICATION_ICON = `
  <mask id="cutout"><rect ${CARD_BOUNDS} fill="#FFF"/><path d="${CROWN_PATH}"/></mask>
  <rect ${CARD_BOUNDS} fill="#FFF" mask="url(#cutout)"/>`;

function renderDrawing(
  drawing: string,
  viewBox: string,
  size: number,
): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`;
  return sharp(
    new Resvg(svg, {fitTo: {mode: 'width', value: size}}).render().asPng(),
  );
}

async function writeImage(
  image: ReturnType<typeof sharp>,
  outputPath: string,
): Promise<void> {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function renderAppIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    await writeImage(
      renderDrawing(BACKGROUND + LOGO, VISIBLE_VIEW_BOX, 48 * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writeImage(
      renderDrawing(LOGO, FULL_VIEW_BOX, 108 * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writeImage(
      renderDrawing(NOTIFICATION_ICON, '31 30.5 46 46', 24 * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    );
  }
  // The App Store rejects an icon with an alpha channel.
  await writeImage(
    renderDrawing(BACKGROUND + LOGO, VISIBLE_VIEW_BOX, 1024).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
  await writeImage(
    renderDrawing(LOGO, FULL_VIEW_BOX, 648),
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`,
  );
}

renderAppIcons();
