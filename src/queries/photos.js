const PENDING_PHOTOS = `photos WHERE dirty
  AND EXISTS (SELECT 1 FROM photo_references WHERE photo_id = photos.id)`;

async function selectIds(connection, sql) {
  return (await connection.query(sql)).map(({id}) => id);
}

/** @returns {Promise<string>} The id of a photo that was picked on this phone. */
export async function createPhoto(connection) {
  const id = connection.createId();
  await connection.query('INSERT INTO photos (id, dirty) VALUES (?, 1)', [id]);
  return id;
}

/** Records that both this phone and the account hold the photo. */
export async function markPhotoSynced(connection, id) {
  await connection.query(
    'INSERT OR REPLACE INTO photos (id, dirty) VALUES (?, 0)',
    [id],
  );
}

export async function markAllPhotosDirty(connection) {
  await connection.query('UPDATE photos SET dirty = 1');
}

/** Photos that the account lacks. One that no saved record refers to is not pending. */
export function listPendingPhotoIds(connection) {
  return selectIds(connection, `SELECT id FROM ${PENDING_PHOTOS} ORDER BY id`);
}

export async function countPendingPhotos(connection) {
  const [{photoCount}] = await connection.query(
    `SELECT count(*) AS photo_count FROM ${PENDING_PHOTOS}`,
  );
  return photoCount;
}

/** Photos that a record refers to and this phone lacks, newest first. */
export function listMissingPhotoIds(connection) {
  return selectIds(
    connection,
    `SELECT photo_id AS id FROM photo_references EXCEPT SELECT id FROM photos
     ORDER BY id DESC`,
  );
}

/**
 * Leaves one row for each file that a record refers to. A file without a row becomes dirty.
 *
 * @param {string[]} fileIds
 * @returns {Promise<string[]>} The ids of the files to keep.
 */
export async function reconcilePhotos(connection, fileIds) {
  const keptIds = `SELECT value FROM json_each(?)
    INTERSECT SELECT photo_id FROM photo_references`;
  const parameters = [JSON.stringify(fileIds)];
  await connection.query(
    `DELETE FROM photos WHERE id NOT IN (${keptIds})`,
    parameters,
  );
  await connection.query(
    `INSERT OR IGNORE INTO photos (id, dirty) SELECT value, 1 FROM (${keptIds})`,
    parameters,
  );
  return selectIds(connection, 'SELECT id FROM photos');
}
