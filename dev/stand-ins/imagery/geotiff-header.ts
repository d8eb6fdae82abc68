export interface GeoTiffLayout {
  epsg: number;
  originXM: number;
  originYM: number;
  pixelSizeM: number;
  widthPx: number;
  heightPx: number;
  blockSizePx: number;
  bitsPerSample: 8 | 16;
}

const FIELD_TYPES = {
  ascii: { code: 2, ArrayType: Uint8Array },
  short: { code: 3, ArrayType: Uint16Array },
  long: { code: 4, ArrayType: Uint32Array },
  double: { code: 12, ArrayType: Float64Array },
};

const TAGS = {
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  samplesPerPixel: 277,
  planarConfiguration: 284,
  predictor: 317,
  tileWidth: 322,
  tileLength: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  sampleFormat: 339,
  modelPixelScale: 33550,
  modelTiepoint: 33922,
  geoKeyDirectory: 34735,
  gdalNoData: 42113,
};

type DirectoryEntry = [tag: number, type: keyof typeof FIELD_TYPES, values: number[]];

/** Little-endian byte order, the magic number 42, and the directory's offset. */
const PREAMBLE = Buffer.from([0x49, 0x49, 42, 0, 8, 0, 0, 0]);
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const OFFSET_BYTES = 4;
/** Readers fetch this much for the header, which should not make the stand-in compute a block. */
const MIN_HEADER_BYTES = 16_384;
const DEFLATE_COMPRESSION = 8;
const HORIZONTAL_PREDICTOR = 2;

function listGeoKeys(epsg: number) {
  const versionAndKeyCount = [1, 1, 0, 3];
  const projectedModel = [1024, 0, 1, 1];
  const pixelIsArea = [1025, 0, 1, 1];
  const projectedCrs = [3072, 0, 1, epsg];
  return [...versionAndKeyCount, ...projectedModel, ...pixelIsArea, ...projectedCrs];
}

function listBlockOffsets(firstBlockOffset: number, blockByteLengths: number[]) {
  const offsets: number[] = [];
  let offset = firstBlockOffset;
  for (const byteLength of blockByteLengths) {
    offsets.push(offset);
    offset += byteLength;
  }
  return offsets;
}

function listEntries(
  layout: GeoTiffLayout,
  firstBlockOffset: number,
  blockByteLengths: number[],
): DirectoryEntry[] {
  return [
    [TAGS.imageWidth, 'long', [layout.widthPx]],
    [TAGS.imageLength, 'long', [layout.heightPx]],
    [TAGS.bitsPerSample, 'short', [layout.bitsPerSample]],
    [TAGS.compression, 'short', [DEFLATE_COMPRESSION]],
    [TAGS.photometricInterpretation, 'short', [1]],
    [TAGS.samplesPerPixel, 'short', [1]],
    [TAGS.planarConfiguration, 'short', [1]],
    [TAGS.predictor, 'short', [HORIZONTAL_PREDICTOR]],
    [TAGS.tileWidth, 'short', [layout.blockSizePx]],
    [TAGS.tileLength, 'short', [layout.blockSizePx]],
    [TAGS.tileOffsets, 'long', listBlockOffsets(firstBlockOffset, blockByteLengths)],
    [TAGS.tileByteCounts, 'long', blockByteLengths],
    [TAGS.sampleFormat, 'short', [1]],
    [TAGS.modelPixelScale, 'double', [layout.pixelSizeM, layout.pixelSizeM, 0]],
    [TAGS.modelTiepoint, 'double', [0, 0, 0, layout.originXM, layout.originYM, 0]],
    [TAGS.geoKeyDirectory, 'short', listGeoKeys(layout.epsg)],
    [TAGS.gdalNoData, 'ascii', [...Buffer.from('0\0')]],
  ];
}

function encodeEntries(entries: DirectoryEntry[]) {
  const directory = Buffer.alloc(ENTRY_COUNT_BYTES + entries.length * ENTRY_BYTES + OFFSET_BYTES);
  const parts: Buffer[] = [PREAMBLE, directory];
  let byteLength = PREAMBLE.length + directory.length;

  directory.writeUInt16LE(entries.length);
  entries.forEach(([tag, type, values], entryIndex) => {
    const { code, ArrayType } = FIELD_TYPES[type];
    const valueBytes = Buffer.from(new ArrayType(values).buffer);
    const entry = directory.subarray(ENTRY_COUNT_BYTES + entryIndex * ENTRY_BYTES);
    entry.writeUInt16LE(tag, 0);
    entry.writeUInt16LE(code, 2);
    entry.writeUInt32LE(values.length, 4);
    if (valueBytes.length <= OFFSET_BYTES) {
      valueBytes.copy(entry, 8);
    } else {
      entry.writeUInt32LE(byteLength, 8);
      parts.push(valueBytes);
      byteLength += valueBytes.length;
    }
  });
  return Buffer.concat(parts);
}

/** The start of a tiled GeoTIFF whose blocks follow it in row order. */
export function encodeGeoTiffHeader(layout: GeoTiffLayout, blockByteLengths: number[]) {
  const encodeHeader = (firstBlockOffset: number) =>
    encodeEntries(listEntries(layout, firstBlockOffset, blockByteLengths));
  // The offsets depend on the header's length, so a first pass measures it.
  const byteLength = Math.max(encodeHeader(0).length, MIN_HEADER_BYTES);
  return Buffer.concat([encodeHeader(byteLength)], byteLength);
}
