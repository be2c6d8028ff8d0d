package apiserver_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/apitest"
)

func TestWorkerPurgesThroughRedis(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewSale(record{"deletedAt": apitest.Morning}))
	backend.Clock.Advance(31 * apitest.Day)

	backend.StartWorker(apitest.GetRedisURL())

	apitest.WaitUntil(t, func() bool { return len(client.Pull("").Tombstones) == 1 })
}

func TestWorkerDeletesExpiredSessions(t *testing.T) {
	backend := apitest.Start(t)
	backend.SignIn(email)
	backend.Clock.Advance(366 * apitest.Day)

	backend.StartWorker(apitest.GetRedisURL())

	apitest.WaitUntil(t, func() bool { return backend.CountRows(`SELECT count(*) FROM sessions`) == 0 })
}

func TestWorkerDeletesUnreferencedPhotos(t *testing.T) {
	backend, _, _ := startWithUnreferencedPhoto(t)
	backend.Clock.Advance(31 * apitest.Day)

	backend.StartWorker(apitest.GetRedisURL())

	apitest.WaitUntil(t, func() bool { return backend.Bucket.CountObjects() == 0 })
}

func TestWorkerDeletesPhotosOfAccountDeletedDuringStorageOutage(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.PutPhoto()
	backend.Bucket.IsDown.Store(true)
	deleteAccount(t, client)
	backend.Bucket.IsDown.Store(false)
	backend.Clock.Advance(time.Hour)

	backend.StartWorker(apitest.GetRedisURL())

	apitest.WaitUntil(t, func() bool { return backend.CountRows(`SELECT count(*) FROM photo_prefix_deletions`) == 0 })
	assert.Equal(t, 0, backend.Bucket.CountObjects())
}
