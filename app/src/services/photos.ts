export type PhotoSource = 'camera' | 'library';

type PhotoResult =
  { status: 'picked'; jpegBase64: string } | { status: 'canceled' } | { status: 'denied' };

/** A photo comes as its bytes, shrunk for a weak connection: the picker's own file is temporary. */
export interface Photos {
  /** Asks for the camera's permission when `source` needs it. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** The base64 JPEG that was picked while Android had destroyed the app, if there is one. */
  recoverPhoto: () => Promise<string | null>;
}
