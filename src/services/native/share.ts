import NativeShare, { type ShareOptions } from 'react-native-share';

import type { Share, ShareResult } from '../Share';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await NativeShare.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const share: Share = {
  shareText: (text) => openShareSheet({ message: text }),
  shareFile: ({ uri, fileName, mimeType }) =>
    openShareSheet({ url: uri, type: mimeType, subject: fileName }),
};
