import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  chunks: AsyncIterable<string> | (string | Uint8Array)[];
  compress: boolean;
}

/** Takes the next entry only when the reader is ready for it, so memory use stays constant. */
export function createZipStream(entries: AsyncIterable<ZipEntry> | ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortOutput = (cause: unknown) =>
    output.destroy(new Error('Writing a ZIP entry failed', { cause }));

  async function addEntries() {
    for await (const { path, chunks, compress } of entries) {
      const content = Readable.from(chunks, { objectMode: false });
      zip.addReadStream(content, path, { compress });
      await finished(content);
    }
    zip.end();
  }

  zip.on('error', abortOutput);
  addEntries().catch(abortOutput);
  return output;
}
