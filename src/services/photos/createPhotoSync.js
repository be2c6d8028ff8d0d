import {WriteSource} from '../../database/createDatabase';
import {
  listMissingPhotoIds,
  listPendingPhotoIds,
  markPhotoSynced,
} from '../../queries/photos';
import {createTransferQueue} from './createTransferQueue';

/**
 * The photo transfers of one token. They run beside the record runs, which never wait for them.
 *
 * @param {object} options
 * @param {import('../../api/createApi').Credentials} options.credentials
 * @param {(changes: object) => void} options.onStateChange
 * @param {() => Promise<void>} options.onUpload
 * @param {() => void} options.onUnauthorized
 */
export function createPhotoSync({
  api,
  database,
  photos,
  credentials,
  onStateChange,
  onUpload,
  onUnauthorized,
}) {
  function createQueue(listIds, transferPhoto, errorField) {
    return createTransferQueue({
      listIds: () => database.read(listIds),
      transferPhoto,
      signal: credentials.signal,
      onPassEnd: error =>
        error?.code === 'unauthorized'
          ? onUnauthorized()
          : onStateChange({[errorField]: error}),
    });
  }

  async function uploadPhoto(id) {
    await api.putPhoto(credentials, id, await photos.readPhoto(id));
    await database.writeAs(WriteSource.DEVICE, markPhotoSynced, id);
    await onUpload();
  }

  async function downloadPhoto(id) {
    await photos.storeDownload(id, await api.getPhoto(credentials, id));
  }

  const queues = [
    createQueue(listPendingPhotoIds, uploadPhoto, 'photoUploadError'),
    createQueue(listMissingPhotoIds, downloadPhoto, 'photoDownloadError'),
  ];
  const [uploads] = queues;

  return {
    requestTransfers: () => queues.forEach(queue => queue.requestPass()),
    clearSkippedIds: () => queues.forEach(queue => queue.clearSkippedIds()),
    waitForUploads: uploads.waitUntilIdle,
    waitUntilIdle: () =>
      Promise.all(queues.map(queue => queue.waitUntilIdle())),
  };
}
