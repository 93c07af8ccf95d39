import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { test as base } from './fixtures';

const test = base.extend<{ text: typeof es.importGuide }>({
  text: ({ language }, use) => use({ es, en }[language].importGuide),
});

test.beforeEach(async ({ app, page, text }) => {
  await app.open();
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: text.title }).click();
});

test('search', async ({ page, text, takeScreenshot }) => {
  await takeScreenshot('guide');
  await page.getByRole('textbox', { name: text.search }).fill('ropa');
  await takeScreenshot('search');
  await page.getByRole('textbox', { name: text.search }).fill('cif');
  await takeScreenshot('search-term');
  await page.getByRole('textbox', { name: text.search }).fill('bicicleta');
  await takeScreenshot('no-match');
});

for (const categoryId of ['phones', 'earphones', 'usedClothing']) {
  test(`category ${categoryId}`, async ({ page, text, takeScreenshot }) => {
    await page.getByText(text.categories[categoryId], { exact: true }).click();
    await takeScreenshot(`category-${categoryId}`);
  });
}

for (const articleId of ['routes', 'terms', 'withoutRuc']) {
  test(`article ${articleId}`, async ({ page, text, takeScreenshot }) => {
    await page.getByText(text.articles[articleId].title, { exact: true }).click();
    await takeScreenshot(`article-${articleId}`);
  });
}
