/** The server's limit for one photo. */
const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

/** The longest side in pixels. A receipt needs more, so that its small print stays legible. */
export const MAX_PHOTO_SIDES = {product: 1024, receipt: 2000};

const SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
};

/** A photo that could not be added. */
export class PhotoError extends Error {
  /** @param {'permissionDenied'|'cameraUnavailable'|'tooLarge'|'unsupportedType'|'pickFailed'} code */
  constructor(code, message = code) {
    super(message);
    this.name = 'PhotoError';
    this.code = code;
  }
}

/**
 * @param {ArrayBuffer} content
 * @returns {'image/jpeg'|'image/png'|null} The type that the first bytes declare.
 */
export function detectPhotoType(content) {
  const bytes = new Uint8Array(content);
  const type = Object.keys(SIGNATURES).find(candidate =>
    SIGNATURES[candidate].every((byte, index) => bytes[index] === byte),
  );
  return type ?? null;
}

export function checkPhotoSize(byteCount) {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new PhotoError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_PHOTO_BYTES}`,
    );
  }
}

/** Throws a PhotoError for content that the server would refuse. */
export function checkPhoto(content) {
  checkPhotoSize(content.byteLength);
  if (!detectPhotoType(content)) {
    throw new PhotoError('unsupportedType', 'content is not a JPEG or PNG');
  }
}
