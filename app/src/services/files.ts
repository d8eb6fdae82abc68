interface SharedFile {
  /** With its extension, and with no directory. */
  name: string;
  mediaType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Offers `file` in the share sheet, from which the user saves or sends it. */
  shareFile: (file: SharedFile) => Promise<void>;
}
