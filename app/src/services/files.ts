import type { NamedFile } from '@farm/core/api/multipart';

interface SharedFile {
  /** With its extension, and with no directory. */
  name: string;
  mediaType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

interface Download extends Omit<SharedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the number of bytes downloaded so far. */
  onProgress: (byteCount: number) => void;
}

type PickResult =
  { status: 'picked'; files: NamedFile[] } | { status: 'canceled' } | { status: 'tooLarge' };

export interface Files {
  /** Opens the system's file picker. Files that total over `maxByteCount` are not loaded. */
  pickFiles: (maxByteCount: number) => Promise<PickResult>;
  /** Offers `file` in the share sheet, from which the user saves or sends it. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Streams `url` to disk, and then offers that file in the share sheet. */
  shareDownload: (download: Download) => Promise<void>;
  /** Deletes the app's own copies of shared files and picked photos. */
  deleteCachedFiles: () => void;
}
