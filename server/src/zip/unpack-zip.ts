import { sumBy } from 'es-toolkit';
import { type Entry, fromBufferPromise } from 'yauzl';

/** The content of each file by its path, or null when the total exceeds `maxBytes`. */
export async function unpackZip(
  bytes: Buffer,
  maxBytes: number,
): Promise<Map<string, Buffer> | null> {
  // The stated sizes allow an early refusal but may be false, so the inflated bytes are counted too.
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: false });
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  if (sumBy(entries, ({ uncompressedSize }) => uncompressedSize) > maxBytes) return null;

  const files = new Map<string, Buffer>();
  let byteCount = 0;
  for (const entry of entries) {
    const stream: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry);
    const chunks: Buffer[] = [];
    for await (const chunk of stream) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) return null;
      chunks.push(chunk);
    }
    files.set(entry.fileName, Buffer.concat(chunks));
  }
  return files;
}
