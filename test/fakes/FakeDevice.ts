import type { Device } from '../../src/services/Device';

export class FakeDevice implements Device {
  locale = 'en-US';
  areTimersPaused = false;
  openSettingsCount = 0;
  readonly openedUrls: string[] = [];

  getLocale() {
    return this.locale;
  }

  mayPauseTimers() {
    return this.areTimersPaused;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }
}
