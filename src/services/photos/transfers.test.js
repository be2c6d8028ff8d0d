import {
  buildErrorResponse,
  settleRequest,
} from '../../../test/createMemoryServer';
import {addSale} from '../../../test/factories';
import {
  addProductWithPhoto,
  listPhotoLabels,
  pickPhoto,
} from '../../../test/fakePhotos';
import {
  listSaleIds,
  setUpPhones,
  waitForState,
} from '../../../test/setUpPhones';
import {AccountStatus} from '../account/AccountStatus';
import {Outcome} from '../account/Outcome';
import {SyncStatus} from '../sync/SyncStatus';

const STORAGE_DOWN = buildErrorResponse(503, 'storage_unavailable');
const QUOTA_EXCEEDED = buildErrorResponse(507, 'photo_quota_exceeded');
const PORTAL_PAGE = {status: 200, data: '<html>Accept the terms</html>'};
const MINUTE_MS = 60_000;

const fixture = setUpPhones();
let first;
let second;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  first = await fixture.addSignedInPhone();
  second = await fixture.addSignedInPhone();
});
afterEach(() => jest.useRealTimers());

function isPhotoUrl(url) {
  return url.startsWith('/photos/');
}

function countPhotoRequests(phone) {
  return phone.requestUrls.filter(isPhotoUrl).length;
}

function answerPhotoRequests(phone, response) {
  phone.intercept = (config, send) =>
    isPhotoUrl(config.url) ? settleRequest(config, response) : send();
}

/** Resolves once a photo request is in flight. It ends only when aborted. */
function holdPhotoRequests(phone) {
  return new Promise(resolve => {
    phone.intercept = (config, send) => {
      if (!isPhotoUrl(config.url)) {
        return send();
      }
      resolve();
      return new Promise((_, reject) =>
        config.signal.addEventListener('abort', reject),
      );
    };
  });
}

async function syncWithPhotos(phone) {
  await phone.sync.syncNow();
  await phone.sync.waitUntilIdle();
}

async function savePhoto(phone, label = 'honey') {
  const product = await addProductWithPhoto(phone, label);
  await phone.sync.waitUntilIdle();
  return product;
}

async function sellProduct(phone, product) {
  await addSale(phone.database, product);
  await phone.sync.waitUntilIdle();
}

describe('an upload', () => {
  test('brings a photo that was added offline to another phone', async () => {
    await first.setOnline(false);
    const {photoId} = await savePhoto(first);

    await first.setOnline(true);
    await syncWithPhotos(second);

    expect(listPhotoLabels(second)).toEqual(['honey']);
    expect(second.photos.getUri(photoId)).not.toBeNull();
  });

  test('follows the push of its record', async () => {
    first.requestUrls.length = 0;

    const {photoId} = await savePhoto(first);

    expect(first.requestUrls).toEqual([
      '/sync/push',
      '/sync/pull',
      `/photos/${photoId}`,
    ]);
  });

  test('leaves out the photo of an unsaved form', async () => {
    await pickPhoto(first);

    await syncWithPhotos(first);

    expect(countPhotoRequests(first)).toBe(0);
    expect(first.sync.getState().pendingCount).toBe(0);
  });

  test('includes photos from before the sign-in', async () => {
    const third = await fixture.addPhone();
    await savePhoto(third);

    await third.signIn();
    await syncWithPhotos(second);

    expect(listPhotoLabels(second)).toEqual(['honey']);
  });

  test('does not hold up a sale', async () => {
    const heldRequest = holdPhotoRequests(first);
    const product = await addProductWithPhoto(first);
    await heldRequest;

    await addSale(first.database, product);
    const status = await first.sync.syncNow();
    await second.sync.syncNow();

    expect(status).toBe(SyncStatus.SYNCED);
    expect(await listSaleIds(second)).toHaveLength(1);
  });

  test.each([
    ['storage is down', STORAGE_DOWN, 'storage_unavailable'],
    ['the account is full', QUOTA_EXCEEDED, 'photo_quota_exceeded'],
    ['a captive portal answers', PORTAL_PAGE, 'unreachable'],
  ])('stays an unsynced change when %s', async (_, response, code) => {
    answerPhotoRequests(first, response);

    await savePhoto(first);

    expect(first.sync.getState()).toMatchObject({
      status: SyncStatus.SYNCED,
      pendingCount: 1,
      photoUploadError: {code},
    });
  });

  test('is retried until storage is back', async () => {
    answerPhotoRequests(first, STORAGE_DOWN);
    await savePhoto(first);
    await jest.advanceTimersByTimeAsync(120 * MINUTE_MS);

    first.intercept = null;
    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    expect(first.sync.getState()).toMatchObject({
      pendingCount: 0,
      photoUploadError: null,
    });
  });

  test('to a full account is not repeated by sales or timers', async () => {
    answerPhotoRequests(first, QUOTA_EXCEEDED);
    const product = await savePhoto(first);

    await sellProduct(first, product);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(countPhotoRequests(first)).toBe(1);
    expect(first.sync.getState().photoUploadError.code).toBe(
      'photo_quota_exceeded',
    );
  });

  test('to a full account is repeated by "Sync now"', async () => {
    answerPhotoRequests(first, QUOTA_EXCEEDED);
    await savePhoto(first);
    first.intercept = null;

    await syncWithPhotos(first);

    expect(first.sync.getState().pendingCount).toBe(0);
  });

  test('of an unreadable file does not block the next one', async () => {
    await first.setOnline(false);
    const {photoId} = await savePhoto(first, 'unreadable');
    await savePhoto(first, 'candle');
    first.photoFiles.contents.delete(photoId);

    await first.setOnline(true);
    await jest.advanceTimersByTimeAsync(2000);
    await syncWithPhotos(second);

    expect(listPhotoLabels(second)).toEqual(['candle']);
  });

  test('that gets a 401 expires the session', async () => {
    answerPhotoRequests(first, buildErrorResponse(401, 'unauthorized'));

    await savePhoto(first);
    await waitForState(
      first.account,
      ({status}) => status === AccountStatus.EXPIRED,
    );

    expect(first.sync.getState().pendingCount).toBe(1);
  });
});

describe('a photo that the account lacks', () => {
  let product;

  beforeEach(async () => {
    answerPhotoRequests(first, QUOTA_EXCEEDED);
    product = await savePhoto(first);
    await syncWithPhotos(second);
    first.intercept = null;
  });

  test('is not an error', () => {
    expect(second.sync.getState()).toMatchObject({
      status: SyncStatus.SYNCED,
      pendingCount: 0,
      photoDownloadError: null,
    });
  });

  test('arrives by a retry once it is uploaded', async () => {
    await syncWithPhotos(first);

    await jest.advanceTimersByTimeAsync(2000);

    expect(listPhotoLabels(second)).toEqual(['honey']);
  });

  test('is requested six times by an idle phone', async () => {
    await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS);

    expect(countPhotoRequests(second)).toBe(6);
  });

  test('is not requested again by a sale', async () => {
    await sellProduct(second, product);

    expect(countPhotoRequests(second)).toBe(1);
  });

  test('is requested again on a return to the foreground', async () => {
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
    await syncWithPhotos(first);

    second.sync.setForeground(false);
    second.sync.setForeground(true);
    await second.sync.waitUntilIdle();

    expect(listPhotoLabels(second)).toEqual(['honey']);
  });

  test('does not block other downloads', async () => {
    await savePhoto(first, 'candle');

    await syncWithPhotos(second);

    expect(listPhotoLabels(second)).toEqual(['candle']);
  });
});

test.each([
  ['page', PORTAL_PAGE],
  ['error page', {...PORTAL_PAGE, status: 404}],
])('never stores the %s of a captive portal', async (_, response) => {
  await savePhoto(first);
  answerPhotoRequests(second, response);

  await syncWithPhotos(second);

  expect(listPhotoLabels(second)).toEqual([]);
  expect(second.sync.getState().photoDownloadError.code).toBe('unreachable');
});

describe('after a restore without the files', () => {
  test('an uploaded photo is downloaded again', async () => {
    await savePhoto(first);
    first.photoFiles.contents.clear();

    await first.restart();
    await first.sync.waitUntilIdle();

    expect(listPhotoLabels(first)).toEqual(['honey']);
  });

  test('a photo that was never uploaded does not stop a sign-out', async () => {
    await first.setOnline(false);
    await savePhoto(first);
    first.photoFiles.contents.clear();
    await first.restart();
    await first.setOnline(true);

    expect(await first.account.signOut()).toEqual({outcome: Outcome.DONE});
  });
});

describe('signing out', () => {
  test('uploads a waiting photo, then removes its file', async () => {
    answerPhotoRequests(first, STORAGE_DOWN);
    await savePhoto(first);
    first.intercept = null;

    await first.account.signOut();
    await syncWithPhotos(second);

    expect(listPhotoLabels(first)).toEqual([]);
    expect(listPhotoLabels(second)).toEqual(['honey']);
  });

  test('asks first if a photo cannot be uploaded', async () => {
    answerPhotoRequests(first, STORAGE_DOWN);
    await savePhoto(first);

    expect(await first.account.signOut()).toEqual({
      outcome: Outcome.UNSYNCED_CHANGES,
      unsyncedCount: 1,
    });
    expect(listPhotoLabels(first)).toEqual(['honey']);
  });

  test('aborts a download', async () => {
    await savePhoto(first);
    holdPhotoRequests(second);

    expect(await second.account.signOut()).toEqual({outcome: Outcome.DONE});
    expect(countPhotoRequests(second)).toBe(1);
  });
});

describe('deleting the account and keeping the records', () => {
  beforeEach(() => savePhoto(first));

  test('downloads the photos first', async () => {
    await second.account.deleteAccount({keepRecords: true});

    expect(listPhotoLabels(second)).toEqual(['honey']);
  });

  test('is refused while a photo cannot be downloaded', async () => {
    answerPhotoRequests(second, STORAGE_DOWN);

    expect(await second.account.deleteAccount({keepRecords: true})).toEqual({
      outcome: Outcome.SYNC_FAILED,
    });
  });

  test('uploads the photos again to the next account', async () => {
    await first.account.deleteAccount({keepRecords: true});

    await first.signIn();

    expect(listPhotoLabels(await fixture.addSignedInPhone())).toEqual([
      'honey',
    ]);
  });
});
