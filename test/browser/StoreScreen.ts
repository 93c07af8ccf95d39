import type { Page } from '@playwright/test';

import { readSignInCode } from '../../dev/serverControls';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { chooseFile } from './chooseFile';

/** Operates sign-in and the seller's pages in the browser, in either language. */
export class StoreScreen {
  readonly catalog: typeof es;

  constructor(
    private readonly page: Page,
    language: 'es' | 'en' = 'en',
  ) {
    this.catalog = { es, en }[language];
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getPublishToggle() {
    return this.page.getByRole('switch', { name: this.catalog.storefront.publishing.label });
  }

  getTab() {
    return this.page.getByRole('tab', { name: this.catalog.common.tabs.store });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses the header's back button, which React Navigation's web header labels in English. */
  async goBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  async requestCode(email: string) {
    const { auth } = this.catalog;
    await this.getField(auth.email.label).fill(email);
    await this.pressButton(auth.email.submit);
    await this.getField(auth.code.label).waitFor();
  }

  async enterEmailedCode(serverUrl: string, email: string) {
    await this.getField(this.catalog.auth.code.label).fill(await readSignInCode(serverUrl, email));
  }

  async fillSetup(username: string) {
    const text = this.catalog.storefront;
    await this.getField(text.form.name).fill('Tecno Sur');
    await this.getField(text.username.label).fill(username);
    await this.getField(text.form.contactNumber).fill('987 654 321');
  }

  /** Submits the new product. The server creates it, but its response never reaches the app. */
  async addProductWithLostResponse(serverUrl: string) {
    await this.page.route(
      `${serverUrl}/products`,
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await this.pressButton(this.catalog.storefront.editor.add);
    await this.page.getByRole('alert').waitFor();
  }

  async addPhotos(buffers: Buffer[]) {
    const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
    await chooseFile(this.getButton(this.catalog.storefront.photos.gallery), files);
  }
}
