/* global atob, btoa */
import {FileSystem} from 'react-native-file-access';

// Well below the number of arguments that Hermes allows in one call.
const CHUNK_BYTES = 8192;

/** @returns {Promise<ArrayBuffer>} */
export async function readBinaryFile(path) {
  const text = atob(await FileSystem.readFile(path, 'base64'));
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes.buffer;
}

/** @param {ArrayBuffer} content */
export function writeBinaryFile(path, content) {
  const bytes = new Uint8Array(content);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    chunks.push(String.fromCharCode.apply(null, chunk));
  }
  return FileSystem.writeFile(path, btoa(chunks.join('')), 'base64');
}
