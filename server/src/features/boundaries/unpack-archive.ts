import { ProblemError } from '../../http/problem-error';
import { unpackZip } from '../../zip/unpack-zip';

const MAX_UNPACKED_MB = 50;
const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

/** The content of each file, by its path in lower case. */
export type Archive = Map<string, Buffer>;

export async function unpackArchive(bytes: Buffer): Promise<Archive> {
  const files = await unpackZip(bytes, MAX_UNPACKED_MB * 1024 * 1024);
  if (!files) {
    throw new ProblemError(
      'boundaryArchiveTooLarge',
      `The archive exceeds the limit of ${MAX_UNPACKED_MB} MB unpacked`,
    );
  }
  return new Map(
    [...files]
      .filter(([path]) => !MACOS_METADATA_PATH.test(path))
      .map(([path, content]) => [path.toLowerCase(), content]),
  );
}
