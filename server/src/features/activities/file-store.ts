/** Private storage for files. A key is `<ownerId>/<name>`, made by the server and written once. */
export interface FileStore {
  putFile: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Null if there is no file at `key`. */
  getFile: (key: string) => Promise<Uint8Array | null>;
  /** Also succeeds if there is no file at `key`. */
  deleteFile: (key: string) => Promise<void>;
}
