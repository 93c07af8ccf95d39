import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { ImagePicker, ImagePickerResult, PickedImage } from '../ImagePicker';

const MAX_SIDE_PIXELS = 1600;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // A quality below 1 makes both platforms re-encode HEIC as JPEG, even in a small image.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'failed',
} as const satisfies Record<ErrorCode, ImagePickerResult['status']>;

async function takePhoto(): Promise<ImagePickerResponse> {
  // launchCamera shows a black viewfinder on iOS when the permission is denied.
  // On Android it opens the system's camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
    if (permission !== RESULTS.GRANTED) return { errorCode: 'permission' };
  }
  return launchCamera(PHOTO_OPTIONS);
}

/** The library labels its JPEG output image/jpg on iOS and with the source's type on Android. */
function createPickedImage(uri: string, reportedType: string | undefined): PickedImage {
  return reportedType === 'image/png'
    ? { uri, name: 'photo.png', type: 'image/png' }
    : { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    const response =
      source === 'camera'
        ? await takePhoto()
        : await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode) return { status: STATUS_BY_ERROR_CODE[response.errorCode] };

    const images = (response.assets ?? [])
      .flatMap(({ uri, type }) => (uri ? [createPickedImage(uri, type)] : []))
      // An Android device without the system's photo picker ignores selectionLimit.
      .slice(0, maxCount);
    return images.length > 0 ? { status: 'picked', images } : { status: 'failed' };
  },
};
