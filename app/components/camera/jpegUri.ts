/** Keeps each call of `String.fromCharCode` under the engines' argument limits. */
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return btoa(binary);
}

/** A data URI, so that a still which is shown only briefly leaves no file behind. */
export function createJpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${encodeBase64(jpeg)}`;
}
