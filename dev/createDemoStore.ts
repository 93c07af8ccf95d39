/**
 * Creates a published store on a running development server, through its public API and mailbox.
 * Usage: npm run demo-store [-- SERVER_URL]
 */
import { chromium, type Page } from '@playwright/test';

import { hasErrorCode } from '../src/api/ApiError';
import type { StorefrontApi } from '../src/services/StorefrontApi';
import { CHROMIUM_ARGUMENTS, findChromium } from '../test/browser/chromium';
import { renderIllustration, toPickedImage } from '../test/browser/renderIllustration';
import { signIn } from '../test/browser/signIn';
import { demoProducts } from './demoStore/demoProducts';
import { drawLogo } from './demoStore/illustrations';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8080';
const DEMO_EMAIL = 'demo@example.com';
/** The 555-01xx range is reserved for fiction, so a test order reaches nobody. */
const DEMO_CONTACT_NUMBER = '+1 305 555 0142';
const PHOTO_SIDE = 1280;

async function uploadIllustration(
  api: StorefrontApi,
  page: Page,
  illustration: string,
): Promise<string> {
  const jpeg = await renderIllustration(page, illustration);
  const photo = await api.uploadPhoto(toPickedImage(jpeg), () => undefined);
  return photo.id;
}

async function populateStore(api: StorefrontApi, page: Page): Promise<string> {
  const store = await api.saveStore({
    username: 'andes-import',
    name: 'Andes Import',
    contactNumber: DEMO_CONTACT_NUMBER,
    description: 'Tecnología y accesorios importados. Envíos a todo el Perú.',
    paymentMethods: ['yape', 'plin', 'transfer'],
    logoPhotoId: await uploadIllustration(api, page, drawLogo()),
    published: true,
  });
  for (const [index, { illustrations, ...fields }] of demoProducts.toReversed().entries()) {
    const photos: string[] = [];
    for (const illustration of illustrations) {
      photos.push(await uploadIllustration(api, page, illustration));
    }
    // The idempotency key keeps a second run from adding the product again.
    await api.createProduct({ ...fields, photos }, `demo-product-${index}`);
  }
  return store.url;
}

async function createDemoStore(serverUrl: string): Promise<void> {
  const { api } = await signIn(serverUrl, DEMO_EMAIL);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  try {
    const page = await browser.newPage({ viewport: { width: PHOTO_SIDE, height: PHOTO_SIDE } });
    console.log(`Store: ${await populateStore(api, page)}`);
    console.log(`To manage it, sign in as ${DEMO_EMAIL} with the code at ${serverUrl}/dev/mail`);
  } finally {
    await browser.close();
  }
}

const serverUrl = process.argv[2] ?? DEFAULT_SERVER_URL;
createDemoStore(serverUrl).catch((error: unknown) => {
  console.error(`create demo store at ${serverUrl}: ${String(error)}`);
  if (hasErrorCode(error, 'network')) console.error('Start the server first, with npm run dev.');
  process.exitCode = 1;
});
