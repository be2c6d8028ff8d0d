/** A file that cannot be imported at all. `code` is a key of the `import.fileErrors` translations. */
export class ImportFileError extends Error {
  constructor(code, message, {rowNumber, cause} = {}) {
    super(message, {cause});
    this.name = 'ImportFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
