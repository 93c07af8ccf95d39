import { defineConfig } from '@playwright/test';

import { SCREEN_SIZES } from '../../dev/preview/frame/screenSizes';
import { baseConfig } from '../browser/baseConfig';

const LOCALES = { es: 'es-PE', en: 'en-US' };

const {
  SCREENSHOT_THEMES: themes = 'light,dark',
  SCREENSHOT_LANGUAGE: language = 'es',
  SCREENSHOT_WIDTH: width = '390',
} = process.env;

const locale = LOCALES[language];
if (!locale) throw new Error(`SCREENSHOT_LANGUAGE is "${language}": expected es or en`);

const viewport = SCREEN_SIZES.find((size) => size.width === Number(width));
if (!viewport) {
  const widths = SCREEN_SIZES.map((size) => size.width).join(', ');
  throw new Error(`SCREENSHOT_WIDTH is "${width}": expected one of ${widths}`);
}

export default defineConfig(baseConfig, {
  projects: themes.split(',').map((colorScheme) => ({
    name: `${colorScheme}-${language}-${width}`,
    use: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
  })),
});
