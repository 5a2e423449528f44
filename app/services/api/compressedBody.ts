import { Gzip, strToU8 } from 'fflate';

/** The thread is released after each slice, so that a capture in progress keeps up with the camera. */
const SLICE_SIZE_BYTES = 32 * 1024;

interface CompressedBody<Body> {
  body: Body;
  headers: Record<string, string>;
  bodySerializer(): Uint8Array;
}

async function gzipInSlices(bytes: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1 }, (part) => parts.push(part));
  for (let start = 0; start < bytes.length; start += SLICE_SIZE_BYTES) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    const end = start + SLICE_SIZE_BYTES;
    gzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  const compressed = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    compressed.set(part, offset);
    offset += part.length;
  }
  return compressed;
}

/** Request options that send `body` as gzipped JSON, which shrinks a track to about a fifth. */
export async function compressBody<Body>(body: Body): Promise<CompressedBody<Body>> {
  const compressed = await gzipInSlices(strToU8(JSON.stringify(body)));
  return { body, headers: { 'Content-Encoding': 'gzip' }, bodySerializer: () => compressed };
}
