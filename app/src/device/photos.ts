import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Photos } from '../services/photos';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

const pickerOptions: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

export const devicePhotos: Photos = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync(pickerOptions)
        : await ImagePicker.launchImageLibraryAsync(pickerOptions);
    const asset = assets?.[0];
    if (!asset) return { status: 'canceled' };
    return { status: 'picked', jpegBase64: await shrinkPhoto(asset.uri) };
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? shrinkPhoto(asset.uri) : null;
  },
};

async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const resized = await context.renderAsync();
  const { base64 } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // Each holds a native bitmap, which would otherwise stay until the next garbage collection.
  for (const sharedObject of [context, original, resized]) sharedObject.release();

  if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
  return base64;
}
