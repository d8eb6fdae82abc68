import { ImageSource, Layer } from '@maplibre/maplibre-react-native';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';

import type { MapImage } from '../../services/map';
import { IMAGE_SOURCE_ID, imageLayer, LOWEST_SHAPE_LAYER_ID } from '../../ui/map/map-layers';

/**
 * Android parses an image source's URL with `java.net.URL`, which rejects the `data:` scheme, so
 * the PNG is kept in a cache file for as long as it is shown.
 */
export function NativeMapImage({ image }: { image: MapImage }) {
  const [fileUri, setFileUri] = useState<string>();

  useEffect(() => writeTemporaryPng(image.pngBase64, setFileUri), [image.pngBase64]);

  if (fileUri === undefined) return null;
  return (
    <ImageSource id={IMAGE_SOURCE_ID} url={fileUri} coordinates={image.corners}>
      <Layer {...imageLayer} beforeId={LOWEST_SHAPE_LAYER_ID} />
    </ImageSource>
  );
}

/** Returns a function that deletes the file. */
function writeTemporaryPng(pngBase64: string, onWritten: (fileUri: string) => void) {
  const file = new File(Paths.cache, `map-image-${randomUUID()}.png`);
  file.write(pngBase64, { encoding: 'base64' });
  onWritten(file.uri);
  return () => {
    // The system may have emptied the cache directory, and `delete` throws for a missing file.
    if (file.exists) file.delete();
  };
}
