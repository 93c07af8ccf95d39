import type { Share } from '../../../src/services/Share';
import { showSystemDialog } from '../device/systemState';

function showShareSheet(message: string, confirmLabel: string): Promise<boolean> {
  return showSystemDialog({ title: 'Share', message, confirmLabel });
}

export const share: Share = {
  async shareText(text) {
    if (!(await showShareSheet(text, 'Copy'))) return 'cancelled';
    await navigator.clipboard.writeText(text);
    return 'shared';
  },
  async shareFile({ uri, fileName }) {
    if (!(await showShareSheet(fileName, 'Download'))) return 'cancelled';
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return 'shared';
  },
};
