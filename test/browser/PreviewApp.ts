import type { Page } from '@playwright/test';

import type { NotificationPermission } from '../../src/services/Notifications';

interface OpenOptions {
  /** Without it the app follows Playwright's colorScheme option. */
  theme?: 'light' | 'dark';
  /** Without it the app follows Playwright's locale option. */
  language?: 'es' | 'en';
  width?: number;
  notificationPermission?: NotificationPermission;
  isOnline?: boolean;
  /** A session token from signIn. */
  token?: string;
  /** A file from createDatabaseFile. Changes to it do not survive a restart. */
  databasePath?: string;
}

/** The app in the browser preview, with the simulated phone around it. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app and waits for its first screen. */
  async open(options: OpenOptions = {}) {
    const { theme, language, width, token, databasePath } = options;
    const { notificationPermission = 'granted', isOnline = true } = options;

    if (width) await this.page.setViewportSize({ ...this.page.viewportSize(), width });
    if (databasePath) {
      await this.page.route('**/prepared.sqlite', (route) => route.fulfill({ path: databasePath }));
    }
    await this.writeLocalStorage({
      settings: JSON.stringify({ theme, language }),
      notificationPermission: JSON.stringify(notificationPermission),
      isOnline: JSON.stringify(isOnline),
      ...(token && { token }),
    });

    const query = databasePath ? '?database=prepared.sqlite' : '';
    await this.page.goto(`${this.previewUrl}device.html${query}`);
    await this.waitUntilReady();
  }

  async restart() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate((value) => window.deviceControls.isOnline.set(value), isOnline);
  }

  async denyCamera() {
    await this.page.evaluate(() => window.deviceControls.isCameraAllowed.set(false));
  }

  /** Leaves every later query pending until the app restarts. */
  async blockDatabase() {
    await this.page.evaluate(() => window.deviceControls.isDatabaseBlocked.set(true));
  }

  async runBackgroundTask() {
    await this.page.waitForFunction(() => window.deviceControls.backgroundTask.get() !== null);
    await this.page.evaluate(() => window.deviceControls.backgroundTask.get()());
  }

  getNotifications() {
    return this.page.locator('#system-ui').getByRole('article');
  }

  /** Returns the share sheet, a permission prompt or the confirmation of an opened link. */
  getSystemDialog() {
    return this.page.locator('#system-ui').getByRole('dialog');
  }

  private async writeLocalStorage(entries: Record<string, string>) {
    // Any page of the preview's origin will do, and this one does not start the app.
    await this.page.goto(`${this.previewUrl}baseline.html`, { waitUntil: 'commit' });
    await this.page.evaluate((values) => void Object.assign(localStorage, values), entries);
  }

  private async waitUntilReady() {
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }
}
