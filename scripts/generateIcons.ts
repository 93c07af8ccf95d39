import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../test/browser/chromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Arribo/Images.xcassets';

/** The side of the source's viewBox, which is the visible part of a 108 dp adaptive icon. */
const SOURCE_SIZE = 72;
const CIRCLE_PATH = 'M3 36a33 33 0 0 1 66 0a33 33 0 0 1 -66 0z';

const source = readFileSync('assets/icon.svg', 'utf8');

function resizeSource(size: number): string {
  return source.replace('<svg ', `<svg width="${size}" height="${size}" `);
}

function formatPath(fillColor: string, pathData: string): string {
  return `        <path
            android:fillColor="${fillColor}"
            android:fillType="evenOdd"
            android:pathData="${pathData}" />`;
}

/** Writes an Android vector drawable of sizeDp that shows viewportSize source units, centered. */
function writeDrawable(name: string, sizeDp: number, viewportSize: number, paths: string[]): void {
  const offset = (viewportSize - SOURCE_SIZE) / 2;
  const outputPath = `${ANDROID_RESOURCES}/${name}.xml`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(
    outputPath,
    `<!-- Generated from assets/icon.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group
        android:translateX="${offset}"
        android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

async function readAttribute(page: Page, selector: string, name: string): Promise<string> {
  const value = await page.locator(selector).getAttribute(name);
  if (value === null) throw new Error(`assets/icon.svg: <${selector}> has no ${name} attribute`);
  return value;
}

async function writeIcons(page: Page): Promise<void> {
  await page.setContent(resizeSource(1024));
  await page.locator('svg').screenshot({ path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png` });
  writeFileSync(`${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon.svg`, resizeSource(192));

  const background = formatPath(await readAttribute(page, 'rect', 'fill'), CIRCLE_PATH);
  const logo = formatPath(
    await readAttribute(page, 'path', 'fill'),
    await readAttribute(page, 'path', 'd'),
  );
  writeDrawable('drawable/ic_launcher_foreground', 108, 108, [logo]);
  writeDrawable('drawable/ic_notification', 24, 52, [logo]);
  // Android 7 has no adaptive icons.
  writeDrawable('mipmap-anydpi/ic_launcher', 48, SOURCE_SIZE, [background, logo]);
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await writeIcons(await browser.newPage());
  } finally {
    await browser.close();
  }
}

void main();
