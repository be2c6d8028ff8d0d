package apiserver_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/auth"
	"awning/server/internal/photo"
)

func cleanUpPhotosAfter(t *testing.T, backend *apitest.Backend, elapsed time.Duration) error {
	backend.Clock.Advance(elapsed)
	return photo.DeleteUnreferenced(t.Context(), backend.Pool, photo.NewStorage(backend.Bucket.Settings), backend.Clock.Now())
}

// startWithUnreferencedPhoto returns a photo that the cleanup has just found unreferenced.
func startWithUnreferencedPhoto(t *testing.T) (backend *apitest.Backend, client *apitest.Client, photoID string) {
	backend = apitest.Start(t)
	client = backend.SignIn(email)
	photoID = client.PutPhoto()
	require.NoError(t, cleanUpPhotosAfter(t, backend, 0))
	return backend, client, photoID
}

func TestUnreferencedPhotoIsDeletedAfterThirtyDays(t *testing.T) {
	backend, _, _ := startWithUnreferencedPhoto(t)

	require.NoError(t, cleanUpPhotosAfter(t, backend, 29*apitest.Day))
	assert.Equal(t, 1, backend.Bucket.CountObjects())
	require.NoError(t, cleanUpPhotosAfter(t, backend, apitest.Day))
	assert.Equal(t, 0, backend.Bucket.CountObjects())
	assert.Equal(t, 0, backend.CountRows(`SELECT count(*) FROM photos`))
}

func TestPhotosOfProductsAndExpensesAreKept(t *testing.T) {
	backend, client, photoID := startWithUnreferencedPhoto(t)
	client.Push(apitest.NewProduct(record{"photoId": photoID}), apitest.NewExpense(record{"photoId": client.PutPhoto()}))

	for range 2 {
		require.NoError(t, cleanUpPhotosAfter(t, backend, 31*apitest.Day))
	}

	assert.Equal(t, 2, backend.Bucket.CountObjects())
}

func TestRemovedPhotoGetsThirtyDaysFromItsRemoval(t *testing.T) {
	backend, client, photoID := startWithUnreferencedPhoto(t)
	productID := apitest.NewID()
	client.Push(apitest.NewProduct(record{"id": productID, "photoId": photoID}))
	require.NoError(t, cleanUpPhotosAfter(t, backend, 100*apitest.Day))
	client.Push(apitest.NewProduct(record{"id": productID, "updatedAt": apitest.Noon}))

	require.NoError(t, cleanUpPhotosAfter(t, backend, apitest.Day))

	assert.Equal(t, 200, client.GetPhoto(photoID).Status)
}

func TestPhotoCleanupResumesAfterStorageOutage(t *testing.T) {
	backend, _, _ := startWithUnreferencedPhoto(t)
	backend.Bucket.IsDown.Store(true)
	require.ErrorIs(t, cleanUpPhotosAfter(t, backend, 31*apitest.Day), photo.ErrStorageUnavailable)
	backend.Bucket.IsDown.Store(false)

	require.NoError(t, cleanUpPhotosAfter(t, backend, time.Hour))

	assert.Equal(t, 0, backend.Bucket.CountObjects())
}

func TestCleanupDeletesOnlyExpiredCodesAndSessions(t *testing.T) {
	backend := apitest.Start(t)
	backend.SignIn(email)
	backend.RequestCode(email)
	backend.Clock.Advance(365 * apitest.Day)
	currentUser := backend.SignIn(otherEmail)
	currentCode := backend.RequestCode(otherEmail)

	require.NoError(t, auth.DeleteExpired(t.Context(), backend.Pool, backend.Clock.Now()))

	assert.Equal(t, 1, backend.CountRows(`SELECT count(*) FROM sessions`))
	assert.Equal(t, 1, backend.CountRows(`SELECT count(*) FROM sign_in_codes`))
	assert.Equal(t, 200, sendPull(currentUser).Status)
	assert.Equal(t, 200, backend.VerifyCode(otherEmail, currentCode).Status)
}

func TestCleanupDoesNotLiftLock(t *testing.T) {
	backend := apitest.Start(t)
	submitWrongCodes(backend, 5)

	require.NoError(t, auth.DeleteExpired(t.Context(), backend.Pool, backend.Clock.Now()))

	submitWrongCodes(backend, 1).AssertError(429, "code_locked")
}
