import { demoProducts } from '../../dev/demoStore/demoProducts';
import { renderIllustration } from '../browser/renderIllustration';
import { StoreScreen } from '../browser/StoreScreen';
import { test as base } from './fixtures';

export const test = base.extend({
  seller: ({ page, language }, use) => use(new StoreScreen(page, language)),
  text: ({ seller }, use) => use(seller.catalog.storefront),
  products: [
    async ({ browser }, use) => {
      const page = await browser.newPage({
        viewport: { width: 400, height: 400 },
        isMobile: false,
      });
      const products = [];
      for (const { illustrations, ...fields } of demoProducts) {
        const jpegs = [];
        for (const illustration of illustrations)
          jpegs.push(await renderIllustration(page, illustration));
        products.push({ ...fields, jpegs, unitCostPen: '61.25' });
      }
      await page.close();
      await use(products);
    },
    { scope: 'worker' },
  ],
});
