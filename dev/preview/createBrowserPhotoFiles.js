/** Photos in the browser's Cache Storage, which outlives a reload. */
export function createBrowserPhotoFiles(storageName) {
  const objectUrls = new Map();
  const openCache = () => caches.open(`${storageName}:photos`);

  async function readPhoto(id) {
    const response = await (await openCache()).match(`/${id}`);
    return response.arrayBuffer();
  }

  function createObjectUrl(id, content) {
    objectUrls.set(id, URL.createObjectURL(new Blob([content])));
  }

  return {
    async listIds() {
      const requests = await (await openCache()).keys();
      const ids = requests.map(({url}) => new URL(url).pathname.slice(1));
      for (const id of ids) {
        createObjectUrl(id, await readPhoto(id));
      }
      return ids;
    },
    getUri: id => objectUrls.get(id),
    readPhoto,
    async writePhoto(id, content) {
      await (await openCache()).put(`/${id}`, new Response(content));
      createObjectUrl(id, content);
    },
    async removePhoto(id) {
      await (await openCache()).delete(`/${id}`);
      URL.revokeObjectURL(objectUrls.get(id));
    },
  };
}
