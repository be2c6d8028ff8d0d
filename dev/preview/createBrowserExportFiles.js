/** Keeps exported files in memory, and downloads them in place of the share sheet. */
export function createBrowserExportFiles() {
  const partsByName = new Map();
  const objectUrls = [];

  function downloadFile(name) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob(partsByName.get(name), {type: 'text/csv'}),
    );
    objectUrls.push(link.href);
    link.click();
  }

  return {
    async createFile(name) {
      partsByName.set(name, ['\ufeff']);
    },
    async appendText(name, text) {
      partsByName.get(name).push(text);
    },
    shareFiles: async names => names.forEach(downloadFile),
    async deleteAll() {
      partsByName.clear();
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
