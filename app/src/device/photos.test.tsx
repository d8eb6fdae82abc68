import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotos } from './photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);
const pickedResult = { canceled: false, assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }] };
const canceledResult = { canceled: true, assets: null };

/** Makes the picked file decode to an image of this size. */
function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: async ({ format, base64 }) => ({ base64: base64 ? `${format} bytes` : undefined }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(pickedResult);
  picker.launchImageLibraryAsync.mockResolvedValue(pickedResult);
  mockImage(4000, 3000);
});

test.each(['camera', 'library'])('a photo from the %s comes as JPEG bytes', async (source) => {
  expect(await devicePhotos.pickPhoto(source)).toEqual({
    status: 'picked',
    jpegBase64: 'jpeg bytes',
  });
});

test.each([
  { width: 4000, height: 3000, expected: [[{ width: 1600 }]] },
  { width: 3000, height: 4000, expected: [[{ height: 1600 }]] },
  { width: 1600, height: 1200, expected: [] },
])('a $width × $height photo is resized with $expected', async ({ width, height, expected }) => {
  const context = mockImage(width, height);

  await devicePhotos.pickPhoto('camera');

  expect(context.resize.mock.calls).toEqual(expected);
});

test('the camera stays closed when its permission is refused', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library opens with no permission request', async () => {
  await devicePhotos.pickPhoto('library');

  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('closing the picker cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(canceledResult);

  expect(await devicePhotos.pickPhoto('library')).toEqual({ status: 'canceled' });
});

test.each([
  [pickedResult, 'jpeg bytes'],
  [canceledResult, null],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, null],
  [null, null],
])('the pending result %j recovers %s', async (pendingResult, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotos.recoverPhoto()).toBe(expected);
});
