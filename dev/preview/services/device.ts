import type { Device } from '../../../src/services/Device';
import { deviceControls } from '../device/deviceControls';
import { showSystemDialog } from '../device/systemState';

export const device: Device = {
  getLocale: () => navigator.language,
  mayPauseTimers: () => false,
  async openUrl(url) {
    if (await showSystemDialog({ title: 'Open link', message: url, confirmLabel: 'Open' })) {
      window.open(url, '_blank', 'noopener');
    }
  },
  async openSettings() {
    const isAllowed = await showSystemDialog({
      title: 'System settings',
      message: 'Allow Arribo to use the camera?',
      confirmLabel: 'Allow',
      cancelLabel: 'Deny',
    });
    deviceControls.isCameraAllowed.set(isAllowed);
  },
};
