import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform, type View } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { captureRef } from 'react-native-view-shot';
import { imagePicker, imageResizer, viewCapture } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  [{ assets: [IMAGE] }, { status: 'picked', image: IMAGE }],
  [{ didCancel: true }, { status: 'canceled' }],
  [{ errorCode: 'permission' as const }, { status: 'denied' }],
  [{ errorCode: 'camera_unavailable' as const }, { status: 'unavailable' }],
])('the picker response %j becomes %j', async (response, expected) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await imagePicker.requestImage('library')).toEqual(expected);
});

test('any other picker error rejects with its message', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(imagePicker.requestImage('library')).rejects.toThrow(
    'No activity',
  );
});

test('a blocked camera on iOS is reported without opening it', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await imagePicker.requestImage('camera')).toEqual({
    status: 'denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the camera on Android opens without a permission request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [IMAGE] });

  expect(await imagePicker.requestImage('camera')).toMatchObject({
    status: 'picked',
  });
  expect(request).not.toHaveBeenCalled();
});

test('resizing asks for a JPEG without metadata that is never enlarged', async () => {
  const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
  createResizedImage.mockResolvedValue({
    ...IMAGE,
    path: '',
    name: '',
    size: 1,
  });

  await imageResizer.resizeImage(IMAGE, 1600);

  expect(createResizedImage).toHaveBeenCalledWith(
    IMAGE.uri,
    1600,
    1600,
    'JPEG',
    90,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test.each(['/tmp/id.jpg', 'file:///tmp/id.jpg'])(
  'the capture %s is returned as a file URI',
  async path => {
    jest.mocked(captureRef).mockResolvedValue(path);

    const { uri } = await viewCapture.captureView({} as View, IMAGE);

    expect(uri).toBe('file:///tmp/id.jpg');
  },
);
