package apiserver_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
)

func allowTwoPhotos(options *apiserver.Options) {
	options.PhotoQuotaBytes = int64(2 * len(apitest.JPEG))
}

func sendPhoto(client *apitest.Client, photoID string, content []byte) apitest.Response {
	return client.Send(http.MethodPut, "/photos/"+photoID, content)
}

func TestPhotoReachesSecondPhone(t *testing.T) {
	backend := apitest.Start(t)
	phone, otherPhone := backend.SignIn(email), backend.SignIn(email)

	for contentType, content := range map[string][]byte{"image/jpeg": apitest.JPEG, "image/png": apitest.PNG} {
		photoID := apitest.NewID()
		sendPhoto(phone, photoID, content)

		response := otherPhone.GetPhoto(photoID)

		assert.Equal(t, content, response.Body)
		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
	}
}

func TestUserCannotFetchAnothersPhoto(t *testing.T) {
	backend := apitest.Start(t)
	photoID := backend.SignIn(email).PutPhoto()

	backend.SignIn(otherEmail).GetPhoto(photoID).AssertError(404, "not_found")
}

func TestUserCannotOverwriteAnothersPhoto(t *testing.T) {
	backend := apitest.Start(t)
	owner := backend.SignIn(email)
	photoID := owner.PutPhoto()

	require.Equal(t, 204, sendPhoto(backend.SignIn(otherEmail), photoID, apitest.PNG).Status)

	assert.Equal(t, apitest.JPEG, owner.GetPhoto(photoID).Body)
}

func TestPhotoTypeIsReadFromBytes(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Header.Set("Content-Type", "image/jpeg")

	for _, content := range []string{"", "<html></html>", "GIF89a"} {
		sendPhoto(client, apitest.NewID(), []byte(content)).AssertError(415, "unsupported_photo_type")
	}
}

func TestPhotoIsLimitedToTwoMebibytes(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	content := make([]byte, 2<<20+1)
	copy(content, apitest.JPEG)

	assert.Equal(t, 204, sendPhoto(client, apitest.NewID(), content[:2<<20]).Status)
	sendPhoto(client, apitest.NewID(), content).AssertError(413, "request_too_large")
}

func TestPhotoOverQuotaIsRefused(t *testing.T) {
	client := apitest.Start(t, allowTwoPhotos).SignIn(email)
	client.PutPhoto()
	client.PutPhoto()

	sendPhoto(client, apitest.NewID(), apitest.JPEG).AssertError(507, "photo_quota_exceeded")
}

func TestRepeatedUploadCountsOnceTowardsQuota(t *testing.T) {
	client := apitest.Start(t, allowTwoPhotos).SignIn(email)
	client.PutPhoto()

	assert.Equal(t, 204, sendPhoto(client, client.PutPhoto(), apitest.JPEG).Status)
}

func TestParallelUploadsStayWithinQuota(t *testing.T) {
	backend := apitest.Start(t, allowTwoPhotos)
	client := backend.SignIn(email)

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { sendPhoto(client, apitest.NewID(), apitest.JPEG) })
	}
	group.Wait()

	assert.Equal(t, 2, backend.Bucket.CountObjects())
}
