/** A downscaled image, in the shape that React Native's FormData uploads as a file. */
export interface PickedImage {
  uri: string;
  name: string;
  type: string;
}

export type ImagePickerSource = 'camera' | 'gallery';

export type ImagePickerResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed' };

export interface ImagePicker {
  pickImages(source: ImagePickerSource, maxCount: number): Promise<ImagePickerResult>;
}
