import { Platform } from 'react-native';
import * as NativeImagePicker from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const library = jest.mocked(NativeImagePicker);
const uri = 'file:///cache/photo';

function pickFromGallery(response: NativeImagePicker.ImagePickerResponse, maxCount = 5) {
  library.launchImageLibrary.mockResolvedValue(response);
  return imagePicker.pickImages('gallery', maxCount);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.launchCamera.mockResolvedValue({ assets: [{ uri, type: 'image/jpeg' }] });
});

describe('gallery', () => {
  it('requests downscaled, re-encoded photos up to maxCount', async () => {
    await pickFromGallery({ didCancel: true }, 3);

    expect(library.launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.8, selectionLimit: 3 }),
    );
  });

  it.each([
    ['image/jpg', 'image/jpeg', 'photo.jpg'],
    ['image/heic', 'image/jpeg', 'photo.jpg'],
    ['image/png', 'image/png', 'photo.png'],
  ])('returns an asset labeled %s as %s', async (reportedType, type, name) => {
    const result = await pickFromGallery({ assets: [{ uri, type: reportedType }] });

    expect(result).toEqual({ status: 'picked', images: [{ uri, type, name }] });
  });

  it('drops the images beyond maxCount', async () => {
    const result = await pickFromGallery({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] }, 2);

    expect(result).toMatchObject({ images: [{ uri: 'a' }, { uri: 'b' }] });
  });

  it.each<[NativeImagePicker.ImagePickerResponse, string]>([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [] }, 'failed'],
  ])('maps the response %j to %s', async (response, status) => {
    expect(await pickFromGallery(response)).toEqual({ status });
  });
});

describe('camera', () => {
  it.each([
    ['granted', 'picked'],
    ['blocked', 'permissionDenied'],
    ['unavailable', 'cameraUnavailable'],
  ] as const)('maps the iOS permission %s to %s', async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await imagePicker.pickImages('camera', 1)).toMatchObject({ status });
  });

  it('requests no permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await imagePicker.pickImages('camera', 1)).toMatchObject({ status: 'picked' });
    expect(request).not.toHaveBeenCalled();
  });

  it('returns cameraUnavailable on a device without a camera', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    expect(await imagePicker.pickImages('camera', 1)).toEqual({ status: 'cameraUnavailable' });
  });
});
