import {PhotoError} from '../../src/domain/photo';

function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizeImage(file, maxSide) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return canvas.convertToBlob({type, quality: 0.7});
}

/**
 * The file dialog stands in for both the camera and the library. To see a failure, set
 * `document.body.dataset.photoError` to the code of a PhotoError.
 */
export const browserPhotoPicker = {
  async pickPhoto(_source, maxSide) {
    const {photoError} = document.body.dataset;
    if (photoError) {
      throw new PhotoError(photoError);
    }
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    // As on a phone, a file that cannot be resized is passed on unchanged.
    const blob = await resizeImage(file, maxSide).catch(() => file);
    return blob.arrayBuffer();
  },
  reportsCameraDenial: false,
  async openSettings() {
    document.body.dataset.openedSettings = 'true';
  },
};
