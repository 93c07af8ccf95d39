import type { FileChooser, Locator } from '@playwright/test';

/** Presses `button` and selects `file`, a path or a file's content, in the picker that it opens. */
export async function chooseFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}
