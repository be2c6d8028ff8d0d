// Renders logo.svg into the launcher icons and launch logos of both native projects.
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {chromium} from '@playwright/test';
import {findChromium} from '../e2e/support/findChromium.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Awning/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const SQUARE_CSS = 'main {background: #FFB048}';
const ROUNDED_CSS = `${SQUARE_CSS} main {border-radius: 22.5%}`;
// A launcher's mask can crop everything outside the central 66 of 108 dp.
const ADAPTIVE_CSS = 'svg {scale: 0.6}';
// Themed icons use only the alpha channel.
const MONOCHROME_CSS = `${ADAPTIVE_CSS} .light-fill {fill: none} .dark-fill {fill: #23253A}`;

function listAndroidImages(resourceType, name, sizeDp, css) {
  return Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    filePath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    sizePixels: sizeDp * scale,
    css,
  }));
}

const images = [
  ...listAndroidImages('mipmap', 'ic_launcher', 48, ROUNDED_CSS),
  ...listAndroidImages('mipmap', 'ic_launcher_foreground', 108, ADAPTIVE_CSS),
  ...listAndroidImages('mipmap', 'ic_launcher_monochrome', 108, MONOCHROME_CSS),
  ...listAndroidImages('drawable', 'launch_logo', 128, ROUNDED_CSS),
  ...[2, 3].map(scale => ({
    filePath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePixels: 128 * scale,
    css: ROUNDED_CSS,
  })),
  {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    css: SQUARE_CSS,
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
];

const logo = await readFile(new URL('logo.svg', import.meta.url), 'utf8');
const browser = await chromium.launch({
  executablePath: findChromium(),
});
try {
  const page = await browser.newPage();
  for (const {filePath, sizePixels, css, isOpaque} of images) {
    await page.setViewportSize({width: sizePixels, height: sizePixels});
    await page.setContent(
      `<style>body {margin: 0} svg {display: block} ${css}</style><main>${logo}</main>`,
    );
    await page.screenshot({
      path: path.join(PROJECT_ROOT, filePath),
      omitBackground: !isOpaque,
    });
  }
} finally {
  await browser.close();
}
