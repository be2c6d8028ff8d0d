import {
  answerDialog,
  createEmail,
  failRequests,
  getDialog,
  openSignedIn,
} from './support/account';
import {
  getButton,
  getChoice,
  getField,
  getText,
  openApp,
  openTab,
} from './support/app';
import {
  addProductWithPhoto,
  cancelCamera,
  choosePhoto,
  clickPhotoOption,
  createJpeg,
  failPicker,
  listPhotoSizes,
  openNewExpense,
} from './support/photos';
import {
  getProductButton,
  openNewProduct,
  openProduct,
  saveProduct,
} from './support/products';
import {sellForCash} from './support/selling';
import {expect, test} from './support/test';

function expectPhotos(locator, sizes) {
  return expect.poll(() => listPhotoSizes(locator)).toEqual(sizes);
}

test('a photo added offline on one phone reaches the second', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await openSignedIn(page, email);
  await openSignedIn(secondPage, email);
  await page.context().setOffline(true);
  await addProductWithPhoto(page, await createJpeg(page, 400, 300));

  await page.context().setOffline(false);

  await expectPhotos(getProductButton(secondPage, 'Honey jar'), ['400x300']);
});

test('a full account is explained, and sales still sync', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await openSignedIn(page, email);
  await failRequests(page, '/photos/', {
    status: 507,
    code: 'photo_quota_exceeded',
  });
  await addProductWithPhoto(page, await createJpeg(page, 400, 300));
  await openTab(page, 'Today');

  await sellForCash(page, 'Honey jar');

  await openTab(page, 'Settings');
  await expect(getText(page, /2 GB for photos is full/)).toBeVisible();
  await expect(getText(page, '1 photo still to upload')).toBeVisible();
  await openSignedIn(secondPage, email);
  await expect(
    secondPage.getByRole('group', {name: 'Revenue $8.00'}),
  ).toBeVisible();
  await expect(getProductButton(secondPage, 'Honey jar')).toContainText('HJ');
});

test.describe('without an account', () => {
  test.beforeEach(({page}) => openApp(page));

  test('keeps a resized product photo after a restart', async ({page}) => {
    await addProductWithPhoto(page, await createJpeg(page, 2048, 1536));

    await openApp(page);

    await expectPhotos(getProductButton(page, 'Honey jar'), ['1024x768']);
  });

  test('replaces a product photo', async ({page}) => {
    await addProductWithPhoto(page, await createJpeg(page, 400, 300));
    await openProduct(page, 'Honey jar');

    await choosePhoto(page, 'Photo', await createJpeg(page, 200, 100));
    await expectPhotos(getButton(page, 'View photo'), ['200x100']);
    await saveProduct(page);

    await expectPhotos(getProductButton(page, 'Honey jar'), ['200x100']);
  });

  test('shows the initials after a photo is removed', async ({page}) => {
    await addProductWithPhoto(page, await createJpeg(page, 400, 300));
    await openProduct(page, 'Honey jar');

    await getButton(page, 'Photo').click();
    await clickPhotoOption(page, 'Remove photo');
    await saveProduct(page);

    await expect(getProductButton(page, 'Honey jar')).toContainText('HJ');
  });

  test('replaces a product photo with a chosen icon', async ({page}) => {
    await addProductWithPhoto(page, await createJpeg(page, 400, 300));
    await openProduct(page, 'Honey jar');
    await expectPhotos(getButton(page, 'View photo'), ['400x300']);

    await getButton(page, 'Icon').click();
    await getChoice(page, 'Honey, beehive').click();
    await saveProduct(page);

    await expectPhotos(getProductButton(page, 'Honey jar'), []);
  });

  test('saves a receipt photo and shows it full screen', async ({page}) => {
    await openNewExpense(page);
    await getField(page, 'Amount').fill('92');
    await choosePhoto(
      page,
      'Add receipt photo',
      await createJpeg(page, 1500, 4000),
    );
    await getButton(page, /^Receipt photo/).waitFor();
    await getButton(page, 'Save expense').click();

    await getButton(page, /\$92\.00$/).click();
    await getButton(page, /^Receipt photo/).click();

    await expectPhotos(page.getByRole('dialog'), ['750x2000']);
  });

  test('refuses a file that is not a photo', async ({page}) => {
    await openNewProduct(page);

    await choosePhoto(page, 'Photo', {
      name: 'notes.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('Not an image'),
    });

    await expect(
      getDialog(page, 'This kind of image won’t work'),
    ).toBeVisible();
  });

  test('opens the settings after a denied permission', async ({page}) => {
    await openNewProduct(page);
    await failPicker(page, 'permissionDenied');

    await answerDialog(page, 'Open settings');

    await expect(page.locator('body')).toHaveAttribute('data-opened-settings');
  });

  test('explains the permission after a cancelled camera', async ({page}) => {
    await openNewProduct(page);
    await cancelCamera(page);

    await getButton(page, 'Allow camera').click();

    await expect(getDialog(page, 'Allow the camera')).toBeVisible();
  });
});
