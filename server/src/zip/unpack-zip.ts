import { buffer } from 'node:stream/consumers';
import { crc32, inflateRawSync } from 'node:zlib';

import { sumBy } from 'es-toolkit';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

const STORED_METHOD = 0;
/** zlib allocates another chunk as soon as one is full. */
const SPARE_CHUNK_BYTES = 256;

/** The content of each file by its path, or null when the total exceeds `maxBytes`. */
export async function unpackZip(
  bytes: Buffer,
  maxBytes: number,
): Promise<Map<string, Buffer> | null> {
  // The stated sizes allow an early refusal but may be false, so the inflated bytes are counted too.
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: false });
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  if (sumBy(entries, getStatedSize) > maxBytes) return null;

  const files = new Map<string, Buffer>();
  let byteCount = 0;
  for (const entry of entries) {
    const content = await readEntry(zip, entry, maxBytes);
    if (!content) return null;
    byteCount += content.length;
    if (byteCount > maxBytes) return null;
    // yauzl does not check it, and a damaged file can still be parsed, as other numbers.
    if (crc32(content) !== entry.crc32) {
      throw new Error(`Zip entry "${entry.fileName}" fails its CRC-32 check`);
    }
    files.set(entry.fileName, content);
  }
  return files;
}

/**
 * The compressed size cannot be understated. So it bounds both the bytes read for entries that share
 * their data, and the chunk count of an entry with a false `uncompressedSize`.
 */
function getStatedSize({ compressedSize, uncompressedSize }: Entry): number {
  return Math.max(compressedSize, uncompressedSize);
}

/** Null when `entry` inflates to more than `maxBytes`. It blocks, so callers run in a thread. */
async function readEntry(zip: ZipFile, entry: Entry, maxBytes: number): Promise<Buffer | null> {
  if (!entry.canDecodeFileData()) {
    throw new Error(`Zip entry "${entry.fileName}" is encrypted or has an unsupported compression`);
  }
  const data = await buffer(await zip.openReadStreamPromise(entry, { decodeFileData: false }));
  if (entry.compressionMethod === STORED_METHOD) return data;

  // One chunk holds the whole file. Joining the chunks of a stream would take twice its memory.
  const chunkSize = getStatedSize(entry) + SPARE_CHUNK_BYTES;
  try {
    return inflateRawSync(data, { chunkSize, maxOutputLength: maxBytes });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
