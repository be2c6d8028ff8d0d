import {
  answerDialog,
  createEmail,
  failRequests,
  openSignedIn,
} from '../support/account';
import {
  closeSheet,
  getButton,
  getText,
  openApp,
  openTab,
  runQuery,
} from '../support/app';
import {
  addProductWithPhoto,
  cancelCamera,
  choosePhoto,
  clickPhotoOption,
  createJpeg,
  failPicker,
  openNewExpense,
} from '../support/photos';
import {openNewProduct, openProduct, saveProduct} from '../support/products';
import {test} from '../support/scene';

const MISSING_PHOTO_ID = '0190a3c0-0000-7000-8000-000000000001';
const PICKER_ERRORS = {
  permissionDenied: 'Cancel',
  cameraUnavailable: 'OK',
  tooLarge: 'OK',
  unsupportedType: 'OK',
  pickFailed: 'OK',
};

test('A product photo', async ({demoPage: page, captureState}) => {
  await openProduct(page, 'Honey jar');
  await choosePhoto(page, 'Photo', await createJpeg(page, 800, 600));
  await getButton(page, 'View photo').waitFor();
  await captureState('photos-product');
  await getButton(page, 'Photo').click();
  await captureState('photos-options');
  await clickPhotoOption(page, 'View photo');
  await captureState('photos-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Icon').click();
  await captureState('photos-icon-sheet');
  await closeSheet(page);
  await saveProduct(page);
  await openTab(page, 'Today');
  await captureState('photos-today');
});

test('Picker failures', async ({page, captureState}) => {
  await openApp(page);
  await openNewProduct(page);
  await cancelCamera(page);
  await captureState('photos-camera-hint');
  for (const [code, answer] of Object.entries(PICKER_ERRORS)) {
    await failPicker(page, code);
    await captureState(`photos-error-${code}`);
    await answerDialog(page, answer);
  }
});

test('A receipt photo', async ({page, captureState}) => {
  await openApp(page);
  await openNewExpense(page);
  await captureState('photos-receipt-none');
  await choosePhoto(
    page,
    'Add receipt photo',
    await createJpeg(page, 600, 1400, 'slategray'),
  );
  await getButton(page, /^Receipt photo/).waitFor();
  await captureState('photos-receipt');
  await getButton(page, 'Close').click();
  await answerDialog(page, /^Discard/);
  await runQuery(page, 'saveExpense', {
    amountMinor: 9200,
    category: 'supplies',
    date: '2026-06-19',
    note: 'Paper bags',
    photoId: MISSING_PHOTO_ID,
  });
  await getButton(page, /Paper bags/).click();
  await getText(page, 'Not on this phone yet').waitFor();
  await captureState('photos-receipt-missing');
  await getButton(page, 'Replace or remove receipt photo').click();
  await captureState('photos-options-missing');
});

test('Photo sync failures', async ({page, captureState}) => {
  await openSignedIn(page, createEmail());
  await failRequests(page, '/photos/', {
    status: 503,
    code: 'storage_unavailable',
  });
  await addProductWithPhoto(page, await createJpeg(page, 400, 300));
  await openTab(page, 'Settings');
  await getText(page, /^Some photos/).waitFor();
  await captureState('photos-sync-failed');
  await failRequests(page, '/photos/', {
    status: 507,
    code: 'photo_quota_exceeded',
  });
  await getButton(page, 'Sync now').click();
  await getText(page, /for photos is full/).waitFor();
  await captureState('photos-sync-quota');
});
