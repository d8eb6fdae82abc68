import { constants, deflateSync } from 'node:zlib';

import { encodeGeoTiffHeader, type GeoTiffLayout } from './geotiff-header';
import type { AssetFile } from './imagery-source';
import type { Point } from './tile-grid';

/** Called once a block, with its north-west corner. The result samples UTM points in the block. */
export type CreateSampler<Sample> = (blockOrigin: Point) => (xM: number, yM: number) => Sample;

/** At level 0 the output's length depends on the input's length alone, which fixes the offsets. */
function deflateToFixedLength(samples: Uint8Array | Uint16Array) {
  return deflateSync(samples, { level: constants.Z_NO_COMPRESSION });
}

function encodeBlock(
  { blockSizePx, pixelSizeM, bitsPerSample }: GeoTiffLayout,
  blockOrigin: Point,
  createSampler: CreateSampler<number>,
) {
  const [originXM, originYM] = blockOrigin;
  const getSample = createSampler(blockOrigin);
  const SampleArray = bitsPerSample === 8 ? Uint8Array : Uint16Array;
  // Predictor 2 stores each sample as its difference from the one on its left.
  const differences = new SampleArray(blockSizePx ** 2);
  for (let row = 0; row < blockSizePx; row++) {
    const yM = originYM - (row + 0.5) * pixelSizeM;
    let previousSample = 0;
    for (let column = 0; column < blockSizePx; column++) {
      const sample = getSample(originXM + (column + 0.5) * pixelSizeM, yM);
      differences[row * blockSizePx + column] = sample - previousSample;
      previousSample = sample;
    }
  }
  return deflateToFixedLength(differences);
}

/** A GeoTIFF that is never stored: a read computes only the blocks that its range touches. */
export function createGeneratedGeoTiff(
  layout: GeoTiffLayout,
  createSampler: CreateSampler<number>,
): AssetFile {
  const { blockSizePx, originXM, originYM } = layout;
  const blockSizeM = blockSizePx * layout.pixelSizeM;
  const blocksPerRow = Math.ceil(layout.widthPx / blockSizePx);
  const blockCount = blocksPerRow * Math.ceil(layout.heightPx / blockSizePx);
  const emptyBlock = new Uint8Array((blockSizePx ** 2 * layout.bitsPerSample) / 8);
  const blockByteLength = deflateToFixedLength(emptyBlock).length;
  const header = encodeGeoTiffHeader(layout, blockCount, blockByteLength);
  const getBlockIndex = (byte: number) => Math.floor((byte - header.length) / blockByteLength);

  function readRange(firstByte: number, lastByte: number) {
    const clipToRange = (part: Buffer, partOffset: number) =>
      part.subarray(Math.max(firstByte - partOffset, 0), lastByte + 1 - partOffset);

    const parts = [clipToRange(header, 0)];
    const lastIndex = getBlockIndex(lastByte);
    for (let index = Math.max(getBlockIndex(firstByte), 0); index <= lastIndex; index++) {
      const blockOrigin: Point = [
        originXM + (index % blocksPerRow) * blockSizeM,
        originYM - Math.floor(index / blocksPerRow) * blockSizeM,
      ];
      const block = encodeBlock(layout, blockOrigin, createSampler);
      parts.push(clipToRange(block, header.length + index * blockByteLength));
    }
    return Buffer.concat(parts);
  }

  return { byteLength: header.length + blockCount * blockByteLength, readRange };
}
