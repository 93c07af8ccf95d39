import type { FileSystem } from '../../../src/services/FileSystem';
import type { ImagePicker } from '../../../src/services/ImagePicker';
import { deviceControls } from '../device/deviceControls';

/** Opens the browser's file chooser. Resolves to no files when the user cancels. */
function chooseFiles(attributes: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const fileSystem: FileSystem = {
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
  writeTemporaryFile: async (fileName, text) => URL.createObjectURL(new File([text], fileName)),
};

/** The camera and the gallery are both the file chooser. Unlike a phone, it does not downscale. */
export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === 'camera' && !deviceControls.isCameraAllowed.get()) {
      return { status: 'permissionDenied' };
    }
    const multiple = source === 'gallery' && maxCount > 1;
    const files = await chooseFiles({ accept: 'image/*', multiple });
    if (files.length === 0) return { status: 'cancelled' };

    const images = files
      .slice(0, maxCount)
      .map((file) => ({ uri: URL.createObjectURL(file), name: file.name, type: file.type }));
    return { status: 'picked', images };
  },
};
