import type {
  ImagePicker,
  ImagePickerResult,
  ImagePickerSource,
} from '../../src/services/ImagePicker';

export class FakeImagePicker implements ImagePicker {
  result: ImagePickerResult = {
    status: 'picked',
    images: [{ uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' }],
  };
  readonly requests: { source: ImagePickerSource; maxCount: number }[] = [];

  async pickImages(source: ImagePickerSource, maxCount: number) {
    this.requests.push({ source, maxCount });
    return this.result;
  }
}
