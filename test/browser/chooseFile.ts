import type { FileChooser, Locator } from '@playwright/test';

/** Presses `button` and answers the file picker that it opens with a path or a file's content. */
export async function chooseFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}
