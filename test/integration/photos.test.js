import {addProductWithPhoto, listPhotoLabels} from '../fakePhotos';
import {addProduct} from '../factories';
import {setUpGoServer} from '../setUpGoServer';

const fixture = setUpGoServer();

test('carries a photo of exactly 2 MiB to another phone unchanged', async () => {
  const label = '\x00\x80\xff'.repeat(699_049) + 'xy';
  const first = await fixture.addSignedInPhone({email: fixture.email});
  await addProductWithPhoto(first, label);
  await first.sync.waitUntilIdle();

  const second = await fixture.addSignedInPhone({email: fixture.email});

  expect(listPhotoLabels(second).map(text => text === label)).toEqual([true]);
});

test('treats a photo that the account lacks as missing, not as a failure', async () => {
  const phone = await fixture.addSignedInPhone({email: fixture.email});
  const photoId = '0190a3c0-0000-7000-8000-000000000001';

  await addProduct(phone.database, {photoId});
  await phone.sync.waitUntilIdle();

  expect(phone.requestUrls).toContain(`/photos/${photoId}`);
  expect(phone.sync.getState().photoDownloadError).toBeNull();
});
