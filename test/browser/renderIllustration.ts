import type { Page } from '@playwright/test';

/** Returns a JPEG of one of the demo store's illustrations, at the size of page's viewport. */
export async function renderIllustration(page: Page, illustration: string) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 400 400" style="display:block">${illustration}</svg>`,
  );
  return page.screenshot({ type: 'jpeg', quality: 95 });
}

export function toPickedImage(jpeg: Buffer) {
  const uri = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
