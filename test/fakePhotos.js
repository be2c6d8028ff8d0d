import {updateProduct} from '../src/queries/products';
import {addProduct} from './factories';

export function encodeBytes(text) {
  return new Uint8Array(Buffer.from(text, 'latin1')).buffer;
}

/** The JPEG signature, followed by `label`. */
export function buildJpeg(label = 'honey') {
  return encodeBytes(`\xff\xd8\xff${label}`);
}

export function createFakePhotoFiles() {
  const contents = new Map();
  return {
    contents,
    listIds: async () => [...contents.keys()],
    getUri: id => `file:///photos/${id}.jpg`,
    async readPhoto(id) {
      if (!contents.has(id)) {
        throw new Error(`No file for photo ${id}`);
      }
      return contents.get(id);
    },
    async writePhoto(id, content) {
      contents.set(id, content);
    },
    async removePhoto(id) {
      contents.delete(id);
    },
  };
}

/** Resolves to `nextContent`, where null is a cancellation. */
export function createFakePhotoPicker() {
  const picker = {
    nextContent: null,
    pickPhoto: async () => picker.nextContent,
    reportsCameraDenial: true,
    openSettings: async () => {},
  };
  return picker;
}

/** Picks a photo as a form does, without saving a record. Resolves to its id. */
export function pickPhoto(phone, content = buildJpeg()) {
  phone.photoPicker.nextContent = content;
  return phone.photos.addPhoto('library', 'product');
}

/** @returns {Promise<object>} The stored product. */
export async function addProductWithPhoto(phone, label) {
  const photoId = await pickPhoto(phone, buildJpeg(label));
  return addProduct(phone.database, {photoId});
}

export function setProductPhoto(phone, {id}, photoId) {
  return phone.database.write(updateProduct, {id, photoId});
}

/** The sorted labels of the phone's files, as given to buildJpeg. */
export function listPhotoLabels({photoFiles}) {
  return [...photoFiles.contents.values()]
    .map(content => Buffer.from(content).toString('latin1', 3))
    .sort();
}
