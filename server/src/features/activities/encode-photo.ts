import { MAX_PHOTO_MEGAPIXELS } from '@farm/core/activities/photo-limits';
import sharp from 'sharp';

import { ProblemError } from '../../http/problem-error';

const MAX_SIDE_PX = 2048;

// Uploads are untrusted, so every other decoder, such as SVG's, is disabled for the process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

/** An upright JPEG with no metadata. Throws `invalidPhoto` or `photoTooManyPixels`. */
export async function encodePhoto(upload: Uint8Array): Promise<Uint8Array> {
  const { width, height } = await processImage(upload, (image) => image.metadata());
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new ProblemError(
      'photoTooManyPixels',
      `${width} × ${height} pixels exceeds the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
  return processImage(upload, (image) =>
    image
      .autoOrient()
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
}

async function processImage<Result>(
  upload: Uint8Array,
  operation: (image: ReturnType<typeof sharp>) => Promise<Result>,
): Promise<Result> {
  try {
    // The default of `failOn` also refuses the harmless warnings that some phones' JPEGs raise.
    return await operation(sharp(upload, { failOn: 'error', limitInputPixels: false }));
  } catch (cause) {
    throw new ProblemError('invalidPhoto', 'The body is not a complete JPEG, PNG or WebP file', {
      cause,
    });
  }
}
