import type { Share, SharedFile, ShareResult } from '../../src/services/Share';

export class FakeShare implements Share {
  result: ShareResult = 'shared';
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
    return this.result;
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
    return this.result;
  }
}
