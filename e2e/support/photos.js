import {getButton, openTab} from './app';
import {openNewProduct, fillFields, saveProduct} from './products';

function drawImage({width, height, color}) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'ivory';
  context.arc(width / 2, height / 2, Math.min(width, height) / 4, 0, 7);
  context.fill();
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** A JPEG for `choosePhoto`. Tests tell photos apart by their sizes. */
export async function createJpeg(page, width, height, color = 'darkgoldenrod') {
  const base64 = await page.evaluate(drawImage, {width, height, color});
  const buffer = Buffer.from(base64, 'base64');
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
}

export function clickPhotoOption(page, label) {
  return getButton(page.getByRole('dialog'), label).click();
}

/** Presses `label` in the open photo sheet, and returns the file dialog that stands in for the picker. */
export async function openPicker(page, label) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickPhotoOption(page, label),
  ]);
  return fileChooser;
}

/** Presses the form's `buttonLabel`, and picks `file` from the library. */
export async function choosePhoto(page, buttonLabel, file) {
  await getButton(page, buttonLabel).click();
  await (await openPicker(page, 'Choose from library')).setFiles(file);
}

export async function cancelCamera(page) {
  await getButton(page, 'Photo').click();
  const fileChooser = await openPicker(page, 'Take photo');
  await fileChooser.element().evaluate(input => {
    input.dispatchEvent(new Event('cancel'));
  });
}

/** Makes the picker reject with the PhotoError `code`, and opens it from the product form. */
export async function failPicker(page, code) {
  await page.evaluate(photoError => {
    document.body.dataset.photoError = photoError;
  }, code);
  await getButton(page, 'Photo').click();
  await clickPhotoOption(page, 'Take photo');
}

/** The pixel sizes of the photos within `locator`, such as ['400x300']. */
export function listPhotoSizes(locator) {
  return locator
    .locator('img')
    .evaluateAll(images =>
      images.map(image => `${image.naturalWidth}x${image.naturalHeight}`),
    );
}

/** Saves "Honey jar" through the form. */
export async function addProductWithPhoto(page, file) {
  await openNewProduct(page);
  await fillFields(page, {Name: 'Honey jar', Price: '8'});
  await choosePhoto(page, 'Photo', file);
  await getButton(page, 'View photo').waitFor();
  await saveProduct(page);
}

export async function openNewExpense(page) {
  await openTab(page, 'Reports');
  await getButton(page, 'See expenses').click();
  await getButton(page, 'New expense').click();
}
