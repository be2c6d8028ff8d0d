/** Exported files in memory. `textsByName` holds their contents. */
export function createFakeExportFiles() {
  const textsByName = new Map();
  return {
    textsByName,
    async createFile(name) {
      textsByName.set(name, '\ufeff');
    },
    async appendText(name, text) {
      textsByName.set(name, textsByName.get(name) + text);
    },
    async shareFiles() {},
    deleteAll: async () => textsByName.clear(),
  };
}
