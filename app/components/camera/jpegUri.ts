/** Keeps each call of `String.fromCharCode` under the engines' argument limits. */
const CHUNK_LENGTH = 8192;

/** A data URI, so that a still which is shown only briefly leaves no file behind. */
export function createJpegUri(jpeg: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < jpeg.length; offset += CHUNK_LENGTH) {
    binary += String.fromCharCode(...jpeg.subarray(offset, offset + CHUNK_LENGTH));
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}
