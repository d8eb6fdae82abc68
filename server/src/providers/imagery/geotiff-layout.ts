import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';

import type { GridRectangle } from '../../raster/pixel-window';
import type { FetchRange } from './byte-range';

/** The header of a Sentinel-2 band, block offsets included, takes under 5 kB. */
const HEADER_BYTES = 16_384;
const DEFLATE_COMPRESSION = 8;
const UNSIGNED_SAMPLE_FORMAT = 1;
const NO_PREDICTOR = 1;
const HORIZONTAL_PREDICTOR = 2;

interface ExpectedFormat {
  epsg: number;
  cellSizeM: number;
  bytesPerSample: 1 | 2;
}

/** Where the blocks of a GeoTIFF's full-resolution image are, in the file and on the grid. */
export interface GeoTiffLayout {
  url: string;
  extent: GridRectangle;
  blockWidth: number;
  blockHeight: number;
  bytesPerSample: 1 | 2;
  hasPredictor: boolean;
  blockOffsets: ArrayLike<number>;
  blockByteCounts: ArrayLike<number>;
}

/** Throws unless the file is a single-band, little-endian DEFLATE image in the expected format. */
export async function readGeoTiffLayout(
  fetchRange: FetchRange,
  url: string,
  expected: ExpectedFormat,
): Promise<GeoTiffLayout> {
  const header = await fetchRange(url, 0, Buffer.alloc(HEADER_BYTES));
  try {
    const image = await openImage(header);
    const directory = image.getFileDirectory();
    const predictor = (await directory.loadValue('Predictor')) ?? NO_PREDICTOR;
    assertFormat(image, predictor, expected);
    const [eastingM = NaN, northingM = NaN] = image.getOrigin();
    const { cellSizeM, bytesPerSample } = expected;
    return {
      url,
      extent: {
        column: Math.round(eastingM / cellSizeM),
        row: Math.round(-northingM / cellSizeM),
        width: image.getWidth(),
        height: image.getHeight(),
      },
      blockWidth: image.getTileWidth(),
      blockHeight: image.getTileHeight(),
      bytesPerSample,
      hasPredictor: predictor === HORIZONTAL_PREDICTOR,
      blockOffsets:
        (await directory.loadValue(image.isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [],
      blockByteCounts:
        (await directory.loadValue(image.isTiled ? 'TileByteCounts' : 'StripByteCounts')) ?? [],
    };
  } catch (error) {
    throw new Error(`Unsupported GeoTIFF ${url}: ${String(error)}`, { cause: error });
  }
}

async function openImage(header: Uint8Array) {
  const file = await fromArrayBuffer(new Uint8Array(header).buffer);
  return file.getImage();
}

function assertFormat(image: GeoTIFFImage, predictor: number, expected: ExpectedFormat) {
  const { epsg, cellSizeM, bytesPerSample } = expected;
  const directory = image.getFileDirectory();
  const [eastingM = NaN, northingM = NaN] = image.getOrigin();
  const [cellWidthM, cellHeightM] = image.getResolution();
  const checks: [name: string, actual: unknown, allowed: unknown[]][] = [
    ['little-endian', image.littleEndian, [true]],
    ['Compression', directory.getValue('Compression'), [DEFLATE_COMPRESSION]],
    ['Predictor', predictor, [NO_PREDICTOR, HORIZONTAL_PREDICTOR]],
    ['SamplesPerPixel', image.getSamplesPerPixel(), [1]],
    ['SampleFormat', image.getSampleFormat(), [UNSIGNED_SAMPLE_FORMAT]],
    ['BitsPerSample', image.getBitsPerSample(), [8 * bytesPerSample]],
    ['EPSG code', image.getGeoKeys()?.ProjectedCSTypeGeoKey, [epsg]],
    ['cell width', cellWidthM, [cellSizeM]],
    ['cell height', cellHeightM, [-cellSizeM]],
    ['easting modulo cell size', eastingM % cellSizeM, [0]],
    ['northing modulo cell size', northingM % cellSizeM, [0]],
  ];
  for (const [name, actual, allowed] of checks) {
    if (!allowed.includes(actual)) {
      throw new Error(`${name} is ${String(actual)}, expected ${allowed.join(' or ')}`);
    }
  }
}
