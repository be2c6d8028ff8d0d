import {WriteSource} from '../../database/createDatabase';
import {checkPhoto, MAX_PHOTO_SIDES} from '../../domain/photo';
import {
  createPhoto,
  markPhotoSynced,
  reconcilePhotos,
} from '../../queries/photos';
import {createStore} from '../createStore';

/**
 * @typedef {object} PhotoFiles The platform's storage, one file for each photo id.
 * @property {() => Promise<string[]>} listIds
 * @property {(id: string) => string} getUri For an Image. Valid only until the app exits.
 * @property {(id: string) => Promise<ArrayBuffer>} readPhoto
 * @property {(id: string, content: ArrayBuffer) => Promise<void>} writePhoto Atomic.
 * @property {(id: string) => Promise<void>} removePhoto
 *
 * @typedef {object} PhotoPicker
 * @property {(source: 'camera'|'library', maxSide: number) => Promise<ArrayBuffer|null>} pickPhoto
 *   Resolves to null if cancelled, and rejects with a PhotoError.
 * @property {boolean} reportsCameraDenial If false, a denied camera looks like a cancellation.
 * @property {() => Promise<void>} openSettings Opens the app's page in the phone's settings.
 */

/**
 * The photos on this phone. Their ids are held in memory, so showing one needs no query.
 *
 * @param {{database: object, photoFiles: PhotoFiles, photoPicker: PhotoPicker}} services
 */
export function createPhotoService({database, photoFiles, photoPicker}) {
  const storedIds = createStore(new Set());

  /** @returns {string|null} Null while this phone lacks the photo. */
  function getUri(id) {
    return storedIds.getState().has(id) ? photoFiles.getUri(id) : null;
  }

  async function writePhoto(id, content) {
    await photoFiles.writePhoto(id, content);
    storedIds.setState(new Set(storedIds.getState()).add(id));
  }

  /**
   * Lets the vendor take or choose a photo, and stores it under a new id.
   *
   * @param {'camera'|'library'} source
   * @param {'product'|'receipt'} kind
   * @returns {Promise<string|null>} The id, or null if the vendor cancelled.
   */
  async function addPhoto(source, kind) {
    const content = await photoPicker.pickPhoto(source, MAX_PHOTO_SIDES[kind]);
    if (!content) {
      return null;
    }
    checkPhoto(content);
    const id = await database.writeAs(WriteSource.DEVICE, createPhoto);
    await writePhoto(id, content);
    return id;
  }

  async function storeDownload(id, content) {
    await writePhoto(id, content);
    await database.writeAs(WriteSource.DEVICE, markPhotoSynced, id);
  }

  /**
   * Loads the stored ids, and removes the files that no record refers to. Call it only while no
   * form can be open, because an unsaved form's photo is unreferenced too. Never rejects.
   */
  async function reconcileFiles() {
    try {
      const fileIds = await photoFiles.listIds();
      storedIds.setState(new Set(fileIds));
      const keptIds = new Set(
        await database.writeAs(WriteSource.DEVICE, reconcilePhotos, fileIds),
      );
      storedIds.setState(keptIds);
      await Promise.allSettled(
        fileIds.filter(id => !keptIds.has(id)).map(photoFiles.removePhoto),
      );
    } catch {
      // Selling does not depend on photos, and the next launch tries again.
    }
  }

  return {
    getUri,
    subscribe: storedIds.subscribe,
    addPhoto,
    readPhoto: id => photoFiles.readPhoto(id),
    storeDownload,
    reconcileFiles,
  };
}
