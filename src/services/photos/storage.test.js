import {addExpense, addProduct} from '../../../test/factories';
import {
  addProductWithPhoto,
  buildJpeg,
  encodeBytes,
  listPhotoLabels,
  pickPhoto,
  setProductPhoto,
} from '../../../test/fakePhotos';
import {setUpPhones} from '../../../test/setUpPhones';
import {removeProduct} from '../../queries/products';

const fixture = setUpPhones();
let phone;

beforeEach(async () => {
  phone = await fixture.addPhone();
});

describe('adding a photo', () => {
  test('gives it a URI without an account', async () => {
    const id = await pickPhoto(phone);

    expect(phone.photos.getUri(id)).toBe(`file:///photos/${id}.jpg`);
  });

  test('gives each photo a new id', async () => {
    expect(await pickPhoto(phone)).not.toBe(await pickPhoto(phone));
  });

  test('stores nothing when the picker is cancelled', async () => {
    expect(await pickPhoto(phone, null)).toBeNull();
    expect(listPhotoLabels(phone)).toEqual([]);
  });

  test.each([
    ['a PNG', encodeBytes('\x89PNG\r\n\x1a\n')],
    ['exactly 2 MiB', buildJpeg('x'.repeat(2_097_149))],
  ])('accepts %s', async (_, content) => {
    await pickPhoto(phone, content);

    expect(phone.photoFiles.contents.size).toBe(1);
  });

  test.each([
    ['a GIF', encodeBytes('GIF89a'), 'unsupportedType'],
    ['an empty file', encodeBytes(''), 'unsupportedType'],
    ['one byte over 2 MiB', buildJpeg('x'.repeat(2_097_150)), 'tooLarge'],
  ])('refuses %s', async (_, content, code) => {
    await expect(pickPhoto(phone, content)).rejects.toMatchObject({code});
    expect(phone.photoFiles.contents.size).toBe(0);
  });
});

describe('a launch', () => {
  test('keeps the photos of products and expenses', async () => {
    await addProductWithPhoto(phone, 'honey');
    const photoId = await pickPhoto(phone, buildJpeg('receipt'));
    await addExpense(phone.database, {photoId});

    await phone.restart();

    expect(listPhotoLabels(phone)).toEqual(['honey', 'receipt']);
    expect(phone.photos.getUri(photoId)).not.toBeNull();
  });

  test('removes a replaced photo', async () => {
    const product = await addProductWithPhoto(phone, 'old');
    const photoId = await pickPhoto(phone, buildJpeg('new'));
    await setProductPhoto(phone, product, photoId);

    await phone.restart();

    expect(listPhotoLabels(phone)).toEqual(['new']);
  });

  test('removes the photo of a discarded form', async () => {
    await pickPhoto(phone);

    await phone.restart();

    expect(listPhotoLabels(phone)).toEqual([]);
  });

  test('removes the photo of a deleted product', async () => {
    const product = await addProductWithPhoto(phone);
    await phone.database.write(removeProduct, product.id);

    await phone.restart();

    expect(listPhotoLabels(phone)).toEqual([]);
  });

  test('keeps a photo that a duplicate still uses', async () => {
    const product = await addProductWithPhoto(phone, 'honey');
    await addProduct(phone.database, {photoId: product.photoId});
    await setProductPhoto(phone, product, null);

    await phone.restart();

    expect(listPhotoLabels(phone)).toEqual(['honey']);
  });

  test('gives no URI for a photo whose file is gone', async () => {
    const {photoId} = await addProductWithPhoto(phone);
    phone.photoFiles.contents.clear();

    await phone.restart();

    expect(phone.photos.getUri(photoId)).toBeNull();
  });

  test('completes when the photo directory is unreadable', async () => {
    phone.photoFiles.listIds = () => Promise.reject(new Error('EIO'));

    await phone.restart();

    expect(phone.account.getState().status).toBe('noAccount');
  });
});

test('keeps the photo of an open form through a sync', async () => {
  await phone.signIn();
  await pickPhoto(phone, buildJpeg('unsaved'));

  await phone.sync.syncNow();
  await phone.sync.waitUntilIdle();

  expect(listPhotoLabels(phone)).toEqual(['unsaved']);
});

test('removes every file when the phone is erased', async () => {
  await addProductWithPhoto(phone);

  await phone.account.eraseData();

  expect(listPhotoLabels(phone)).toEqual([]);
});
