function pickFile() {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(
        file
          ? {name: file.name, byteCount: file.size, readText: () => file.text()}
          : null,
      );
    });
    input.click();
  });
}

export const browserFilePicker = {pickFile};
