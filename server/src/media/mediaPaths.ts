import {createHash} from 'node:crypto';

export type MediaKind = 'photos' | 'panoramas';

/** Returns a content-addressed path, so that a stored file never changes. */
export function getMediaPath(kind: MediaKind, jpeg: Uint8Array): string {
  const digest = createHash('sha256').update(jpeg).digest('hex');
  return `${kind}/${digest.slice(0, 32)}.jpg`;
}

/** Returns false for any file in `MEDIA_DIR` that no importer wrote. */
export function isMediaPath(relativePath: string): boolean {
  return /^(photos|panoramas)\/[0-9a-f]{32}\.jpg$/.test(relativePath);
}
