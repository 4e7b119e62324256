import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';

/** Turkish Windows saves text in its own code page, with no mark to say so. */
export const textOf = (bytes: Uint8Array) =>
  decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1254',
  });
