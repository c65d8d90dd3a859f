export type PhotoSource = 'camera' | 'library';

export interface Camera {
  /** Null when the user cancels. */
  pick(source: PhotoSource): Promise<{ uri: string } | 'denied' | null>;
  /** An upright JPEG of at most `PHOTO.side` pixels, with no metadata. It uses up what was picked. */
  prepare(picked: { uri: string }): Promise<Uint8Array>;
}
