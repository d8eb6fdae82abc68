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

function countBlocks({ widthPx, heightPx, blockSizePx }: GeoTiffLayout) {
  return Math.ceil(widthPx / blockSizePx) * Math.ceil(heightPx / blockSizePx);
}

/** Predictor 2 stores each sample as its difference from the one on its left. */
function computeBlockDifferences(
  layout: GeoTiffLayout,
  blockIndex: number,
  createSampler: CreateSampler<number>,
) {
  const { blockSizePx, pixelSizeM } = layout;
  const blocksPerRow = Math.ceil(layout.widthPx / blockSizePx);
  const westM = layout.originXM + (blockIndex % blocksPerRow) * blockSizePx * pixelSizeM;
  const northM = layout.originYM - Math.floor(blockIndex / blocksPerRow) * blockSizePx * pixelSizeM;
  const getSample = createSampler([westM, northM]);

  const SampleArray = layout.bitsPerSample === 8 ? Uint8Array : Uint16Array;
  const differences = new SampleArray(blockSizePx ** 2);
  for (let row = 0; row < blockSizePx; row++) {
    const yM = northM - (row + 0.5) * pixelSizeM;
    let previousSample = 0;
    for (let column = 0; column < blockSizePx; column++) {
      const sample = getSample(westM + (column + 0.5) * pixelSizeM, yM);
      differences[row * blockSizePx + column] = sample - previousSample;
      previousSample = sample;
    }
  }
  return differences;
}

/** A GeoTIFF that is never stored: a read computes only the blocks that its range touches. */
export function createGeneratedGeoTiff(
  layout: GeoTiffLayout,
  createSampler: CreateSampler<number>,
): AssetFile {
  const emptyBlock = new Uint8Array((layout.blockSizePx ** 2 * layout.bitsPerSample) / 8);
  const blockByteLength = deflateToFixedLength(emptyBlock).length;
  const blockByteLengths = new Array<number>(countBlocks(layout)).fill(blockByteLength);
  const header = encodeGeoTiffHeader(layout, blockByteLengths);
  const getBlockIndex = (byte: number) => Math.floor((byte - header.length) / blockByteLength);

  function readRange(firstByte: number, lastByte: number) {
    const clipToRange = (part: Buffer, partOffset: number) =>
      part.subarray(Math.max(firstByte - partOffset, 0), lastByte + 1 - partOffset);

    const parts = [clipToRange(header, 0)];
    const lastIndex = getBlockIndex(lastByte);
    for (let index = Math.max(getBlockIndex(firstByte), 0); index <= lastIndex; index++) {
      const block = deflateToFixedLength(computeBlockDifferences(layout, index, createSampler));
      parts.push(clipToRange(block, header.length + index * blockByteLength));
    }
    return Buffer.concat(parts);
  }

  return { byteLength: header.length + blockByteLengths.length * blockByteLength, readRange };
}

/** A whole GeoTIFF with compressed blocks, which cost a reader as much as real ones do. */
export function encodeGeoTiff(layout: GeoTiffLayout, createSampler: CreateSampler<number>) {
  const blocks = Array.from({ length: countBlocks(layout) }, (_, blockIndex) =>
    deflateSync(computeBlockDifferences(layout, blockIndex, createSampler)),
  );
  const blockByteLengths = blocks.map((block) => block.length);
  return Buffer.concat([encodeGeoTiffHeader(layout, blockByteLengths), ...blocks]);
}
